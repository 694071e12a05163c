import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing, type ColorRole } from '../theme';
import { Text } from '../typography';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLOR_BY_VARIANT = {
  outlined: 'text',
  action: 'primary',
  selected: 'onPrimary',
  floating: 'text',
  floatingMuted: 'textSecondary',
} satisfies Record<string, ColorRole>;

interface ChipProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label'
> {
  label: string;
  icon: ReactNode;
  variant: keyof typeof LABEL_COLOR_BY_VARIANT;
}

export function Chip({ label, icon, variant, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, styles[variant]]}>
        {icon}
        <Text
          variant="captionStrong"
          color={LABEL_COLOR_BY_VARIANT[variant]}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: 260, paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  outlined: { borderColor: colors.controlBorder },
  action: { borderColor: colors.controlBorder },
  selected: { backgroundColor: colors.primary },
  floating: { boxShadow: shadows.raised },
  floatingMuted: { backgroundColor: colors.surfaceMuted, boxShadow: shadows.raised },
}));
