export type ImagePermissionName = 'camera' | 'photoLibrary';

export const REFUSAL_TEXTS: Record<ImagePermissionName, string> = {
  camera: 'Camera access is off',
  photoLibrary: 'Photo access is off',
};
