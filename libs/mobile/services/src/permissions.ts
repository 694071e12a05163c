export type PermissionName = 'location' | 'camera' | 'photoLibrary';

/**
 * `undetermined`: a request would show the system prompt. `denied`: the user declined, and may be
 * asked again. `blocked`: only the system settings can grant it.
 */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface Permissions {
  /** Never prompts. Android reports `undetermined` for anything that is not granted. */
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Never returns `undetermined`. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
}
