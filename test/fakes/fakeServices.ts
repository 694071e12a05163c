import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeLifecycle,
  createFakeLinks,
  createFakeMailComposer,
  createFakeNetwork,
  createFakePositionProvider,
} from './fakeDevice';
import { createFakeImagePicker, createFakeImageResizer } from './fakeImages';
import { createFakePermissions } from './fakePermissions';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createMemoryPhotoFiles } from './memoryPhotoFiles';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One in-memory device: every service except the views. Reuse it to simulate a restart. */
export function createFakeServices() {
  const secureStore = createMemoryKeyValueStore();
  const photoFiles = createMemoryPhotoFiles();
  return {
    config: { linkOrigin: 'https://links.pinfold.example', appVersion: '1.0.0' },
    keyValueStore: createMemoryKeyValueStore(),
    secureStore,
    openSecureStore: async () => secureStore,
    photoFiles,
    imagePicker: createFakeImagePicker(),
    imageResizer: createFakeImageResizer(photoFiles),
    positionProvider: createFakePositionProvider(),
    permissions: createFakePermissions(),
    mailComposer: createFakeMailComposer(),
    clipboard: createFakeClipboard(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    haptics: createFakeHaptics(),
  };
}
