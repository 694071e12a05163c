import { findLiveRecord, type CatalogState } from '../catalog';
import {
  countRemoteOnlyPhotos,
  listUnsyncedCategories,
  listUnsyncedLocations,
  listUnsyncedPhotos,
} from './selectors';
import type { CatalogRecord, SyncActivity, SyncFailure, SyncProgress } from './syncActivity';

export type SyncStatus =
  | { kind: 'syncing'; progress: SyncProgress | null }
  | { kind: 'failed'; failure: SyncFailure }
  | { kind: 'offline' | 'waiting' | 'upToDate' };

/** A record that the server refused. For a photo, `id` and `name` are its location's. */
export interface Rejection {
  recordType: 'location' | 'category' | 'photo';
  id: string;
  name: string;
}

/** A location and its new cover count as one change. */
export function countUnsyncedChanges({ locations, categories, photos }: CatalogState): number {
  const coverOnlyChanges = listUnsyncedPhotos(photos).filter(
    ({ locationId }) => locations.get(locationId)?.syncState === 'synced',
  );
  return (
    listUnsyncedLocations(locations).length +
    listUnsyncedCategories(categories).length +
    coverOnlyChanges.length
  );
}

function getPhotoProgress({ photos }: CatalogState, activity: SyncActivity): SyncProgress | null {
  const uploadCount = activity.photoUpload.isRunning ? listUnsyncedPhotos(photos).length : 0;
  if (uploadCount > 0) {
    return { phase: 'photoUpload', remainingCount: uploadCount };
  }
  const downloadCount = activity.photoDownload.isRunning ? countRemoteOnlyPhotos(photos) : 0;
  return downloadCount > 0 ? { phase: 'photoDownload', remainingCount: downloadCount } : null;
}

/** The status of a device that is signed in. */
export function getSyncStatus(
  state: CatalogState,
  activity: SyncActivity,
  isOnline: boolean,
): SyncStatus {
  const { recordSync, photoUpload, photoDownload, recordProgress } = activity;
  const photoProgress = getPhotoProgress(state, activity);
  const failure = recordSync.failure ?? photoUpload.failure ?? photoDownload.failure;

  if (recordSync.isRunning) {
    return { kind: 'syncing', progress: recordProgress ?? photoProgress };
  }
  if (!isOnline) {
    return { kind: 'offline' };
  }
  if (failure) {
    return { kind: 'failed', failure };
  }
  if (photoProgress) {
    return { kind: 'syncing', progress: photoProgress };
  }
  return { kind: countUnsyncedChanges(state) > 0 ? 'waiting' : 'upToDate' };
}

/** Null once `record` has been edited or deleted. */
function describeRejection(state: CatalogState, record: CatalogRecord): Rejection | null {
  if ('locationId' in record) {
    const location = findLiveRecord(state.locations, record.locationId);
    return location && state.photos.get(record.id) === record
      ? { recordType: 'photo', id: location.id, name: location.name }
      : null;
  }
  const { id, name } = record;
  if (findLiveRecord(state.locations, id) === record) {
    return { recordType: 'location', id, name };
  }
  return findLiveRecord(state.categories, id) === record
    ? { recordType: 'category', id, name }
    : null;
}

export function listRejections(state: CatalogState, activity: SyncActivity): Rejection[] {
  return [...activity.rejectedRecords].flatMap((record) => describeRejection(state, record) ?? []);
}
