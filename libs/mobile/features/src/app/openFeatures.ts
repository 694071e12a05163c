import type { ApiClient } from '@pinfold/api-client';
import type { AppServices } from '@pinfold/services';
import { openCatalog, type Catalog, type CatalogOptions } from '../catalog';
import { createCoverFiles, deleteOrphanFiles, watchPurgedPhotos, type CoverFiles } from '../photos';
import { openSettings, type Settings } from '../settings';

export type FeatureServices = Omit<AppServices, 'MapView' | 'MapMarker' | 'ImageDropTarget'>;

/** The app's state and use cases on one device. */
export interface Features {
  apiClient: ApiClient;
  catalog: Catalog;
  settings: Settings;
  coverFiles: CoverFiles;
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

  // A failed clean-up must not keep the catalog closed; the next start-up repeats it.
  await deleteOrphanFiles(catalog, services.photoFiles).catch(() => undefined);
  const stopWatchingPhotos = watchPurgedPhotos(catalog, coverFiles);

  return { apiClient, catalog, settings, coverFiles, close: stopWatchingPhotos };
}
