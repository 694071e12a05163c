import { storeRecords } from '@pinfold/test/builders';
import { createFakeApi } from '@pinfold/test/fake-api';
import { createFakeServices } from '@pinfold/test/fakes';
import {
  flushPromises,
  openDevice,
  openSignedInDevice,
  openTwoDevices,
  restartDevice,
  syncInOrder,
} from '@pinfold/test/sync';
import { openFeatures } from '../app';
import { StorageWriteError } from '../storage';

jest.useFakeTimers();

it('stays signed in after a restart', async () => {
  const device = await restartDevice(await openSignedInDevice());

  expect(device.getAccountStatus()).toBe('signedIn');
});

it('reads the session and deviceId that format version 1 stored', async () => {
  const services = createFakeServices();
  const session = { token: 'token', accountId: 'account-id', email: 'owner@example.com' };
  storeRecords(services, { checkpoint: { accountId: 'account-id', cursor: 0 } });
  services.network.setState({ isOnline: false });
  services.secureStore.setString('formatVersion', '1');
  services.secureStore.setString('deviceId', 'device-id');
  services.secureStore.setString('session', JSON.stringify(session));

  const { account } = await openDevice({ services });

  expect(account.store.getState()).toEqual({ status: 'signedIn', session, deviceId: 'device-id' });
});

it('keeps the token and deviceId out of the unencrypted store', async () => {
  const { account, services } = await openSignedInDevice();
  const { session, deviceId } = account.store.getState();

  const storedText = [...services.keyValueStore.values].join();

  expect(storedText).not.toMatch(new RegExp(`${session.token}|${deviceId}`));
});

it('keeps deviceId across a sign-out and a restart', async () => {
  const device = await openSignedInDevice();
  const { deviceId } = device.account.store.getState();

  device.account.signOut();
  const restartedDevice = await restartDevice(device);
  await restartedDevice.signIn();

  expect(restartedDevice.account.store.getState().deviceId).toBe(deviceId);
});

it.each(['keyValueStore', 'secureStore'])('stays signed out when %s is full', async (storeName) => {
  const device = await openDevice();
  device.services[storeName].failWritesAfter(0);

  await expect(device.signIn()).rejects.toThrow(StorageWriteError);

  expect(device.getAccountStatus()).toBe('signedOut');
});

it('signs out on a 401 and keeps the pending edit', async () => {
  const device = await openSignedInDevice();
  device.addLocation();
  device.api.forcedStatus = 401;

  await syncInOrder(device);

  expect(device.getAccountStatus()).toBe('signedOut');
  expect(device.getLocations()).toMatchObject([{ syncState: 'pending' }]);
});

it('leaves other devices signed in after a sign-out', async () => {
  const { phone, tablet } = await openTwoDevices();

  phone.account.signOut();
  await syncInOrder(tablet);

  expect(tablet.getAccountStatus()).toBe('signedIn');
});

it('signs a connected device out through its socket after signOutEverywhere', async () => {
  const phone = await openSignedInDevice();
  const tablet = await openDevice({ server: phone.server });
  tablet.api.hasLiveUpdates = true;
  await tablet.signIn();

  await phone.account.signOutEverywhere();

  expect([phone.getAccountStatus(), tablet.getAccountStatus()]).toEqual(['signedOut', 'signedOut']);
});

it.each(['signOutEverywhere', 'deleteAccount'])('stays signed in when %s fails', async (method) => {
  const device = await openSignedInDevice();
  device.api.isOffline = true;

  await expect(device.account[method]()).rejects.toMatchObject({ status: null });

  expect(device.getAccountStatus()).toBe('signedIn');
});

it('keeps the catalog as a local one after deleteAccount', async () => {
  const device = await openSignedInDevice();
  device.addLocation();
  await syncInOrder(device);

  await device.account.deleteAccount();

  expect(device.getLocations()).toMatchObject([{ syncState: 'local', baseRevision: null }]);
});

it('opens the catalog while the secure store is still opening', async () => {
  const services = { ...createFakeServices(), openSecureStore: () => new Promise(() => undefined) };

  const { account } = await openFeatures(services, createFakeApi().client);

  expect(account.store.getState().status).toBe('loading');
});

describe('when the secure store fails to open', () => {
  async function restartWithLockedKeychain() {
    const device = await openSignedInDevice();
    device.addLocation();
    const { openSecureStore } = device.services;
    const keychain = { isLocked: true };
    device.services.openSecureStore = () =>
      keychain.isLocked ? Promise.reject(new Error('the keychain is locked')) : openSecureStore();
    const previousState = device.account.store.getState();
    return { device: await restartDevice(device), keychain, previousState };
  }

  it('opens the catalog', async () => {
    const { device } = await restartWithLockedKeychain();

    expect([device.getAccountStatus(), device.getLocations().length]).toEqual(['unavailable', 1]);
  });

  it('resumes with the same session and deviceId on foreground', async () => {
    const { device, keychain, previousState } = await restartWithLockedKeychain();

    keychain.isLocked = false;
    device.services.lifecycle.emitForeground();
    await flushPromises();

    expect(device.account.store.getState()).toEqual(previousState);
  });
});
