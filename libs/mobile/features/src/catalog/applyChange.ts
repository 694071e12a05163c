import type { CatalogChange, CatalogState } from './Catalog';

function updateRecords<Stored extends { id: string }>(
  records: ReadonlyMap<string, Stored>,
  changedRecords: readonly Stored[] = [],
  purgedIds: readonly string[] = [],
): ReadonlyMap<string, Stored> {
  if (changedRecords.length === 0 && purgedIds.length === 0) {
    return records;
  }
  const updatedRecords = new Map(records);
  changedRecords.forEach((record) => updatedRecords.set(record.id, record));
  purgedIds.forEach((id) => updatedRecords.delete(id));
  return updatedRecords;
}

export function applyChange(state: CatalogState, change: CatalogChange): CatalogState {
  return {
    ...state,
    locations: updateRecords(state.locations, change.locations, change.purgedLocationIds),
    categories: updateRecords(state.categories, change.categories, change.purgedCategoryIds),
    photos: updateRecords(state.photos, change.photos, change.purgedPhotoIds),
    checkpoint: change.checkpoint ?? state.checkpoint,
    replacementCategoryIds: new Map([
      ...state.replacementCategoryIds,
      ...(change.replacementCategoryIds ?? []),
    ]),
  };
}

/** Extends `change` to purge the covers of the locations that it purges or gives another cover. */
export function addReplacedCovers(state: CatalogState, change: CatalogChange): CatalogChange {
  const { locations = [], purgedLocationIds = [], purgedPhotoIds = [] } = change;
  const changedLocationIds = locations
    .filter(({ id, coverPhotoId }) => state.locations.get(id)?.coverPhotoId !== coverPhotoId)
    .map(({ id }) => id);
  const replacedPhotoIds = [...changedLocationIds, ...purgedLocationIds].flatMap(
    (id) => state.locations.get(id)?.coverPhotoId ?? [],
  );
  return { ...change, purgedPhotoIds: [...purgedPhotoIds, ...replacedPhotoIds] };
}
