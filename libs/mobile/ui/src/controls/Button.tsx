import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useColors, type ColorRole } from '../theme';
import { Icon, Text, type Glyph } from '../typography';
import { Touchable } from './Touchable';

const COLOR_ROLES_BY_VARIANT = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  neutral: { background: 'surfaceMuted', content: 'text' },
  destructive: { background: 'error', content: 'onPrimary' },
} satisfies Record<string, { background: ColorRole; content: ColorRole }>;

export type ButtonVariant = keyof typeof COLOR_ROLES_BY_VARIANT;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  glyph?: Glyph;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  glyph,
  variant = 'primary',
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, content } = COLOR_ROLES_BY_VARIANT[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && glyph && <Icon glyph={glyph} size={18} color={content} />}
      <Text variant="bodyStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, fontSize: 15, textAlign: 'center' },
});
