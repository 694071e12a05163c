import type { DisplayCategory } from '@pinfold/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme';
import { Text } from '../typography';
import { CategoryGlyph } from './CategoryGlyph';

const TINT_ALPHA_HEX = '29';

export function CategoryBadge({ category }: { category: DisplayCategory }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: category.colorHex + TINT_ALPHA_HEX }]}>
      <CategoryGlyph iconKey={category.iconKey} colorHex={category.colorHex} size={15} />
      <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
        {category.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1, fontSize: 13 },
});
