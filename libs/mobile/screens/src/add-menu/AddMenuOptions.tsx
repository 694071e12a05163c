import type { CaptureSource, CaptureState } from '@pinfold/features/capture';
import Camera from 'lucide-react-native/icons/camera';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ImageGlyph from 'lucide-react-native/icons/image';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ImageErrorNotice } from '../location-editor/cover/ImageErrorNotice';
import { AddMenuRow, PermissionRow } from './AddMenuRow';
import { LOCATING_LABEL } from './captureTexts';
import { useCaptureActions, type CaptureSheetProps } from './useCaptureActions';

function getProgressLabel(state: CaptureState, source: CaptureSource): string | undefined {
  if (state.step === 'idle' || state.source !== source) {
    return undefined;
  }
  return state.step === 'importing' ? 'Reading the photo…' : LOCATING_LABEL;
}

interface AddMenuOptionsProps extends CaptureSheetProps {
  state: CaptureState;
}

export function AddMenuOptions({ state, ...sheetProps }: AddMenuOptionsProps): ReactElement {
  const { startCapture, openScreen } = useCaptureActions(sheetProps);

  return (
    <>
      {state.step === 'idle' && state.errorCode && <ImageErrorNotice errorCode={state.errorCode} />}
      <View>
        <AddMenuRow
          glyph={Search}
          title="Search address"
          subtitle="Find a street, shop or landmark"
          onPress={() => openScreen('AddressSearch')}
        />
        <AddMenuRow
          glyph={Crosshair}
          title="Enter coordinates"
          subtitle="Type them, or paste a map link"
          onPress={() => openScreen('CoordinateEntry')}
        />
        <PermissionRow
          permissionName="photoLibrary"
          glyph={ImageGlyph}
          title="From photo"
          subtitle="Use the spot where it was taken"
          progressLabel={getProgressLabel(state, 'photo')}
          onPress={() => startCapture('photo')}
        />
        <PermissionRow
          permissionName="camera"
          glyph={Camera}
          title="Camera"
          subtitle="Take a picture right here"
          progressLabel={getProgressLabel(state, 'camera')}
          onPress={() => startCapture('camera')}
        />
        <AddMenuRow
          glyph={LocateFixed}
          title="Current position"
          subtitle="Save where you are now"
          progressLabel={getProgressLabel(state, 'currentPosition')}
          onPress={() => startCapture('currentPosition')}
        />
      </View>
    </>
  );
}
