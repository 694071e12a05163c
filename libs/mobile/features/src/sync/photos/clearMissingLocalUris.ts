import type { SyncContext } from '../SyncContext';
import { commitUpdate } from '../transfers/commitUpdate';

/** Android's cloud backup restores the catalog without its files, which must download again. */
export async function clearMissingLocalUris(context: SyncContext): Promise<void> {
  const { photos } = context.catalog.store.getState();
  const fileNames = new Set(await context.services.photoFiles.listFileNames());
  const photosWithoutFile = [...photos.values()].filter(
    ({ localUri, syncState }) => syncState === 'synced' && localUri && !fileNames.has(localUri),
  );

  await commitUpdate(context, (draft) =>
    photosWithoutFile
      .filter((photo) => draft.photos.get(photo.id) === photo)
      .forEach((photo) => draft.photos.put({ ...photo, localUri: null })),
  );
}
