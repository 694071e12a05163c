import { getThumbnailFileName } from '@pinfold/domain';
import { useServices } from '@pinfold/services';
import { useCatalogState } from '../catalog';

/** Null without a cover, and until its file is on this device. */
export function useCoverUri(photoId: string | null, size: 'full' | 'thumbnail'): string | null {
  const { photoFiles } = useServices();
  const photo = useCatalogState(({ photos }) =>
    photoId === null ? undefined : photos.get(photoId),
  );

  if (!photo?.localUri) {
    return null;
  }
  return photoFiles.getUri(size === 'full' ? photo.localUri : getThumbnailFileName(photo.id));
}
