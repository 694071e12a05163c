import type { CategoryFormValues, Location, SharedLocation } from '@pinfold/domain';
import { buildNewCategory, buildNewLocation, createLocation, type Catalog } from '../catalog';

/** An existing category (a null `id` is Uncategorised), or the values of one to create. */
export type ImportCategory = { id: string | null } | CategoryFormValues;

export function importLocation(
  catalog: Catalog,
  sharedLocation: SharedLocation,
  category: ImportCategory,
): Location {
  const input = { ...sharedLocation, cover: null, isFavorite: false };
  if ('id' in category) {
    return createLocation(catalog, { ...input, categoryId: category.id }, 'import');
  }
  const newCategory = buildNewCategory(catalog, category);
  const { location } = buildNewLocation(
    catalog,
    { ...input, categoryId: newCategory.id },
    'import',
  );
  catalog.commit({ locations: [location], categories: [newCategory] });
  return location;
}
