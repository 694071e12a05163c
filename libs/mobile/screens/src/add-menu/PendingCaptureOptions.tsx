import { useServices } from '@pinfold/services';
import { Button } from '@pinfold/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { PendingCapture } from './captureTexts';
import { useCaptureActions, type CaptureSheetProps } from './useCaptureActions';

interface PendingCaptureOptionsProps extends CaptureSheetProps {
  capture: PendingCapture;
}

export function PendingCaptureOptions({
  capture,
  ...sheetProps
}: PendingCaptureOptionsProps): ReactElement {
  const { startCapture, retryPosition, openPinPlacement, openScreen } =
    useCaptureActions(sheetProps);
  const errorCode = capture.step === 'unlocated' ? capture.errorCode : null;

  return (
    <>
      <Button
        label="Place the pin myself"
        glyph={MapPin}
        variant={errorCode === null ? 'tonal' : 'primary'}
        onPress={() => openPinPlacement(capture)}
      />
      {errorCode === 'noPhotoPosition' && (
        <Button
          label="Choose another photo"
          variant="tonal"
          onPress={() => startCapture('photo')}
        />
      )}
      {errorCode === 'denied' && <LocationSettingsButton onGrant={() => retryPosition(capture)} />}
      {(errorCode === 'timeout' || errorCode === 'unavailable') && (
        <Button label="Try again" variant="tonal" onPress={() => retryPosition(capture)} />
      )}
      {capture.cover === null && (
        <Button
          label="Enter coordinates"
          variant="neutral"
          onPress={() => openScreen('CoordinateEntry')}
        />
      )}
    </>
  );
}

/** Calls `onGrant` if the location permission is granted when the app returns to the foreground. */
function LocationSettingsButton({ onGrant }: { onGrant: () => void }): ReactElement {
  const { lifecycle, permissions } = useServices();
  const checkPermission = useEffectEvent(async () => {
    if ((await permissions.checkPermission('location')) === 'granted') {
      onGrant();
    }
  });

  useEffect(() => lifecycle.subscribeToForeground(() => void checkPermission()), [lifecycle]);

  return <Button label="Open Settings" variant="tonal" onPress={permissions.openSystemSettings} />;
}
