import {
  openCatalog,
  selectCategories,
  selectLocations,
  type CatalogChange,
} from '@pinfold/features/catalog';
import { openSettings, type SettingsValues } from '@pinfold/features/settings';
import { App } from '@pinfold/screens';
import { renderAsync, userEvent } from '@testing-library/react-native';
import { storeRecords } from '../builders';
import { createFakeApi, type FakeApi } from '../fake-api';
import { createFakeServices, createMemoryKeyValueStore, type FakeServices } from '../fakes';
import { openDevice } from '../sync';
import { FakeImageDropTarget, FakeMapMarker, FakeMapView } from './fakeViews';

export interface RenderAppOptions extends CatalogChange {
  services?: FakeServices;
  api?: FakeApi;
  /** Signs in to this address and syncs before the app starts. */
  signedInAs?: string;
  settings?: Partial<SettingsValues>;
}

const FAKE_VIEWS = {
  MapView: FakeMapView,
  MapMarker: FakeMapMarker,
  ImageDropTarget: FakeImageDropTarget,
};

/** What a restart would find in the device's storage. */
function readStorage({ keyValueStore }: FakeServices) {
  const storage = createMemoryKeyValueStore(keyValueStore.values);
  const state = openCatalog(storage).store.getState();
  return {
    locations: selectLocations(state),
    categories: selectCategories(state),
    photos: [...state.photos.values()],
    settings: openSettings(storage).store.getState(),
  };
}

/** Starts the whole app on an in-memory device that holds the given records and settings. */
export async function renderApp({
  services = createFakeServices(),
  api = createFakeApi({ network: services.network }),
  settings,
  signedInAs,
  ...records
}: RenderAppOptions = {}) {
  if (Object.keys(records).length > 0) {
    storeRecords(services, records);
  }
  if (settings) {
    openSettings(services.keyValueStore).updateValues(settings);
  }
  if (signedInAs) {
    const device = await openDevice({ server: api.server, services, api });
    await device.signIn(signedInAs);
    device.close();
  }

  await renderAsync(<App services={{ ...services, ...FAKE_VIEWS }} apiClient={api.client} />);

  return { services, api, user: userEvent.setup(), readStorage: () => readStorage(services) };
}
