import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type ColorRole, type TextVariant } from '../theme';

// Titles are large to begin with; scaled further, a single word would not fit on a line.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  title: 1.35,
  heading: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
