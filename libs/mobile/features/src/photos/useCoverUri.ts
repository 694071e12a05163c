import { getThumbnailFileName } from '@pinfold/domain';
import { useServices } from '@pinfold/services';
import { useEffect } from 'react';
import { useFeatures } from '../app/FeaturesContext';
import { useCatalogState } from '../catalog';

/** Null without a cover, and until its file is on this device. It requests a missing file. */
export function useCoverUri(photoId: string | null, size: 'full' | 'thumbnail'): string | null {
  const { photoFiles } = useServices();
  const { sync } = useFeatures();
  const localUri = useCatalogState(({ photos }) => photoId && photos.get(photoId)?.localUri);
  const hasFile = Boolean(localUri);

  useEffect(
    () => (photoId === null || hasFile ? undefined : sync.requestCover(photoId)),
    [sync, photoId, hasFile],
  );

  if (photoId === null || !localUri) {
    return null;
  }
  return photoFiles.getUri(size === 'full' ? localUri : getThumbnailFileName(photoId));
}
