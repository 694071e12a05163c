import { getCoverFileName, type CategoryFormValues } from '@pinfold/domain';
import { openFeatures } from '@pinfold/features/app';
import {
  createCategory,
  createLocation,
  selectCategories,
  selectLocations,
  type CatalogOptions,
  type LocationInput,
} from '@pinfold/features/catalog';
import { getSyncStatus, listRejections } from '@pinfold/features/sync';
import { setImmediate } from 'node:timers/promises';
import { buildLocationInput } from '../builders';
import {
  createFakeApi,
  createFakeServer,
  TEST_EMAIL,
  type FakeApi,
  type FakeRequest,
  type FakeServer,
} from '../fake-api';
import { createFakeServices, type FakeServices } from '../fakes';

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;

interface DeviceOptions extends CatalogOptions {
  server?: FakeServer;
  services?: FakeServices;
  api?: FakeApi;
}

/** Lets every promise settle that waits for no timer and no held response. */
export async function flushPromises() {
  await setImmediate();
}

/** The app without its screens. Its socket is off, so that the test decides when it syncs. */
export async function openDevice({
  server = createFakeServer(),
  services = createFakeServices(),
  api = Object.assign(createFakeApi({ server, network: services.network }), {
    hasLiveUpdates: false,
  }),
  ...catalogOptions
}: DeviceOptions = {}) {
  const features = await openFeatures(services, api.client, catalogOptions);
  const { account, catalog, coverFiles, sync } = features;
  const { photoFiles } = services;
  const getState = catalog.store.getState;
  await account.loadSession();

  return {
    ...features,
    options: { server, services, api, ...catalogOptions },
    server,
    services,
    api,
    getState,
    getLocation: (id: string) => getState().locations.get(id),
    getLocations: () => selectLocations(getState()),
    getLocationNames: () =>
      selectLocations(getState())
        .map(({ name }) => name)
        .sort(),
    getCategories: () => selectCategories(getState()),
    getCategoryNames: () =>
      selectCategories(getState())
        .map(({ name }) => name)
        .sort(),
    getStatus: () =>
      getSyncStatus(getState(), sync.activity.getState(), services.network.getState().isOnline),
    getRejections: () => listRejections(getState(), sync.activity.getState()),
    getAccountStatus: () => account.store.getState().status,
    addLocation: (input: Partial<LocationInput> = {}) =>
      createLocation(catalog, buildLocationInput(input), 'longPress'),
    addCategory: (name: string, style: Partial<CategoryFormValues> = {}) =>
      createCategory(catalog, { name, iconKey: 'pin', colorHex: '#2E9447', ...style }),
    /** A cover whose third byte is `marker`. */
    createCover: (marker = 0) =>
      coverFiles.createCover(photoFiles.createTemporaryImage(Uint8Array.of(0xff, 0xd8, marker))),
    readCoverMarker: (locationId: string) => {
      const photo = getState().photos.get(getState().locations.get(locationId)?.coverPhotoId ?? '');
      const uri = photo?.localUri && photoFiles.getUri(getCoverFileName(photo.id));
      return uri ? photoFiles.bytesByUri.get(uri)?.[2] : undefined;
    },
    signIn: async (email = TEST_EMAIL, localRecords?: 'keep' | 'remove') => {
      account.signIn(server.createSession(email), localRecords);
      await flushPromises();
    },
  };
}

export async function openSignedInDevice(options?: DeviceOptions) {
  const device = await openDevice(options);
  await device.signIn();
  return device;
}

export async function openTwoDevices() {
  const phone = await openSignedInDevice();
  const tablet = await openSignedInDevice({ server: phone.server });
  return { phone, tablet, serverAccount: phone.server.getAccount() };
}

export async function restartDevice(device: TestDevice) {
  device.close();
  const restartedDevice = await openDevice(device.options);
  await flushPromises();
  return restartedDevice;
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.sync.syncNow();
  }
}

/** The server handles the matching requests, and their responses wait for the returned function. */
export function holdResponses(api: FakeApi, isHeld: (request: FakeRequest) => boolean) {
  const resolvers: (() => void)[] = [];
  api.intercept = (request, forward) => {
    const response = forward();
    return isHeld(request)
      ? new Promise((resolve) => resolvers.push(() => resolve(response)))
      : response;
  };
  return async function releaseResponses() {
    api.intercept = (_request, forward) => forward();
    resolvers.forEach((resolve) => resolve());
    await flushPromises();
  };
}

/** Starts a sync, and returns once it has finished or is blocked. */
export async function startSync(device: TestDevice) {
  void device.sync.syncNow();
  await flushPromises();
}
