import {
  MAX_IMAGE_BYTE_SIZE,
  readPhotoCoordinates,
  type Coordinates,
  type CoverFile,
} from '@pinfold/domain';
import type { ImagePicker, PermissionName, TemporaryImage } from '@pinfold/services';
import type { CaptureDependencies } from './CaptureDependencies';

const PERMISSION_BY_PICKER_METHOD: Record<keyof ImagePicker, PermissionName | null> = {
  // The system's picker needs no permission; reading a photo's position does.
  pickImage: null,
  pickOriginalImage: 'photoLibrary',
  takePhoto: 'camera',
};

export type ImageErrorCode = 'tooLarge' | 'unreadable' | 'cameraUnavailable';

export type ImageImport =
  | { status: 'imported'; cover: CoverFile; coordinates: Coordinates | null }
  | { status: 'failed'; errorCode: ImageErrorCode }
  | { status: 'canceled' };

/** Resizes `image` into a cover, and deletes `image` whatever the outcome. */
export async function importImage(
  { services: { photoFiles }, coverFiles }: CaptureDependencies,
  image: TemporaryImage,
  { hasMetadata = false } = {},
): Promise<ImageImport> {
  try {
    if (image.byteSize > MAX_IMAGE_BYTE_SIZE) {
      return { status: 'failed', errorCode: 'tooLarge' };
    }
    const coordinates = hasMetadata
      ? readPhotoCoordinates(await photoFiles.readBytes(image.uri))
      : null;
    return { status: 'imported', cover: await coverFiles.createCover(image), coordinates };
  } catch {
    return { status: 'failed', errorCode: 'unreadable' };
  } finally {
    // The system clears the cache eventually, so a failed deletion must not fail the import.
    await photoFiles.deleteTemporaryFile(image.uri).catch(() => undefined);
  }
}

/** Requests the permission that `pickerMethod` needs, then imports the image. A refusal cancels. */
export async function importPickedImage(
  dependencies: CaptureDependencies,
  pickerMethod: keyof ImagePicker,
): Promise<ImageImport> {
  const { services, permissionMonitor } = dependencies;
  const permissionName = PERMISSION_BY_PICKER_METHOD[pickerMethod];
  if (permissionName !== null && !(await permissionMonitor.requestPermission(permissionName))) {
    return { status: 'canceled' };
  }
  try {
    const image = await services.imagePicker[pickerMethod]();
    const hasMetadata = pickerMethod === 'pickOriginalImage';
    return image ? await importImage(dependencies, image, { hasMetadata }) : { status: 'canceled' };
  } catch {
    const errorCode = pickerMethod === 'takePhoto' ? 'cameraUnavailable' : 'unreadable';
    return { status: 'failed', errorCode };
  }
}

/** Deletes the cover of an import that finished after the user had moved on. */
export async function discardImport(
  { coverFiles }: CaptureDependencies,
  imageImport: ImageImport,
): Promise<void> {
  if (imageImport.status === 'imported') {
    await coverFiles.deleteCover(imageImport.cover.id);
  }
}
