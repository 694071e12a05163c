import type { Category, SyncState } from '@pinfold/domain';
import { endUndoOffer, selectCategories, selectLocations, type Catalog } from '../catalog';

/** True if signing in to `accountId` would upload records that another account holds. */
export function isLinkedToOtherAccount(catalog: Catalog, accountId: string): boolean {
  const state = catalog.store.getState();
  const linkedAccountId = state.checkpoint.accountId;
  const hasRecords = selectLocations(state).length > 0 || selectCategories(state).length > 0;
  return hasRecords && linkedAccountId !== null && linkedAccountId !== accountId;
}

// No category has these values, so a merge sees them changed on both sides and keeps the later.
const UNKNOWN_BASE_FIELDS = { name: '', iconKey: '', colorHex: '', sortOrder: -1 };

/** A server restored from a backup can hold a version that is older than the last synced one. */
function clearMergeBase(category: Category): Category {
  return category.baseRevision === null
    ? category
    : { ...category, baseFields: { ...category.baseFields, ...UNKNOWN_BASE_FIELDS } };
}

/** Keeps every record, as one that `accountId` has never seen. With null, the catalog is local. */
export function relinkCatalog(catalog: Catalog, accountId: string | null): void {
  // Undo would restore a record with the previous account's sync state.
  endUndoOffer(catalog);
  const state = catalog.store.getState();
  const photos = [...state.photos.values()];
  const syncState: SyncState = accountId === null ? 'local' : 'pending';
  const syncFields = { syncState, baseRevision: null };

  catalog.commit({
    locations: [...state.locations.values()].map((location) => ({ ...location, ...syncFields })),
    categories: [...state.categories.values()].map((category) => ({
      ...clearMergeBase(category),
      ...syncFields,
    })),
    photos: photos
      .filter(({ localUri }) => localUri !== null)
      .map((photo) => ({ ...photo, syncState, remoteRecordName: null })),
    purgedPhotoIds: photos.filter(({ localUri }) => localUri === null).map(({ id }) => id),
    checkpoint: { accountId, cursor: 0 },
  });
}

/** Purges every record from this device. No deletion reaches a server. */
export function clearCatalog(catalog: Catalog): void {
  endUndoOffer(catalog);
  const { locations, categories, photos } = catalog.store.getState();
  catalog.commit({
    purgedLocationIds: [...locations.keys()],
    purgedCategoryIds: [...categories.keys()],
    purgedPhotoIds: [...photos.keys()],
    checkpoint: { accountId: null, cursor: 0 },
  });
}
