import {
  getCoverFileName,
  getThumbnailFileName,
  type CoverFile,
  type Photo,
} from '@pinfold/domain';
import { buildConflictCopy, type Catalog } from '../../catalog';
import { StorageWriteError } from '../../storage';
import type { CatalogDraft } from '../rules/catalogDraft';
import type { SyncContext } from '../SyncContext';

/** For each `coverPhotoId`, the copy of its files; null if they are gone. */
export type CoverCopies = Map<string | null, CoverFile | null>;

export function findUncopiedCovers(draft: CatalogDraft, coverCopies: CoverCopies): Photo[] {
  return draft.conflictingLocations
    .flatMap(({ coverPhotoId }) => (coverPhotoId && draft.photos.get(coverPhotoId)) || [])
    .filter(({ id, localUri }) => localUri !== null && !coverCopies.has(id));
}

/** A full disk fails the sync, so that the cover is kept. A missing file must not block it. */
export async function copyCoverIfPresent(
  { coverFiles, services }: SyncContext,
  cover: Photo,
): Promise<CoverFile | null> {
  try {
    return await coverFiles.copyCover(cover);
  } catch (error) {
    const storedFileNames = await services.photoFiles.listFileNames();
    const fileNames = [getCoverFileName(cover.id), getThumbnailFileName(cover.id)];
    if (fileNames.every((fileName) => storedFileNames.includes(fileName))) {
      throw new StorageWriteError(fileNames.length, error);
    }
    return null;
  }
}

/** Returns the ids of the copies. */
export function addConflictCopies(
  catalog: Catalog,
  draft: CatalogDraft,
  coverCopies: CoverCopies,
): string[] {
  return draft.conflictingLocations.map((local) => {
    const cover = coverCopies.get(local.coverPhotoId) ?? null;
    const { location, photos } = buildConflictCopy(catalog, { ...local, cover }, local.source);
    draft.locations.put(location);
    photos.forEach((photo) => draft.photos.put(photo));
    return location.id;
  });
}
