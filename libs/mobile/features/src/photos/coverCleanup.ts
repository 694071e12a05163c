import { getCoverFileName, getThumbnailFileName } from '@pinfold/domain';
import type { PhotoFiles, Unsubscribe } from '@pinfold/services';
import type { Catalog } from '../catalog';
import type { CoverFiles } from './coverFiles';

/**
 * Deletes the files that no stored location names, such as the cover of a draft that was never
 * saved. It must finish before anything creates a cover.
 */
export async function deleteOrphanFiles(catalog: Catalog, photoFiles: PhotoFiles): Promise<void> {
  const { locations, unreadableKeys } = catalog.store.getState();
  // An unreadable record may name any file.
  if (unreadableKeys.length > 0) {
    return;
  }
  const referencedFileNames = new Set<string>();
  locations.forEach(({ coverPhotoId }) => {
    if (coverPhotoId !== null) {
      referencedFileNames.add(getCoverFileName(coverPhotoId));
      referencedFileNames.add(getThumbnailFileName(coverPhotoId));
    }
  });
  const fileNames = await photoFiles.listFileNames();
  const orphanFileNames = fileNames.filter((fileName) => !referencedFileNames.has(fileName));
  await Promise.all(orphanFileNames.map((fileName) => photoFiles.deleteFile(fileName)));
}

/** Deletes a cover's files whenever its photo record is purged. */
export function watchPurgedPhotos(catalog: Catalog, coverFiles: CoverFiles): Unsubscribe {
  return catalog.store.subscribe(({ photos }, { photos: previousPhotos }) => {
    if (photos === previousPhotos) {
      return;
    }
    for (const photoId of previousPhotos.keys()) {
      if (!photos.has(photoId)) {
        void coverFiles.deleteCover(photoId);
      }
    }
  });
}
