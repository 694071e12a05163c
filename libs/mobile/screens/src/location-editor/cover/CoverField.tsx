import type { CoverDraft, CoverDraftState } from '@pinfold/features/capture';
import { useLocation } from '@pinfold/features/catalog';
import { usePermissionRefusal } from '@pinfold/features/permissions';
import { useServices } from '@pinfold/services';
import {
  Button,
  createThemedStyles,
  Notice,
  radii,
  spacing,
  Text,
  useScreenLayout,
} from '@pinfold/ui';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageGlyph from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { REFUSAL_TEXTS } from '../../permissions/permissionTexts';
import { DropOverlay, ProgressOverlay } from './CoverOverlays';
import { CoverPreview } from './CoverPreview';
import { ImageErrorNotice } from './ImageErrorNotice';

const MIN_BUTTON_WIDTH = 124;

interface CoverFieldProps {
  draft: CoverDraft;
  state: CoverDraftState;
  /** Null for a new location. */
  locationId: string | null;
}

export function CoverField({ draft, state, locationId }: CoverFieldProps): ReactElement {
  const styles = useStyles();
  const { ImageDropTarget } = useServices();
  const { isTablet } = useScreenLayout();
  const storedPhotoId = useLocation(locationId)?.coverPhotoId ?? null;
  const cameraPermission = usePermissionRefusal('camera');
  const [isHovering, setIsHovering] = useState(false);
  // Equal widths, which wrap into a column when the text is large.
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];

  return (
    <View style={styles.field}>
      <Text variant="captionStrong">Cover photo</Text>
      <ImageDropTarget
        onImageDrop={draft.dropImage}
        onDropError={draft.reportDropError}
        onHoverChange={setIsHovering}
      >
        <View style={styles.dropArea}>
          <CoverPreview
            draftCover={state.cover}
            storedPhotoId={storedPhotoId}
            onRemove={draft.removeCover}
          />
          <View style={styles.buttons}>
            <Button
              label="Choose"
              glyph={ImageGlyph}
              variant="tonal"
              isDisabled={state.isImporting}
              onPress={draft.pickImage}
              style={buttonStyle}
            />
            <Button
              label="Take photo"
              glyph={Camera}
              variant="tonal"
              isDisabled={cameraPermission.isRefused || state.isImporting}
              onPress={draft.takePhoto}
              style={buttonStyle}
            />
          </View>
          {isTablet && (
            <Text variant="caption" color="textSecondary" style={styles.hint}>
              or drag an image here from another app
            </Text>
          )}
          {state.isImporting && <ProgressOverlay />}
          {isHovering && <DropOverlay />}
        </View>
      </ImageDropTarget>
      {state.errorCode && <ImageErrorNotice errorCode={state.errorCode} />}
      {cameraPermission.isRefused && (
        <Notice
          tone="warning"
          glyph={CameraOff}
          title={REFUSAL_TEXTS.camera}
          action={{ label: 'Open Settings', onPress: cameraPermission.openSystemSettings }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  dropArea: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  hint: { textAlign: 'center' },
}));
