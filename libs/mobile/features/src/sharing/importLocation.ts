import type { CategoryFormValues, Location, SharedLocation } from '@pinfold/domain';
import { createCategory, createLocation, type Catalog } from '../catalog';

/** An existing category (a null `id` is Uncategorised), or the values of one to create. */
export type ImportCategory = { id: string | null } | CategoryFormValues;

export function importLocation(
  catalog: Catalog,
  sharedLocation: SharedLocation,
  category: ImportCategory,
): Location {
  const categoryId = 'id' in category ? category.id : createCategory(catalog, category).id;
  const input = { ...sharedLocation, categoryId, cover: null, isFavorite: false };
  return createLocation(catalog, input, 'import');
}
