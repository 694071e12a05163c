import { MAX_IMAGE_BYTE_SIZE, type Coordinates } from '@pinfold/domain';
import type { CatalogChange } from '@pinfold/features/catalog';
import { createPermissionMonitor } from '@pinfold/features/permissions';
import { createCoverFiles } from '@pinfold/features/photos';
import { openTestCatalog } from '../builders';
import type { FakeServices } from '../fakes';
import { buildJpeg, buildPositionExif } from '../images';

export function createCaptureDependencies(records?: CatalogChange) {
  const { services, catalog } = openTestCatalog(records);
  return {
    services,
    catalog,
    coverFiles: createCoverFiles(services, catalog.createId),
    permissionMonitor: createPermissionMonitor(services.permissions),
  };
}

/** Makes a JPEG the result of the next pick or capture. */
export function queueImage({ imagePicker, photoFiles }: FakeServices, position?: Coordinates) {
  const bytes = position && buildJpeg(buildPositionExif(position));
  imagePicker.queuedImages.push(photoFiles.createTemporaryImage(bytes));
}

export function queueUnreadableImage({ imagePicker, photoFiles }: FakeServices) {
  imagePicker.queuedImages.push(photoFiles.createTemporaryImage(Uint8Array.of(1, 2, 3)));
}

export function queueOversizedImage({ imagePicker, photoFiles }: FakeServices) {
  const byteSize = MAX_IMAGE_BYTE_SIZE + 1;
  imagePicker.queuedImages.push({ ...photoFiles.createTemporaryImage(), byteSize });
}

/** Blocks every resize until the returned function is called. */
export function pauseResizer({ imageResizer }: FakeServices) {
  const { resizeImage } = imageResizer;
  let resumeResizer = () => {};
  const resumption = new Promise<void>((resolve) => {
    resumeResizer = resolve;
  });
  imageResizer.resizeImage = (uri, options) => resumption.then(() => resizeImage(uri, options));
  return resumeResizer;
}

/** The names of all files in the cache and in the photo directory. */
export function listAllFileNames({ photoFiles }: FakeServices) {
  return [...photoFiles.bytesByUri.keys()].map((uri) => uri.split('/').at(-1)).sort();
}

export function getCoverFileNames(photoId: string | null | undefined) {
  return [`${photoId}.jpg`, `${photoId}.thumbnail.jpg`];
}
