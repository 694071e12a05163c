import { openSignedInDevice, openTwoDevices, startSync, syncInOrder } from '@pinfold/test/sync';

jest.useFakeTimers();
jest.spyOn(Math, 'random').mockReturnValue(0);
afterEach(jest.clearAllTimers);

async function startFaultySync(switches) {
  const device = await openSignedInDevice();
  Object.assign(device.api, switches, { requests: [] });
  await startSync(device);
  return device;
}

it.each([
  [{ forcedStatus: 500 }, 'server'],
  [{ forcedStatus: 503 }, 'server'],
  [{ isOffline: true }, 'network'],
  [{ isLosingResponses: true }, 'network'],
])('reports %j as a %s failure', async (switches, failure) => {
  const device = await startFaultySync(switches);

  expect(device.getStatus()).toEqual({ kind: 'failed', failure });
});

it('gives up on a request after 15 seconds', async () => {
  const device = await startFaultySync({ delayMs: 60_000 });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(device.getStatus()).toEqual({ kind: 'failed', failure: 'network' });
});

it('doubles the delay between retries', async () => {
  const device = await startFaultySync({ forcedStatus: 503 });

  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);

  expect(device.api.requests).toHaveLength(4);
});

it('waits for Retry-After following a 429', async () => {
  const device = await startFaultySync({ forcedStatus: 429 });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.api.requests).toHaveLength(2);
});

it('recovers by itself after an outage', async () => {
  const device = await startFaultySync({ forcedStatus: 503 });

  device.api.forcedStatus = null;
  await jest.advanceTimersByTimeAsync(2000);

  expect(device.getStatus()).toEqual({ kind: 'upToDate' });
});

it('stops retrying after a sign-out', async () => {
  const device = await startFaultySync({ forcedStatus: 503 });

  device.account.signOut();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(device.api.requests).toHaveLength(1);
});

it('runs one record sync at a time', async () => {
  const device = await startFaultySync({ delayMs: 1000 });

  await startSync(device);

  expect(device.api.requests).toHaveLength(1);
});

it('keeps the cursor when a page is not JSON', async () => {
  const device = await startFaultySync({ intercept: () => ({ status: 200, body: '<html>' }) });

  expect([device.getStatus().kind, device.getState().checkpoint.cursor]).toEqual(['failed', 0]);
});

it('pulls a page again that a full disk could not store', async () => {
  const { phone, tablet } = await openTwoDevices();
  phone.addLocation();
  tablet.services.keyValueStore.failWritesAfter(0);
  await syncInOrder(phone, tablet);
  expect(tablet.getStatus()).toEqual({ kind: 'failed', failure: 'storage' });

  tablet.services.keyValueStore.failWritesAfter(Infinity);
  await syncInOrder(tablet);

  expect(tablet.getLocations()).toHaveLength(1);
});
