import type { Photo } from '@pinfold/domain';
import type { DraftUpdate } from '../rules/catalogDraft';
import { selectCoverIds } from '../selectors';
import type { SyncContext } from '../SyncContext';
import { transferInBatches, type BatchOptions } from '../transfers/transferInBatches';
import { downloadPhoto } from './downloadPhoto';
import { forgetMissingFiles } from './forgetMissingFiles';
import { ignoreNotFound } from './ignoreNotFound';

// Android runs five requests to a host at once. Three downloads and an upload leave one for records.
const BATCH_OPTIONS: BatchOptions = { batchSize: 15, concurrency: 3 };

/** The returned function downloads the covers on screen, then, if unmetered, all others. */
export function createDownloadQueue(context: SyncContext): () => Promise<void> {
  const { catalog, activity, coverRequests, services } = context;
  // The photo record at the time of each 404. Once the feed changes it, the cover is retried.
  const notFoundPhotos = new Map<string, Photo | undefined>();
  const failedIds = new Set<string>();
  let hasCheckedFiles = false;

  function canDownload(id: string): boolean {
    const photo = catalog.store.getState().photos.get(id);
    if (notFoundPhotos.has(id) && notFoundPhotos.get(id) === photo) {
      return false;
    }
    // A running pull may be about to deliver an absent record.
    return photo ? photo.localUri === null : !activity.getState().recordSync.isRunning;
  }

  function selectBatch(): string[] {
    const coverIds = selectCoverIds(catalog.store.getState());
    const requestedIds = new Set([...coverRequests].map(({ photoId }) => photoId));
    const shownIds = [...requestedIds].filter((id) => coverIds.has(id) && canDownload(id));
    const allIds = services.network.getState().isMetered
      ? shownIds
      : [...coverIds].filter(canDownload);
    const hasNotFailed = (id: string): boolean => !failedIds.has(id);
    // Covers that failed go last, so that a damaged one blocks no other.
    const batchesByPriority = [
      shownIds.filter(hasNotFailed).slice(0, BATCH_OPTIONS.concurrency),
      allIds.filter(hasNotFailed).slice(0, BATCH_OPTIONS.batchSize),
      allIds.slice(0, BATCH_OPTIONS.batchSize),
    ];
    return batchesByPriority.find((ids) => ids.length > 0) ?? [];
  }

  async function tryDownload(id: string): Promise<DraftUpdate | null> {
    const photo = catalog.store.getState().photos.get(id);
    try {
      const update = await downloadPhoto(context, id).catch(ignoreNotFound);
      if (update === null) {
        notFoundPhotos.set(id, photo);
      }
      return update;
    } catch (error) {
      failedIds.add(id);
      throw error;
    }
  }

  return async function downloadPhotos() {
    if (!hasCheckedFiles) {
      await forgetMissingFiles(context);
      hasCheckedFiles = true;
    }
    for (let ids = selectBatch(); ids.length > 0; ids = selectBatch()) {
      await transferInBatches(context, ids, BATCH_OPTIONS, tryDownload);
    }
  };
}
