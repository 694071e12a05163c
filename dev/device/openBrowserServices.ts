import type { AppServices } from '@pinfold/services';
import {
  createFakeHaptics,
  createFakeLifecycle,
  createFakeLinks,
  createFakePermissions,
  createFakePositionProvider,
  type FakeServices,
} from '@pinfold/test/fakes';
import { version as appVersion } from '../../apps/mobile/package.json';
import { MapMarker } from '../map/MapMarker';
import { MapView } from '../map/MapView';
import { getStorageName } from './deviceStorage';
import { ImageDropTarget } from './ImageDropTarget';
import { imagePicker, imageResizer } from './images';
import { openKeyValueStore } from './keyValueStore';
import type { LaunchOptions } from './launchOptions';
import { installNetwork } from './network';
import { openPhotoFiles } from './photoFiles';
import { overlayStore } from './overlayStore';

type SharedFakes = Pick<
  FakeServices,
  | 'haptics'
  | 'keyValueStore'
  | 'lifecycle'
  | 'links'
  | 'network'
  | 'permissions'
  | 'positionProvider'
>;

export type BrowserServices = AppServices & SharedFakes;

export async function openBrowserServices({
  deviceName,
  importUrl,
}: LaunchOptions): Promise<BrowserServices> {
  const [keyValueStore, secureStore, photoFiles] = await Promise.all([
    openKeyValueStore(getStorageName(deviceName, 'values')),
    openKeyValueStore(getStorageName(deviceName, 'secrets')),
    openPhotoFiles(getStorageName(deviceName, 'photos')),
  ]);
  const links = createFakeLinks(importUrl);
  const lifecycle = createFakeLifecycle();
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      lifecycle.emitForeground();
    }
  });

  return {
    config: { linkOrigin: location.origin, appVersion },
    MapView,
    MapMarker,
    ImageDropTarget,
    keyValueStore,
    openSecureStore: async () => secureStore,
    photoFiles,
    imagePicker,
    imageResizer,
    positionProvider: createFakePositionProvider(),
    permissions: createFakePermissions(),
    mailComposer: { composeMail: async (mailDraft) => overlayStore.setState({ mailDraft }) },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => void navigator.clipboard.writeText(text),
    },
    links: {
      ...links,
      openUrl: (openedUrl) => {
        overlayStore.setState({ openedUrl });
        return links.openUrl(openedUrl);
      },
    },
    network: installNetwork(),
    lifecycle,
    haptics: createFakeHaptics(),
  };
}
