import { memoizeByIdentity, type Category, type Location, type Photo } from '@pinfold/domain';
import { selectLocations, type CatalogState } from '../catalog';
import type { CatalogRecord } from './syncActivity';

function listUnsyncedRecords<Stored extends CatalogRecord>(
  records: ReadonlyMap<string, Stored>,
): readonly Stored[] {
  return [...records.values()].filter(({ syncState }) => syncState !== 'synced');
}

export const listUnsyncedLocations = memoizeByIdentity(listUnsyncedRecords<Location>);
export const listUnsyncedCategories = memoizeByIdentity(listUnsyncedRecords<Category>);
export const listUnsyncedPhotos = memoizeByIdentity(listUnsyncedRecords<Photo>);

export const countRemoteOnlyPhotos = memoizeByIdentity(
  (photos: CatalogState['photos']) =>
    [...photos.values()].filter(({ localUri }) => localUri === null).length,
);

const indexByCoverId = memoizeByIdentity((locations: readonly Location[]) => {
  const locationsByCoverId = new Map<string, Location>();
  for (const location of locations) {
    if (location.coverPhotoId !== null) {
      locationsByCoverId.set(location.coverPhotoId, location);
    }
  }
  return locationsByCoverId;
});

/** The live locations that have a cover. */
export function selectLocationsByCoverId(state: CatalogState): ReadonlyMap<string, Location> {
  return indexByCoverId(selectLocations(state));
}

/** True while `location` or its cover has a change for the account. A local catalog has none. */
export function isWaitingToSync({ photos }: CatalogState, location: Location): boolean {
  const { syncState, coverPhotoId } = location;
  const isCoverPending = coverPhotoId !== null && photos.get(coverPhotoId)?.syncState === 'pending';
  return syncState === 'pending' || syncState === 'conflict' || isCoverPending;
}

export function hasUnsyncedRecords({ locations, categories }: CatalogState): boolean {
  return listUnsyncedCategories(categories).length + listUnsyncedLocations(locations).length > 0;
}

export function hasRecordChanges(state: CatalogState, previousState: CatalogState): boolean {
  return (
    state.locations !== previousState.locations || state.categories !== previousState.categories
  );
}
