import { useCoverUri } from '@pinfold/features/photos';
import { useState } from 'react';

interface CoverImageProps {
  source: { uri: string };
  onError: () => void;
}

/** The props of an `Image` that shows a cover; null while its file is absent or fails to load. */
export function useCoverImage(
  photoId: string | null,
  size: 'full' | 'thumbnail',
): CoverImageProps | null {
  const uri = useCoverUri(photoId, size);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return uri === null || uri === failedUri
    ? null
    : { source: { uri }, onError: () => setFailedUri(uri) };
}
