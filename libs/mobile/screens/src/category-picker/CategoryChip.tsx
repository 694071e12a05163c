import type { CategoryFormValues } from '@pinfold/domain';
import { CategoryGlyph, Chip, Icon } from '@pinfold/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

export const CHIP_ICON_SIZE = 16;

interface CategoryChipProps {
  category: CategoryFormValues;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryChip({ category, isSelected, onPress }: CategoryChipProps): ReactElement {
  const { name, iconKey, colorHex } = category;

  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      label={name}
      variant={isSelected ? 'selected' : 'outlined'}
      icon={
        isSelected ? (
          <Icon glyph={Check} size={CHIP_ICON_SIZE} color="onPrimary" />
        ) : (
          <CategoryGlyph iconKey={iconKey} colorHex={colorHex} size={CHIP_ICON_SIZE} />
        )
      }
      onPress={onPress}
    />
  );
}
