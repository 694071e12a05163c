import { buildLocation } from '@pinfold/test/builders';
import {
  buildOtherLocationWrite,
  holdResponses,
  openDevice,
  openSignedInDevice,
  openTwoDevices,
  restartDevice,
  startSync,
  syncInOrder,
} from '@pinfold/test/sync';
import { deleteLocations, endUndoOffer, undoLastChange, updateLocation } from '../../catalog';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

it('keeps one location with its id when two devices sync in turn with no edits', async () => {
  const { phone, tablet } = await openTwoDevices();
  const { id } = phone.addLocation();

  await syncInOrder(phone, tablet, phone, tablet);

  expect(phone.getLocations()).toMatchObject([{ id, syncState: 'synced' }]);
  expect(tablet.getLocations()).toEqual(phone.getLocations());
});

it('leaves text with a colon or an emoji unchanged after a sync and a restart', async () => {
  const { phone, tablet } = await openTwoDevices();
  phone.addLocation({ infoText: 'Best slice 🍕', categoryId: phone.addCategory('Trip: Kyoto').id });

  await syncInOrder(phone, tablet);
  const restartedTablet = await restartDevice(tablet);

  expect(restartedTablet.getCategoryNames()).toEqual(['Trip: Kyoto']);
  expect(restartedTablet.getLocations()).toMatchObject([{ infoText: 'Best slice 🍕' }]);
});

it('keeps two locations with the same name in one category', async () => {
  const { phone, tablet } = await openTwoDevices();
  const categoryId = phone.addCategory('Car').id;
  phone.addLocation({ name: 'Parking', categoryId });
  phone.addLocation({ name: 'Parking', categoryId });

  await syncInOrder(phone, tablet);

  expect(tablet.getLocationNames()).toEqual(['Parking', 'Parking']);
});

it('completes an interrupted first download of 1,200 locations', async () => {
  const device = await openDevice();
  for (const location of Array.from({ length: 1200 }, () => buildLocation())) {
    device.server.getAccount().putLocation(location.id, buildOtherLocationWrite(location));
  }
  device.api.intercept = ({ query }, forward) => (query.since === 0 ? forward() : null);
  await device.signIn();
  expect(device.getLocations()).toHaveLength(1000);

  device.api.intercept = (_request, forward) => forward();

  expect((await restartDevice(device)).getLocations()).toHaveLength(1200);
});

it('changes the location map once a batch during a first upload', async () => {
  const device = await openSignedInDevice();
  device.catalog.commit({
    locations: Array.from({ length: 600 }, () => buildLocation({ syncState: 'pending' })),
  });
  const locationMaps = new Set();
  device.catalog.store.subscribe(({ locations }) => locationMaps.add(locations));

  await syncInOrder(device, device);

  expect(locationMaps.size).toBe(3);
});

it('purges a deleted location from every device', async () => {
  const { phone, tablet } = await openTwoDevices();
  const { id } = phone.addLocation();
  await syncInOrder(phone, tablet);

  deleteLocations(phone.catalog, [id]);
  endUndoOffer(phone.catalog);
  await syncInOrder(phone, tablet);

  expect([phone.getLocation(id), tablet.getLocation(id)]).toEqual([undefined, undefined]);
});

it('pushes an edit that was made while its record was in flight', async () => {
  const { phone, serverAccount } = await openTwoDevices();
  const { id } = phone.addLocation({ name: 'First' });
  const releaseResponses = holdResponses(phone.api, ({ method }) => method === 'PUT');
  await startSync(phone);

  updateLocation(phone.catalog, id, { name: 'Second' });
  await releaseResponses();

  expect([...serverAccount.locations.values()]).toMatchObject([{ name: 'Second' }]);
});

describe('while Undo is offered', () => {
  it('sends no request', async () => {
    const device = await openSignedInDevice();
    deleteLocations(device.catalog, [device.addLocation().id]);
    device.api.requests.length = 0;

    await startSync(device);

    expect(device.api.requests).toEqual([]);
  });

  it('applies a response only after Undo', async () => {
    const device = await openSignedInDevice();
    const { id } = device.addLocation();
    const releaseResponses = holdResponses(device.api, ({ method }) => method === 'PUT');
    await startSync(device);
    deleteLocations(device.catalog, [id]);

    await releaseResponses();
    undoLastChange(device.catalog);
    await syncInOrder(device);

    expect(device.getLocation(id)).toMatchObject({ deletedAt: null, syncState: 'synced' });
  });
});

describe('a location that the server rejects', () => {
  async function syncInvalidLocation() {
    const device = await openSignedInDevice();
    const invalid = device.addLocation({ name: 'Invalid', latitude: 91 });
    const valid = device.addLocation();
    await syncInOrder(device);
    return { device, invalid, valid };
  }

  it('does not block the others', async () => {
    const { device, valid } = await syncInvalidLocation();

    expect(device.getLocation(valid.id).syncState).toBe('synced');
  });

  it('is not sent again by an automatic sync', async () => {
    const { device } = await syncInvalidLocation();
    device.api.requests.length = 0;

    await jest.advanceTimersByTimeAsync(1000);

    expect(device.api.requests).toMatchObject([{ path: '/sync' }]);
  });

  it('syncs once it is corrected', async () => {
    const { device, invalid } = await syncInvalidLocation();

    updateLocation(device.catalog, invalid.id, { latitude: 45 });
    await jest.advanceTimersByTimeAsync(1000);

    expect([device.getRejections(), device.getStatus().kind]).toEqual([[], 'upToDate']);
  });
});
