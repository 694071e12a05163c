import type { PermissionName, Permissions, PermissionStatus } from '@pinfold/services';
import { createStore, type StoreApi } from 'zustand';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** Remembers refusals, which Android reports only in answer to a request. */
export interface PermissionMonitor {
  store: StoreApi<PermissionStatuses>;
  /** Shows the system prompt if necessary, and resolves with whether `name` is granted. */
  requestPermission: (name: PermissionName) => Promise<boolean>;
  /** Updates the status of `name` without a prompt. */
  refreshStatus: (name: PermissionName) => Promise<void>;
  /** Opens the system settings, for the user to grant `name`. */
  openSystemSettings: (name: PermissionName) => Promise<void>;
}

export function createPermissionMonitor(permissions: Permissions): PermissionMonitor {
  const store = createStore<PermissionStatuses>(() => ({
    location: 'undetermined',
    camera: 'undetermined',
    photoLibrary: 'undetermined',
  }));
  // Android's "Ask every time" also reads as undetermined, so a visit to its settings ends a refusal.
  const namesWithStaleRefusal = new Set<PermissionName>();

  async function requestPermission(name: PermissionName): Promise<boolean> {
    const status = await permissions.requestPermission(name);
    namesWithStaleRefusal.delete(name);
    store.setState({ [name]: status });
    return status === 'granted';
  }

  async function refreshStatus(name: PermissionName): Promise<void> {
    const status = await permissions.checkPermission(name);
    if (status !== 'undetermined' || namesWithStaleRefusal.has(name)) {
      store.setState({ [name]: status });
    }
  }

  function openSystemSettings(name: PermissionName): Promise<void> {
    namesWithStaleRefusal.add(name);
    return permissions.openSystemSettings();
  }

  return { store, requestPermission, refreshStatus, openSystemSettings };
}
