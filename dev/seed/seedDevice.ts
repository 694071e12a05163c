import { getCoverFileName, getThumbnailFileName, type Photo } from '@pinfold/domain';
import { openCatalog } from '@pinfold/features/catalog';
import { openSettings, type SettingsValues } from '@pinfold/features/settings';
import type { PermissionName, PermissionStatus, PhotoFiles } from '@pinfold/services';
import { v5 as deriveUuid } from 'uuid';
import { buildPhoto } from '../../test/builders/records';
import { getStorageName } from '../device/deviceStorage';
import { drawJpeg } from '../device/images';
import { waitForSnapshot } from '../device/keyValueStore';
import type { LaunchOptions } from '../device/launchOptions';
import type { BrowserServices } from '../device/openBrowserServices';
import { drawCover, type CoverName } from './coverArt';
import { buildDemoCatalog, type SeedCatalog } from './demoCatalog';
import { generateCatalog } from './generateCatalog';

const DEMO_CAMERA = { center: { latitude: 41.884, longitude: -87.63 }, zoom: 13.5 };

export interface DeviceSetup extends SeedCatalog {
  /** Recorded as each cover's size, in place of the real one. */
  coverByteSize?: number;
  settings?: Partial<SettingsValues>;
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
}

async function storeCover(
  photoFiles: PhotoFiles,
  locationId: string,
  coverName: CoverName,
): Promise<Photo> {
  const id = deriveUuid(locationId, deriveUuid.URL);
  const drawContent = (context: CanvasRenderingContext2D): void => drawCover(context, coverName);
  const { uri, ...dimensions } = drawJpeg(
    { width: 1000, height: 750, jpegQuality: 0.85 },
    drawContent,
  );
  const thumbnail = drawJpeg({ width: 360, height: 270, jpegQuality: 0.85 }, drawContent);
  await photoFiles.moveTemporaryFile(uri, getCoverFileName(id));
  await photoFiles.moveTemporaryFile(thumbnail.uri, getThumbnailFileName(id));
  return buildPhoto({ id, locationId, ...dimensions });
}

async function storeSetup(
  { keyValueStore, photoFiles }: BrowserServices,
  {
    categories = [],
    locations = [],
    coverNameByLocationId = {},
    coverByteSize,
    settings,
  }: DeviceSetup,
): Promise<void> {
  const photos = await Promise.all(
    Object.entries(coverNameByLocationId).map(([locationId, coverName]) =>
      storeCover(photoFiles, locationId, coverName),
    ),
  );
  const photoIdByLocationId = new Map(photos.map(({ id, locationId }) => [locationId, id]));
  openCatalog(keyValueStore).commit({
    categories,
    photos: photos.map((photo) => ({ ...photo, byteSize: coverByteSize ?? photo.byteSize })),
    locations: locations.map((location) => ({
      ...location,
      coverPhotoId: photoIdByLocationId.get(location.id) ?? location.coverPhotoId,
    })),
  });
  if (settings) {
    openSettings(keyValueStore).updateValues(settings);
  }
}

function buildSeedSetup(seedName: string): DeviceSetup {
  if (seedName === 'demo') {
    return { ...buildDemoCatalog(Date.now()), settings: { mapCamera: DEMO_CAMERA } };
  }
  if (!/^\d{1,6}$/.test(seedName)) {
    throw new Error(`seed must be "demo" or a count below 1000000, got "${seedName}"`);
  }
  return generateCatalog(Number(seedName));
}

/** Stores each seed once per device, so that a reload keeps the edits made since. */
export async function seedDevice(
  services: BrowserServices,
  { deviceName, seedName }: LaunchOptions,
  setup: DeviceSetup | undefined,
): Promise<void> {
  async function storeOnce(name: string, buildSetup: () => DeviceSetup): Promise<void> {
    const markerKey = getStorageName(deviceName, `seeds/${name}`);
    if (localStorage.getItem(markerKey) === null) {
      await storeSetup(services, buildSetup());
      await waitForSnapshot(getStorageName(deviceName, 'values'));
      localStorage.setItem(markerKey, 'stored');
    }
  }

  if (seedName) {
    await storeOnce(seedName, () => buildSeedSetup(seedName));
  }
  if (setup) {
    await storeOnce('setup', () => setup);
    Object.assign(services.permissions.statuses, setup.permissions);
  }
}
