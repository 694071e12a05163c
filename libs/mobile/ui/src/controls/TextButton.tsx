import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../theme';
import { Icon, Text, type Glyph, type TextProps } from '../typography';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface TextButtonProps extends Action, Pick<TextProps, 'color'> {
  glyph?: Glyph;
  /** Replaces `label` for screen readers, where it is unclear without its surroundings. */
  accessibilityLabel?: string;
  isSmall?: boolean;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  glyph,
  accessibilityLabel = label,
  color = 'primary',
  isSmall,
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      {glyph && <Icon glyph={glyph} size={18} color={color} />}
      <Text
        variant={isSmall ? 'captionStrong' : 'bodyStrong'}
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
