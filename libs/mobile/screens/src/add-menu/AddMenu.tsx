import { useCaptureSession, type CaptureState } from '@pinfold/features/capture';
import { Sheet, spacing, type SheetVisibility } from '@pinfold/ui';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/routes';
import { AddMenuOptions } from './AddMenuOptions';
import { CaptureIllustration } from './CaptureIllustration';
import { getCaptureTexts, type PendingCapture } from './captureTexts';
import { PendingCaptureOptions } from './PendingCaptureOptions';

/** Null while the menu's own rows can show the state. */
function getPendingCapture(state: CaptureState): PendingCapture | null {
  return state.step === 'unlocated' || (state.step === 'locating' && state.cover !== null)
    ? state
    : null;
}

/** The ways to add a location. It stays open under the system's picker until it has a position. */
export function AddMenu({ isVisible, onClose }: SheetVisibility): ReactElement {
  const navigation = useAppNavigation();
  const [state, session] = useCaptureSession();
  const capture = getPendingCapture(state);
  const heading = capture
    ? { ...getCaptureTexts(capture), illustration: <CaptureIllustration capture={capture} /> }
    : { title: 'Add a place' };

  // On opening rather than on closing, so that the content stays while the sheet slides out.
  useLayoutEffect(() => {
    if (isVisible) {
      session.resetState();
    }
  }, [isVisible, session]);

  function handleClose(): void {
    const cover = session.getOwnedCover();
    // A camera picture exists nowhere else, so a stray tap on the backdrop must not delete it.
    if (cover !== null && capture?.source === 'camera') {
      session.releaseCapture();
      navigation.navigate('PinPlacement', { source: 'camera', cover });
    } else {
      session.cancelCapture();
    }
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={handleClose} {...heading}>
      {(closeSheet) => (
        <View style={[styles.content, !isVisible && styles.closing]}>
          {capture ? (
            <PendingCaptureOptions capture={capture} session={session} closeSheet={closeSheet} />
          ) : (
            <AddMenuOptions state={state} session={session} closeSheet={closeSheet} />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  closing: { pointerEvents: 'none' },
});
