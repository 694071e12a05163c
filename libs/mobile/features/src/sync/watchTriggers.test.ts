import {
  flushPromises,
  openDevice,
  openSignedInDevice,
  openTwoDevices,
  syncInOrder,
} from '@pinfold/test/sync';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

it('sends nothing before a sign-in', async () => {
  const device = await openDevice();

  device.addLocation();
  device.services.lifecycle.emitForeground();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.api.requests).toEqual([]);
});

it('syncs after an edit', async () => {
  const device = await openSignedInDevice();
  const { id } = device.addLocation();

  await jest.advanceTimersByTimeAsync(500);

  expect(device.getLocation(id).syncState).toBe('synced');
});

it('syncs an offline edit on reconnect', async () => {
  const device = await openSignedInDevice();
  device.services.network.setState({ isOnline: false });
  const { id } = device.addLocation();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.getLocation(id).syncState).toBe('pending');

  device.services.network.setState({ isOnline: true });
  await flushPromises();

  expect(device.getLocation(id).syncState).toBe('synced');
});

it('syncs on foreground', async () => {
  const { phone, tablet } = await openTwoDevices();
  phone.addLocation();
  await syncInOrder(phone);

  tablet.services.lifecycle.emitForeground();
  await flushPromises();

  expect(tablet.getLocations()).toHaveLength(1);
});

it('syncs on a change notice', async () => {
  const phone = await openSignedInDevice();
  const tablet = await openDevice({ server: phone.server });
  tablet.api.hasLiveUpdates = true;
  await tablet.signIn();

  phone.addLocation();
  await syncInOrder(phone);
  await flushPromises();

  expect(tablet.getLocations()).toHaveLength(1);
});

it('sends nothing while idle', async () => {
  const device = await openDevice();
  device.api.hasLiveUpdates = true;
  device.addLocation({ cover: await device.createCover() });
  await device.signIn();
  device.api.requests.length = 0;

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(device.api.requests).toEqual([]);
});
