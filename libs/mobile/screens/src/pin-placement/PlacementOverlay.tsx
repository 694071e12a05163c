import type { Coordinates } from '@pinfold/domain';
import { useDefaultCategory } from '@pinfold/features/catalog';
import { getPinHeight, IconButton, Pin, PIN_WIDTHS, spacing } from '@pinfold/ui';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoordinateButton } from '../location-editor/CoordinateButton';
import { usePositionRequest } from '../permissions/usePositionRequest';

const PIN_WIDTH = PIN_WIDTHS.selected;

interface PlacementOverlayProps {
  coordinates: Coordinates;
  onChange: (coordinates: Coordinates) => void;
}

/** The pin at the map's center, and the ways to move it without a gesture. */
export function PlacementOverlay({ coordinates, onChange }: PlacementOverlayProps): ReactElement {
  const category = useDefaultCategory();
  const { requestPosition, isLocating, positionSheet } = usePositionRequest();

  async function moveToDevicePosition(): Promise<void> {
    const position = await requestPosition();
    if (position !== null) {
      onChange(position);
    }
  }

  return (
    <>
      <View style={styles.pin}>
        <Pin category={category} width={PIN_WIDTH} />
      </View>
      <View style={styles.coordinates}>
        <CoordinateButton coordinates={coordinates} onChange={onChange} />
      </View>
      <View style={styles.locateButton}>
        <IconButton
          label="Show my position"
          glyph={LocateFixed}
          variant="floating"
          isDisabled={isLocating}
          onPress={moveToDevicePosition}
        />
      </View>
      {positionSheet}
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -getPinHeight(PIN_WIDTH),
    marginLeft: -PIN_WIDTH / 2,
    pointerEvents: 'none',
  },
  coordinates: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  locateButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
