import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radii, shadows, spacing } from '../theme';
import { Text } from '../typography';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
  label: { textAlign: 'center' },
}));
