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
  async function deleteCover(photoId: string): Promise<void> {
    await Promise.allSettled([
      photoFiles.deleteFile(getCoverFileName(photoId)),
      photoFiles.deleteFile(getThumbnailFileName(photoId)),
    ]);
  }

  async function writeFilesOrRollBack<Result>(
    photoId: string,
    writeFiles: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await writeFiles();
    } catch (error) {
      await deleteCover(photoId);
      throw error;
    }
  }

  async function storeResizedImage(
    sourceUri: string,
    options: ResizeOptions,
    fileName: string,
  ): Promise<Omit<CoverFile, 'id'>> {
    const { uri, ...size } = await imageResizer.resizeImage(sourceUri, options);
    await photoFiles
      .moveTemporaryFile(uri, fileName)
      .finally(() => photoFiles.deleteTemporaryFile(uri));
    return size;
  }

  async function createThumbnail(photoId: string): Promise<void> {
    const coverUri = photoFiles.getUri(getCoverFileName(photoId));
    await storeResizedImage(coverUri, THUMBNAIL_OPTIONS, getThumbnailFileName(photoId));
  }

  function createCover(image: TemporaryImage): Promise<CoverFile> {
    const id = createId();
    return writeFilesOrRollBack(id, async () => {
      const size = await storeResizedImage(image.uri, COVER_OPTIONS, getCoverFileName(id));
      await createThumbnail(id);
      return { id, ...size };
    });
  }

  function writeCover(photoId: string, jpegBytes: Uint8Array): Promise<void> {
    return writeFilesOrRollBack(photoId, async () => {
      await photoFiles.writeBytes(getCoverFileName(photoId), jpegBytes);
      await createThumbnail(photoId);
    });
  }

  function copyCover({ id: sourceId, width, height, byteSize }: CoverFile): Promise<CoverFile> {
    const id = createId();
    return writeFilesOrRollBack(id, async () => {
      await photoFiles.copyFile(getCoverFileName(sourceId), getCoverFileName(id));
      await photoFiles.copyFile(getThumbnailFileName(sourceId), getThumbnailFileName(id));
      return { id, width, height, byteSize };
    });
  }

  return { createCover, writeCover, copyCover, deleteCover };
}
