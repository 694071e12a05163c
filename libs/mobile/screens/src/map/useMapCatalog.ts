import {
  groupByCategory,
  listVisibleLocations,
  type CategoriesById,
  type DisplayCategory,
  type Location,
  type LocationsByCategory,
} from '@pinfold/domain';
import { useCategories, useDisplayCategories, useLocations } from '@pinfold/features/catalog';
import { useMemo } from 'react';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';

export interface MapCatalog {
  locations: readonly Location[];
  visibleLocations: readonly Location[];
  locationsByCategory: LocationsByCategory;
  categoriesById: CategoriesById;
  /** The categories that have a location, in the user's order. */
  usedCategories: readonly DisplayCategory[];
}

/** The catalog as the map draws it. It does not change while the screen is covered. */
export function useMapCatalog(): MapCatalog {
  const locations = useValueWhileFocused(useLocations());
  const liveCategories = useValueWhileFocused(useCategories());
  const categories = useValueWhileFocused(useDisplayCategories());

  return useMemo(() => {
    const locationsByCategory = groupByCategory(locations, liveCategories);
    return {
      locations,
      locationsByCategory,
      visibleLocations: listVisibleLocations(locationsByCategory, categories),
      categoriesById: new Map(categories.map((category) => [category.id, category])),
      usedCategories: categories.filter(({ id }) => locationsByCategory.get(id)?.length),
    };
  }, [locations, liveCategories, categories]);
}
