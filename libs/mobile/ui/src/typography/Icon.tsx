import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type ColorRole } from '../theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  glyph: GlyphSvg,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactElement {
  const colorValue = useColors()[color];

  return (
    <View aria-hidden>
      <GlyphSvg size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
