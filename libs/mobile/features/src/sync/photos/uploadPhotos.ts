import { getCoverFileName } from '@pinfold/domain';
import { applyRemotePhoto } from '../rules/applyRemotePhoto';
import type { DraftUpdate } from '../rules/catalogDraft';
import { listUnsyncedPhotos } from '../selectors';
import type { SyncContext } from '../SyncContext';
import { catchRejection, markRejected, omitRejected } from '../transfers/rejections';
import { runAfterUndo } from '../transfers/runAfterUndo';
import { transferInBatches, type BatchOptions } from '../transfers/transferInBatches';
import { ignoreNotFound } from './ignoreNotFound';

const BATCH_OPTIONS: BatchOptions = { batchSize: 10, concurrency: 1 };

async function uploadPhoto(context: SyncContext, id: string): Promise<DraftUpdate | null> {
  const { api, catalog, services } = context;
  const photo = catalog.store.getState().photos.get(id);
  if (!photo) {
    return null;
  }
  const uri = services.photoFiles.getUri(getCoverFileName(id));
  const jpegBytes = await services.photoFiles.readBytes(uri).catch(() => null);
  if (jpegBytes === null) {
    markRejected(context, photo);
    return null;
  }

  const request = runAfterUndo(context, () => api.uploadPhoto(id, jpegBytes));
  const remote = await catchRejection(context, photo, request).catch(ignoreNotFound);
  if (remote === 'rejected' || remote === null) {
    return null;
  }
  return (draft) => {
    // The cover may have been replaced during the upload.
    if (draft.photos.get(id)) {
      applyRemotePhoto(draft, remote);
    }
  };
}

/** Uploads the covers whose locations have synced; the server accepts no others. */
export function uploadPhotos(context: SyncContext): Promise<void> {
  const { photos, locations } = context.catalog.store.getState();
  const ids = omitRejected(context, listUnsyncedPhotos(photos))
    .filter(({ locationId }) => locations.get(locationId)?.syncState === 'synced')
    .map(({ id }) => id);
  return transferInBatches(context, ids, BATCH_OPTIONS, (id) => uploadPhoto(context, id));
}
