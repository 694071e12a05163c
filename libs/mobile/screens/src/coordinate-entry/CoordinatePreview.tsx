import { WORLD_CAMERA, type Coordinates } from '@pinfold/domain';
import { useDefaultCategory } from '@pinfold/features/catalog';
import { useSetting } from '@pinfold/features/settings';
import { createThemedStyles, radii, shadows, spacing, Text } from '@pinfold/ui';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PositionMap } from '../components/PositionMap';

interface CoordinatePreviewProps {
  coordinates: Coordinates | null;
}

/** The live pin. While `coordinates` is null the map stays where it was. */
export function CoordinatePreview({ coordinates }: CoordinatePreviewProps): ReactElement {
  const styles = useStyles();
  const category = useDefaultCategory();
  const homeCamera = useSetting('mapCamera') ?? WORLD_CAMERA;
  const [lastCoordinates, setLastCoordinates] = useState(coordinates);

  if (coordinates !== null && coordinates !== lastCoordinates) {
    setLastCoordinates(coordinates);
  }

  return (
    <PositionMap
      coordinates={lastCoordinates ?? homeCamera.center}
      zoom={lastCoordinates ? undefined : homeCamera.zoom}
      category={coordinates && category}
      style={styles.map}
    >
      {coordinates === null && (
        <View style={styles.hint}>
          <Text variant="caption" color="textSecondary" style={styles.hintText}>
            The pin appears once both are valid
          </Text>
        </View>
      )}
    </PositionMap>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    flexGrow: 1,
    minHeight: 200,
    maxHeight: 520,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: {
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  hintText: { textAlign: 'center' },
}));
