import type { CategoryStyle } from '@pinfold/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';
import { getTileStyle } from '../typography';
import { CategoryGlyph } from './CategoryGlyph';

interface CategoryTileProps {
  category: CategoryStyle;
  size?: number;
}

export function CategoryTile({ category, size = 40 }: CategoryTileProps): ReactElement {
  const colors = useColors();

  return (
    <View style={getTileStyle(size, category.colorHex)}>
      <CategoryGlyph iconKey={category.iconKey} colorHex={colors.onAccent} size={size / 2} />
    </View>
  );
}
