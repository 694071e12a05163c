import {
  addRecentCategoryId,
  MAX_RECENT_CATEGORY_COUNT,
  partitionByRecency,
  type DisplayCategory,
} from '@pinfold/domain';
import { useCategories } from '@pinfold/features/catalog';
import { useSetting } from '@pinfold/features/settings';
import { useState } from 'react';

/** The recent categories as of mounting, so that a tap moves no chip, plus the selected one. */
export function useChipCategories(selectedCategory: DisplayCategory): DisplayCategory[] {
  const [recentIds, setRecentIds] = useState(useSetting('recentCategoryIds'));
  const { recentCategories, otherCategories } = partitionByRecency(useCategories(), recentIds);
  const categories = [...recentCategories, ...otherCategories].slice(0, MAX_RECENT_CATEGORY_COUNT);

  if (selectedCategory.id !== null && !categories.includes(selectedCategory)) {
    setRecentIds(addRecentCategoryId(recentIds, selectedCategory.id));
  }
  return categories;
}
