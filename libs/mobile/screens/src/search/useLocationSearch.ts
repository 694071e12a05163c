import {
  getSearchEntries,
  getSearchEntry,
  searchLocations,
  sortByNewest,
  type Location,
} from '@pinfold/domain';
import { useDisplayCategories, useLocations } from '@pinfold/features/catalog';
import { useScreenLayout } from '@pinfold/ui';
import { useEffect, useMemo } from 'react';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';

const RECENT_LOCATION_COUNTS = { phone: 5, tablet: 10 };
const INDEXING_BATCH_SIZE = 1000;

/** Folds the text before the first keystroke, in batches that leave time for rendering. */
function useBackgroundIndexing(locations: readonly Location[]): void {
  useEffect(() => {
    function indexBatch(startIndex: number): void {
      const endIndex = startIndex + INDEXING_BATCH_SIZE;
      if (endIndex < locations.length) {
        locations.slice(startIndex, endIndex).forEach(getSearchEntry);
        timer = setTimeout(() => indexBatch(endIndex), 0);
      } else {
        getSearchEntries(locations);
      }
    }
    let timer = setTimeout(() => indexBatch(0), 0);
    return () => clearTimeout(timer);
  }, [locations]);
}

/** The matches of `query` or, while it is empty, the newest locations. */
export function useLocationSearch(query: string): readonly Location[] {
  const { isTablet } = useScreenLayout();
  const recentCount = isTablet ? RECENT_LOCATION_COUNTS.tablet : RECENT_LOCATION_COUNTS.phone;
  const locations = useValueWhileFocused(useLocations());
  const categories = useValueWhileFocused(useDisplayCategories());
  const newestLocations = useMemo(() => sortByNewest(locations), [locations]);
  useBackgroundIndexing(newestLocations);

  return useMemo(
    () =>
      query === ''
        ? newestLocations.slice(0, recentCount)
        : searchLocations(newestLocations, categories, query),
    [newestLocations, categories, query, recentCount],
  );
}
