import { getCoverFileName, getThumbnailFileName, type CoverFile } from '@pinfold/domain';
import type { AppServices, ResizeOptions, TemporaryImage } from '@pinfold/services';

const COVER_OPTIONS: ResizeOptions = { maxEdgePixels: 2048, jpegQuality: 0.8 };
const THUMBNAIL_OPTIONS: ResizeOptions = { maxEdgePixels: 360, jpegQuality: 0.8 };

/** A cover is two files, the picture and its thumbnail, which are created and deleted together. */
export interface CoverFiles {
  /** Resizes `image` into a new cover, and leaves `image` in the cache. */
  createCover: (image: TemporaryImage) => Promise<CoverFile>;
  /** Stores a downloaded cover. */
  writeCover: (photoId: string, jpegBytes: Uint8Array) => Promise<void>;
  /** Duplicates a cover that is on this device under a new id. */
  copyCover: (cover: CoverFile) => Promise<CoverFile>;
  /** Never rejects: start-up deletes a file that was left behind. */
  deleteCover: (photoId: string) => Promise<void>;
}

export function createCoverFiles(
  { photoFiles, imageResizer }: Pick<AppServices, 'photoFiles' | 'imageResizer'>,
  createId: () => string,
): CoverFiles {
  async function createThumbnail(photoId: string): Promise<void> {
    const coverUri = photoFiles.getUri(getCoverFileName(photoId));
    const thumbnail = await imageResizer.resizeImage(coverUri, THUMBNAIL_OPTIONS);
    await photoFiles.moveTemporaryFile(thumbnail.uri, getThumbnailFileName(photoId));
  }

  async function createCover(image: TemporaryImage): Promise<CoverFile> {
    const id = createId();
    const { uri, width, height, byteSize } = await imageResizer.resizeImage(
      image.uri,
      COVER_OPTIONS,
    );
    await photoFiles.moveTemporaryFile(uri, getCoverFileName(id));
    await createThumbnail(id);
    return { id, width, height, byteSize };
  }

  async function writeCover(photoId: string, jpegBytes: Uint8Array): Promise<void> {
    await photoFiles.writeBytes(getCoverFileName(photoId), jpegBytes);
    await createThumbnail(photoId);
  }

  async function copyCover({
    id: sourceId,
    width,
    height,
    byteSize,
  }: CoverFile): Promise<CoverFile> {
    const id = createId();
    await photoFiles.copyFile(getCoverFileName(sourceId), getCoverFileName(id));
    await photoFiles.copyFile(getThumbnailFileName(sourceId), getThumbnailFileName(id));
    return { id, width, height, byteSize };
  }

  async function deleteCover(photoId: string): Promise<void> {
    await Promise.allSettled([
      photoFiles.deleteFile(getCoverFileName(photoId)),
      photoFiles.deleteFile(getThumbnailFileName(photoId)),
    ]);
  }

  return { createCover, writeCover, copyCover, deleteCover };
}
