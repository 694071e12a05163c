import {
  compareStrings,
  memoizeByIdentity,
  type Category,
  type Location,
  type SyncedRecord,
} from '@pinfold/domain';
import type { CatalogState } from './Catalog';

export function findLiveRecord<Stored extends SyncedRecord>(
  records: ReadonlyMap<string, Stored>,
  id: string | null,
): Stored | undefined {
  const record = id === null ? undefined : records.get(id);
  return record?.deletedAt === null ? record : undefined;
}

export function findLiveRecords<Stored extends SyncedRecord>(
  records: ReadonlyMap<string, Stored>,
  ids: readonly string[],
): Stored[] {
  return ids.flatMap((id) => findLiveRecord(records, id) ?? []);
}

function listLiveRecords<Stored extends SyncedRecord>(
  records: ReadonlyMap<string, Stored>,
): Stored[] {
  return [...records.values()].filter((record) => record.deletedAt === null);
}

const listLocations = memoizeByIdentity(listLiveRecords<Location>);

// Two devices can assign the same sortOrder; the id makes both show the same order.
const listCategories = memoizeByIdentity((categories: CatalogState['categories']) =>
  listLiveRecords(categories).sort(
    (first, second) => first.sortOrder - second.sortOrder || compareStrings(first.id, second.id),
  ),
);

/** The live locations, in insertion order. The array is the same until one changes. */
export function selectLocations(state: CatalogState): readonly Location[] {
  return listLocations(state.locations);
}

/** The live categories, in the user's order. The array is the same until one changes. */
export function selectCategories(state: CatalogState): readonly Category[] {
  return listCategories(state.categories);
}

/** An open draft can still name a duplicate category that sync has replaced. */
export function resolveCategoryId(state: CatalogState, categoryId: string | null): string | null {
  // A replaced category returns if the user switches back to the account that holds it.
  if (categoryId === null || state.categories.has(categoryId)) {
    return categoryId;
  }
  return state.replacementCategoryIds.get(categoryId) ?? categoryId;
}
