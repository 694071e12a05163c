import type { DisplayCategory } from '@pinfold/domain';
import { useServices } from '@pinfold/services';
import { CategoryGlyph, Chip, Icon, spacing } from '@pinfold/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSetVisibility } from '../hooks/useSetVisibility';

const ICON_SIZE = 16;

interface CategoryChipsProps {
  categories: readonly DisplayCategory[];
}

export function CategoryChips({ categories }: CategoryChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Categories on the map"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {categories.map((category) => (
        <VisibilityChip key={category.id} category={category} />
      ))}
    </ScrollView>
  );
}

const VisibilityChip = memo(function VisibilityChip({
  category,
}: {
  category: DisplayCategory;
}): ReactElement {
  const { haptics } = useServices();
  const setVisibility = useSetVisibility();
  const { name, iconKey, colorHex, isVisibleOnMap } = category;

  function toggleVisibility(): void {
    haptics.playLightImpact();
    setVisibility([category], !isVisibleOnMap);
  }

  return (
    <Chip
      role="switch"
      aria-checked={isVisibleOnMap}
      label={name}
      variant={isVisibleOnMap ? 'floating' : 'floatingMuted'}
      icon={
        isVisibleOnMap ? (
          <CategoryGlyph iconKey={iconKey} colorHex={colorHex} size={ICON_SIZE} />
        ) : (
          <Icon glyph={EyeOff} color="textSecondary" size={ICON_SIZE} />
        )
      }
      onPress={toggleVisibility}
    />
  );
});

const styles = StyleSheet.create({
  // No wider than its chips, so that the map beside them still takes touches.
  strip: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
