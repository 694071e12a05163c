import { getCoverFileName } from '@pinfold/domain';
import { StorageWriteError } from '../../storage';
import { buildSyncedPhoto } from '../rules/applyRemotePhoto';
import type { DraftUpdate } from '../rules/catalogDraft';
import { selectLocationsByCoverId } from '../selectors';
import type { SyncContext } from '../SyncContext';
import { runAfterUndo } from '../transfers/runAfterUndo';

export async function downloadPhoto(context: SyncContext, id: string): Promise<DraftUpdate> {
  const { api, catalog, coverFiles } = context;
  const jpegBytes = await api.downloadPhoto(id);
  // A conflict can restore a cover whose record this device had purged. The feed does not repeat
  // that record, but an upload of the same bytes returns it.
  const photo =
    catalog.store.getState().photos.get(id) ??
    (await runAfterUndo(context, () => api.uploadPhoto(id, jpegBytes)));
  await coverFiles.writeCover(id, jpegBytes).catch((error: unknown) => {
    throw new StorageWriteError(1, error);
  });

  return (draft) => {
    if (selectLocationsByCoverId(catalog.store.getState()).has(id)) {
      draft.photos.put(buildSyncedPhoto(photo, getCoverFileName(id)));
    } else {
      void coverFiles.deleteCover(id);
    }
  };
}
