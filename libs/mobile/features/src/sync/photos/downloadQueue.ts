import type { Location, Photo } from '@pinfold/domain';
import type { DraftUpdate } from '../rules/catalogDraft';
import { selectLocationsByCoverId } from '../selectors';
import type { SyncContext } from '../SyncContext';
import { transferInBatches, type BatchOptions } from '../transfers/transferInBatches';
import { downloadPhoto } from './downloadPhoto';
import { clearMissingLocalUris } from './clearMissingLocalUris';
import { ignoreNotFound } from './ignoreNotFound';

// Android runs five requests to a host at once. Three downloads and an upload leave one for records.
const BATCH_OPTIONS: BatchOptions = { batchSize: 15, concurrency: 3 };

/** The returned function downloads the covers on screen, then, if unmetered, all others. */
export function createDownloadQueue(context: SyncContext): () => Promise<void> {
  const { catalog, activity, coverRequests, services } = context;
  // The record that named each cover at the time of its 404. Once it changes, the cover is retried.
  const notFoundRecords = new Map<string, Photo | Location | undefined>();
  const failedIds = new Set<string>();
  let hasCheckedFiles = false;

  function findNamingRecord(id: string): Photo | Location | undefined {
    const state = catalog.store.getState();
    return state.photos.get(id) ?? selectLocationsByCoverId(state).get(id);
  }

  function canDownload(id: string): boolean {
    if (notFoundRecords.has(id) && notFoundRecords.get(id) === findNamingRecord(id)) {
      return false;
    }
    const photo = catalog.store.getState().photos.get(id);
    // A running pull may be about to deliver an absent record.
    return photo ? photo.localUri === null : !activity.getState().recordSync.isRunning;
  }

  function selectBatch(): string[] {
    const locationsByCoverId = selectLocationsByCoverId(catalog.store.getState());
    const requestedIds = new Set([...coverRequests].map(({ photoId }) => photoId));
    const shownIds = [...requestedIds].filter(
      (id) => locationsByCoverId.has(id) && canDownload(id),
    );
    const allIds = services.network.getState().isMetered
      ? shownIds
      : [...locationsByCoverId.keys()].filter(canDownload);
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
    const namingRecord = findNamingRecord(id);
    try {
      const update = await downloadPhoto(context, id).catch(ignoreNotFound);
      if (update === null) {
        notFoundRecords.set(id, namingRecord);
      }
      return update;
    } catch (error) {
      failedIds.add(id);
      throw error;
    }
  }

  return async function downloadPhotos() {
    if (!hasCheckedFiles) {
      await clearMissingLocalUris(context);
      hasCheckedFiles = true;
    }
    for (let ids = selectBatch(); ids.length > 0; ids = selectBatch()) {
      await transferInBatches(context, ids, BATCH_OPTIONS, tryDownload);
    }
  };
}
