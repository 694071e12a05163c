import type { Category, CategoryFields, CategoryFormValues } from '@pinfold/domain';
import type { Catalog } from './Catalog';
import { buildDeletedRecord, buildEditedRecords, buildNewRecord } from './recordEdits';
import { findLiveRecords, selectCategories } from './selectors';
import { commitWithUndo } from './undo';

/** Builds a visible category after all others, without committing it. */
export function buildNewCategory(
  catalog: Catalog,
  values: CategoryFormValues,
  id = catalog.createId(),
): Category {
  const lastCategory = selectCategories(catalog.store.getState()).at(-1);
  const fields = {
    ...values,
    isVisibleOnMap: true,
    sortOrder: (lastCategory?.sortOrder ?? -1) + 1,
  };
  return { ...buildNewRecord(catalog, id), ...fields, baseFields: fields };
}

export function createCategory(
  catalog: Catalog,
  values: CategoryFormValues,
  id?: string,
): Category {
  const category = buildNewCategory(catalog, values, id);
  catalog.commit({ categories: [category] });
  return category;
}

export function updateCategories(
  catalog: Catalog,
  categoryIds: readonly string[],
  fields: Partial<CategoryFields>,
): void {
  const categories = findLiveRecords(catalog.store.getState().categories, categoryIds);
  catalog.commit({ categories: buildEditedRecords(catalog, categories, fields) });
}

export function reorderCategories(catalog: Catalog, orderedIds: readonly string[]): void {
  const categories = findLiveRecords(catalog.store.getState().categories, orderedIds);
  catalog.commit({
    categories: categories.flatMap((category, sortOrder) =>
      buildEditedRecords(catalog, [category], { sortOrder }),
    ),
  });
}

/** Soft-deletes, and offers Undo. Its locations keep their `categoryId` and read as Uncategorised. */
export function deleteCategory(catalog: Catalog, categoryId: string): void {
  const categories = findLiveRecords(catalog.store.getState().categories, [categoryId]);
  commitWithUndo(catalog, {
    categories: categories.map((category) => buildDeletedRecord(catalog, category)),
  });
}
