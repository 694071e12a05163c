import type { Coordinates } from '@pinfold/domain';
import {
  createThemedStyles,
  IconButton,
  radii,
  spacing,
  useColors,
  useSheetState,
} from '@pinfold/ui';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AddMenu } from '../add-menu/AddMenu';
import { usePositionRequest } from '../permissions/usePositionRequest';

interface MapControlsProps {
  isHidden: boolean;
  onPositionFound: (position: Coordinates) => void;
}

/** The locate-me and "+" buttons. */
export function MapControls({ isHidden, onPositionFound }: MapControlsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const addMenu = useSheetState();
  const { requestPosition, isLocating, positionSheet } = usePositionRequest();

  async function locateUser(): Promise<void> {
    const position = await requestPosition();
    if (position) {
      onPositionFound(position);
    }
  }

  return (
    <>
      <View style={[styles.controls, isHidden && styles.hidden]}>
        <View>
          <IconButton
            label="Show my position"
            glyph={LocateFixed}
            variant="floating"
            isDisabled={isLocating}
            onPress={() => void locateUser()}
          />
          {isLocating && (
            <ActivityIndicator
              aria-label="Finding your position"
              color={colors.primary}
              style={styles.progress}
            />
          )}
        </View>
        <IconButton label="Add a place" glyph={Plus} variant="prominent" onPress={addMenu.open} />
      </View>
      <AddMenu {...addMenu.visibility} />
      {positionSheet}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: 14,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  hidden: { display: 'none' },
  progress: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
