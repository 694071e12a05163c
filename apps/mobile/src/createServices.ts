import type { AppServices } from '@pinfold/services';
import { clipboard } from './adapters/clipboard';
import { haptics } from './adapters/haptics';
import { ImageDropTarget } from './adapters/images/ImageDropTarget';
import { imagePicker } from './adapters/images/imagePicker';
import { imageResizer } from './adapters/images/imageResizer';
import { lifecycle } from './adapters/lifecycle';
import { links } from './adapters/links';
import { mailComposer } from './adapters/mailComposer';
import { MapMarker } from './adapters/map/MapMarker';
import { MapView } from './adapters/map/MapView';
import { createNetworkMonitor } from './adapters/network';
import { permissions } from './adapters/permissions';
import { positionProvider } from './adapters/positionProvider';
import { openKeyValueStore } from './adapters/storage/keyValueStore';
import { photoFiles } from './adapters/storage/photoFiles';
import { createSecureStoreOpener } from './adapters/storage/secureStore';
import { bundleSettings } from './bundleSettings';

export function createServices(): AppServices {
  return {
    config: { linkOrigin: bundleSettings.linkOrigin, appVersion: bundleSettings.appVersion },
    MapView,
    MapMarker,
    ImageDropTarget,
    keyValueStore: openKeyValueStore({ id: 'pinfold' }),
    openSecureStore: createSecureStoreOpener(),
    photoFiles,
    imagePicker,
    imageResizer,
    positionProvider,
    permissions,
    mailComposer,
    clipboard,
    links,
    network: createNetworkMonitor(),
    lifecycle,
    haptics,
  };
}
