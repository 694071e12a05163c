import type { RemotePhoto } from '@pinfold/api-client';
import type { Photo } from '@pinfold/domain';
import type { CatalogDraft } from './catalogDraft';

export function buildSyncedPhoto(
  { id, locationId, width, height, byteSize, remoteRecordName }: RemotePhoto | Photo,
  localUri: string | null,
): Photo {
  const file = { width, height, byteSize, localUri, remoteRecordName };
  return { id, locationId, ...file, syncState: 'synced' };
}

/** The photo may precede its location, whose last edit can be on a later page. */
export function applyRemotePhoto(draft: CatalogDraft, remote: RemotePhoto): void {
  const local = draft.photos.get(remote.id);
  if (local?.syncState !== 'synced') {
    draft.photos.put(buildSyncedPhoto(remote, local?.localUri ?? null));
  }
}

/** Purges the photo records without a file that no location names once the whole feed is read. */
export function purgeUnusedPhotos(draft: CatalogDraft): void {
  for (const { id, locationId, localUri } of draft.photos.getAll()) {
    if (localUri === null && draft.locations.get(locationId)?.coverPhotoId !== id) {
      draft.photos.purge(id);
    }
  }
}
