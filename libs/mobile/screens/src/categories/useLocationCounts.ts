import { groupByCategory } from '@pinfold/domain';
import { useCategories, useLocations } from '@pinfold/features/catalog';
import { useMemo } from 'react';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';

/** Returns a function that counts the locations of a category, or of Uncategorised for null. */
export function useLocationCounts(): (categoryId: string | null) => number {
  const locations = useValueWhileFocused(useLocations());
  const categories = useValueWhileFocused(useCategories());
  const groups = useMemo(() => groupByCategory(locations, categories), [locations, categories]);

  return (categoryId) => groups.get(categoryId)?.length ?? 0;
}
