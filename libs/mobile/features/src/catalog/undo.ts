import { isSameCategoryName, type SyncedRecord } from '@pinfold/domain';
import { tryWrite } from '../storage';
import type { Catalog, CatalogChange } from './Catalog';

const UNDO_TIMEOUT_MS = 5000;

type UndoableChange = Pick<CatalogChange, 'locations' | 'categories'>;

function getRecordIds({ locations = [], categories = [] }: CatalogChange): string[] {
  return [...locations, ...categories].map(({ id }) => id);
}

/** Null if `undoChange` would overwrite part of `laterChange`, or duplicate a category name. */
export function getRemainingUndoChange(
  undoChange: CatalogChange | null,
  laterChange: CatalogChange,
): CatalogChange | null {
  if (undoChange === null) {
    return null;
  }
  const restoredIds = new Set(getRecordIds(undoChange));
  const hasSameRecord = getRecordIds(laterChange).some((id) => restoredIds.has(id));
  const hasSameName = laterChange.categories?.some((category) =>
    undoChange.categories?.some(({ name }) => isSameCategoryName(name, category.name)),
  );
  return hasSameRecord || hasSameName ? null : undoChange;
}

function getLocalDeletionIds(records: ReadonlyMap<string, SyncedRecord>): string[] {
  return [...records.values()]
    .filter((record) => record.deletedAt !== null && record.syncState === 'local')
    .map(({ id }) => id);
}

/** Purges deleted records that no server knows. If storage is full, a later call purges them. */
export function purgeLocalDeletions(catalog: Catalog): void {
  const { locations, categories } = catalog.store.getState();
  tryWrite(() =>
    catalog.commit({
      purgedLocationIds: getLocalDeletionIds(locations),
      purgedCategoryIds: getLocalDeletionIds(categories),
    }),
  );
}

export function endUndoOffer(catalog: Catalog): void {
  catalog.store.setState({ undoChange: null });
  purgeLocalDeletions(catalog);
}

/** Commits `change`, and offers for five seconds to restore its records exactly as they were. */
export function commitWithUndo(catalog: Catalog, change: UndoableChange): void {
  const { locations, categories } = catalog.store.getState();
  const undoChange: CatalogChange = {
    locations: change.locations?.flatMap(({ id }) => locations.get(id) ?? []),
    categories: change.categories?.flatMap(({ id }) => categories.get(id) ?? []),
  };
  catalog.commit(change, undoChange);
  setTimeout(() => {
    const offeredChange = catalog.store.getState().undoChange;
    if (offeredChange === undoChange || offeredChange === null) {
      endUndoOffer(catalog);
    }
  }, UNDO_TIMEOUT_MS);
}

export function undoLastChange(catalog: Catalog): void {
  const { undoChange } = catalog.store.getState();
  if (undoChange) {
    catalog.commit(undoChange);
    endUndoOffer(catalog);
  }
}
