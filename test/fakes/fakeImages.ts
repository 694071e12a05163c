import type { ResizeOptions, TemporaryImage } from '@pinfold/services';
import { hasJpegStartMarker } from '../images';
import type { MemoryPhotoFiles } from './memoryPhotoFiles';

/** Each pick or capture takes the first of `queuedImages`; with none, the user cancels. */
export function createFakeImagePicker() {
  const queuedImages: TemporaryImage[] = [];
  const takeQueuedImage = async () => queuedImages.shift() ?? null;
  return {
    queuedImages,
    pickImage: takeQueuedImage,
    pickOriginalImage: takeQueuedImage,
    takePhoto: takeQueuedImage,
  };
}

/** Copies bytes that start with the JPEG marker, and rejects any others. */
export function createFakeImageResizer(photoFiles: MemoryPhotoFiles) {
  return {
    resizeImage: async (uri: string, { maxEdgePixels }: ResizeOptions) => {
      const bytes = await photoFiles.readBytes(uri);
      if (!hasJpegStartMarker(bytes)) {
        throw new Error(`cannot decode the image at uri "${uri}"`);
      }
      const image = photoFiles.createTemporaryImage(bytes);
      return { ...image, width: maxEdgePixels, height: maxEdgePixels * 0.75 };
    },
  };
}
