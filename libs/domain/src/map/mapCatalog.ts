import { groupByCategory, type LocationsByCategory } from '../lists';
import type { Category, DisplayCategory, Location } from '../model';

/** The catalog as the map draws it. */
export interface MapCatalog {
  locations: readonly Location[];
  visibleLocations: readonly Location[];
  locationsByCategory: LocationsByCategory;
  categoriesById: ReadonlyMap<string | null, DisplayCategory>;
  /** The categories that have a location, in the user's order. */
  usedCategories: readonly DisplayCategory[];
}

export function buildMapCatalog(
  locations: readonly Location[],
  liveCategories: readonly Category[],
  uncategorized: DisplayCategory,
): MapCatalog {
  const categories = [...liveCategories, uncategorized];
  const locationsByCategory = groupByCategory(locations, liveCategories);
  const categoriesById = new Map(categories.map((category) => [category.id, category]));

  return {
    locations,
    locationsByCategory,
    visibleLocations: locations.filter(
      ({ categoryId }) => (categoriesById.get(categoryId) ?? uncategorized).isVisibleOnMap,
    ),
    categoriesById,
    usedCategories: categories.filter(({ id }) => locationsByCategory.get(id)?.length),
  };
}
