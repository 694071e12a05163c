import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCategoryIcon } from './icons';

interface CategoryGlyphProps {
  iconKey: string;
  colorHex: string;
  size: number;
}

export function CategoryGlyph({ iconKey, colorHex, size }: CategoryGlyphProps): ReactElement {
  const { glyph: GlyphSvg } = getCategoryIcon(iconKey);

  return (
    <View aria-hidden>
      <GlyphSvg size={size} color={colorHex} />
    </View>
  );
}
