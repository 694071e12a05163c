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
  /** Follows decimal coordinates. Degrees, minutes and seconds leave no room for it. */
  hint?: string;
  onChange: (coordinates: Coordinates) => void;
}

/** A label above a map that shows the pin's coordinates, and lets the user type them. */
export function CoordinateButton({
  coordinates,
  hint,
  onChange,
}: CoordinateButtonProps): ReactElement {
  const styles = useStyles();
  const coordinateFormat = useSetting('coordinateFormat');
  const label = formatCoordinates(coordinates, coordinateFormat);
  const sheet = useSheetState();

  return (
    <>
      <Touchable
        aria-label={`Edit coordinates, ${label}`}
        onPress={sheet.open}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Icon glyph={Pencil} size={13} color="primary" />
          <Text
            variant="footnote"
            // A second line would cover the map provider's logo.
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {label}
            {hint && coordinateFormat === 'decimal' && (
              <Text variant="footnote" color="textSecondary">{` · ${hint}`}</Text>
            )}
          </Text>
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
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  label: { flexShrink: 1 },
}));
