import { formatCoordinates, type Coordinates } from '@pinfold/domain';
import { useSetting } from '@pinfold/features/settings';
import {
  createThemedStyles,
  Icon,
  MAX_BAR_FONT_SCALE,
  radii,
  shadows,
  Text,
  Touchable,
  useSheetState,
} from '@pinfold/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CoordinateSheet } from '../coordinate-entry/CoordinateSheet';

interface CoordinateButtonProps {
  coordinates: Coordinates;
  onChange: (coordinates: Coordinates) => void;
}

/** A label above a map that shows the pin's coordinates, and lets the user type them. */
export function CoordinateButton({ coordinates, onChange }: CoordinateButtonProps): ReactElement {
  const styles = useStyles();
  const label = formatCoordinates(coordinates, useSetting('coordinateFormat'));
  const sheet = useSheetState();

  return (
    <>
      <Touchable
        aria-label={`Edit coordinates, ${label}`}
        onPress={sheet.open}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Text variant="footnote" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
            {label}
          </Text>
          <Icon glyph={Pencil} size={13} color="primary" />
        </View>
      </Touchable>
      <CoordinateSheet coordinates={coordinates} onSubmit={onChange} {...sheet.visibility} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  label: { flexShrink: 1 },
}));
