import { buildMapCatalog, UNCATEGORIZED, type MapCatalog } from '@pinfold/domain';
import { useCategories, useDisplayCategory, useLocations } from '@pinfold/features/catalog';
import { useMemo } from 'react';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';

/** Does not change while the screen is covered, so that a hidden map does no work. */
export function useMapCatalog(): MapCatalog {
  const locations = useValueWhileFocused(useLocations());
  const categories = useValueWhileFocused(useCategories());
  const uncategorized = useValueWhileFocused(useDisplayCategory(UNCATEGORIZED.id));

  return useMemo(
    () => buildMapCatalog(locations, categories, uncategorized),
    [locations, categories, uncategorized],
  );
}
