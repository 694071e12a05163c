import { createMemoryKeyValueStore } from '@pinfold/test/fakes';
import { deviceStoreVersion1 } from '@pinfold/test/fixtures';
import { openCatalog } from '../catalog';
import { openSettings } from '../settings';
import { NewerFormatError } from './formatVersion';

function createVersion1Storage() {
  return createMemoryKeyValueStore(
    Object.entries(deviceStoreVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

function getVersion1Records(keyPrefix) {
  const entries = Object.entries(deviceStoreVersion1).filter(([key]) => key.startsWith(keyPrefix));
  return new Map(entries.map(([, record]) => [record.id, record]));
}

it('stamps a new store with version 1', () => {
  const storage = createMemoryKeyValueStore();

  openCatalog(storage);

  expect(storage.getString('formatVersion')).toBe('1');
});

it('refuses a store of a later version', () => {
  const storage = createMemoryKeyValueStore([['formatVersion', '2']]);

  expect(() => openCatalog(storage)).toThrow(NewerFormatError);
});

it('opens the catalog of a version 1 store whole', () => {
  expect(openCatalog(createVersion1Storage()).store.getState()).toMatchObject({
    locations: getVersion1Records('location/'),
    categories: getVersion1Records('category/'),
    photos: getVersion1Records('photo/'),
    checkpoint: deviceStoreVersion1.checkpoint,
    unreadableKeys: [],
  });
});

it('opens the settings of a version 1 store whole', () => {
  expect(openSettings(createVersion1Storage()).store.getState()).toMatchObject(
    deviceStoreVersion1.settings,
  );
});
