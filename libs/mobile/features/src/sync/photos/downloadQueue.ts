import { hasStatus } from '@pinfold/api-client';
import { memoizeByIdentity, type Location, type Photo } from '@pinfold/domain';
import { selectLocations } from '../../catalog';
import { StorageWriteError } from '../../storage';
import type { DraftUpdate } from '../rules/catalogDraft';
import type { SyncContext } from '../SyncContext';
import { transferInBatches, type BatchOptions } from '../transfers/transferInBatches';
import { downloadPhoto } from './downloadPhoto';
import { forgetMissingFiles } from './forgetMissingFiles';
import { ignoreNotFound } from './ignoreNotFound';

// Android runs five requests to a host at once. Three downloads and an upload leave one for records.
const BATCH_OPTIONS: BatchOptions = { batchSize: 15, concurrency: 3 };

export interface DownloadQueue {
  /** Downloads the covers on screen, then all others if the connection is unmetered. */
  downloadPhotos: () => Promise<void>;
  /** Makes the next run retry the covers that were not found or could not be written. */
  clearFailures: () => void;
}

const getCoverIds = memoizeByIdentity(
  (locations: readonly Location[]) =>
    new Set(locations.flatMap(({ coverPhotoId }) => coverPhotoId ?? [])),
);

export function createDownloadQueue(context: SyncContext): DownloadQueue {
  const { catalog, activity, coverRequests, services } = context;
  // The photo record at the time of each failure. Once the feed changes it, the cover is retried.
  const failedPhotos = new Map<string, Photo | undefined>();
  let hasCheckedFiles = false;

  function canDownload(id: string): boolean {
    const photo = catalog.store.getState().photos.get(id);
    if (failedPhotos.has(id) && failedPhotos.get(id) === photo) {
      return false;
    }
    return photo ? photo.localUri === null : !activity.getState().recordSync.isRunning;
  }

  function selectBatch(): string[] {
    const coverIds = getCoverIds(selectLocations(catalog.store.getState()));
    const requestedIds = new Set([...coverRequests].map(({ photoId }) => photoId));
    const urgentIds = [...requestedIds].filter((id) => coverIds.has(id) && canDownload(id));
    return urgentIds.length > 0 || services.network.getState().isMetered
      ? urgentIds.slice(0, BATCH_OPTIONS.concurrency)
      : [...coverIds].filter(canDownload).slice(0, BATCH_OPTIONS.batchSize);
  }

  async function tryDownload(id: string): Promise<DraftUpdate | null> {
    const photo = catalog.store.getState().photos.get(id);
    try {
      return await downloadPhoto(context, id);
    } catch (error) {
      if (hasStatus(error, 404) || error instanceof StorageWriteError) {
        failedPhotos.set(id, photo);
      }
      return ignoreNotFound(error);
    }
  }

  async function downloadPhotos(): Promise<void> {
    if (!hasCheckedFiles) {
      await forgetMissingFiles(context);
      hasCheckedFiles = true;
    }
    for (let ids = selectBatch(); ids.length > 0; ids = selectBatch()) {
      await transferInBatches(context, ids, BATCH_OPTIONS, tryDownload);
    }
  }

  return { downloadPhotos, clearFailures: () => failedPhotos.clear() };
}
