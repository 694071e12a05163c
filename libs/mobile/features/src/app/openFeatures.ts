import type { ApiClient } from '@pinfold/api-client';
import type { AppServices } from '@pinfold/services';
import { openAccount, type Account } from '../account';
import { openCatalog, type Catalog, type CatalogOptions } from '../catalog';
import {
  createPermissionMonitor,
  type PermissionMonitor,
} from '../permissions/createPermissionMonitor';
import { createCoverFiles, deleteOrphanFiles, watchPurgedPhotos, type CoverFiles } from '../photos';
import { openSettings, type Settings } from '../settings';
import { openSync, type Sync } from '../sync';

export type FeatureServices = Omit<AppServices, 'MapView' | 'MapMarker' | 'ImageDropTarget'>;

/** The app's state and use cases on one device. */
export interface Features {
  apiClient: ApiClient;
  catalog: Catalog;
  settings: Settings;
  coverFiles: CoverFiles;
  permissionMonitor: PermissionMonitor;
  account: Account;
  sync: Sync;
  /** Stops all background work. */
  close: () => void;
}

export async function openFeatures(
  services: FeatureServices,
  apiClient: ApiClient,
  catalogOptions?: CatalogOptions,
): Promise<Features> {
  const catalog = openCatalog(services.keyValueStore, catalogOptions);
  const settings = openSettings(services.keyValueStore);
  const coverFiles = createCoverFiles(services, catalog.createId);
  const permissionMonitor = createPermissionMonitor(services.permissions);

  // A failed clean-up must not keep the catalog closed; the next start-up repeats it.
  await deleteOrphanFiles(catalog, services.photoFiles).catch(() => undefined);

  const { openSecureStore, lifecycle } = services;
  const account = openAccount({ openSecureStore, apiClient, catalog, settings });
  const sync = openSync({ services, apiClient, account, catalog, settings, coverFiles });
  const subscriptions = [
    sync.close,
    watchPurgedPhotos(catalog, coverFiles),
    lifecycle.subscribeToForeground(() => void account.loadSession()),
  ];
  // Not awaited: a slow or locked keychain must not keep the catalog closed.
  void account.loadSession();

  const close = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());
  return { apiClient, catalog, settings, coverFiles, permissionMonitor, account, sync, close };
}
