import { countCodePoints } from '@pinfold/domain';
import { openTwoDevices, restartDevice, syncInOrder } from '@pinfold/test/sync';
import { deleteLocations, endUndoOffer, updateLocation } from '../../catalog';

jest.useFakeTimers();

async function shareLocation() {
  const devices = await openTwoDevices();
  const { id } = devices.phone.addLocation({ cover: await devices.phone.createCover(1) });
  await syncInOrder(devices.phone, devices.tablet);
  return { ...devices, id };
}

/** The tablet's rename has reached the server, and the phone has not pulled it. */
async function renameOnTablet() {
  const devices = await shareLocation();
  updateLocation(devices.tablet.catalog, devices.id, { name: 'Tablet' });
  await syncInOrder(devices.tablet);
  return devices;
}

async function syncLosingWriteResponses(device) {
  device.api.intercept = ({ method }, forward) => {
    const response = forward();
    return method === 'GET' ? response : null;
  };
  await syncInOrder(device);
  device.api.intercept = (_request, forward) => forward();
}

function findCopy(device) {
  return device.getLocations().find(({ name }) => name.endsWith(' (conflict copy)'));
}

it('keeps both versions when two devices edited a location', async () => {
  const { phone, tablet, id } = await renameOnTablet();
  updateLocation(phone.catalog, id, { name: 'Phone' });

  await syncInOrder(phone, tablet);

  expect(tablet.getLocationNames()).toEqual(['Phone (conflict copy)', 'Tablet']);
});

it('saves a conflict copy after a 409', async () => {
  const { phone, id } = await shareLocation();
  updateLocation(phone.catalog, id, { name: 'Phone' });
  phone.api.hasConcurrentWriter = true;

  await syncInOrder(phone);

  expect(phone.getLocationNames()).toEqual(['Phone (conflict copy)', 'Renamed elsewhere']);
});

it('shortens the name of a conflict copy to 120 code points', async () => {
  const { phone, id } = await renameOnTablet();
  updateLocation(phone.catalog, id, { name: '🍕'.repeat(120) });

  await syncInOrder(phone);

  expect(countCodePoints(findCopy(phone).name)).toBe(120);
});

it('restores a location that was deleted here and edited there', async () => {
  const { phone, id } = await renameOnTablet();
  deleteLocations(phone.catalog, [id]);
  endUndoOffer(phone.catalog);

  await syncInOrder(phone);

  expect(phone.getLocationNames()).toEqual(['Tablet']);
});

it('saves no copy when another device built on an edit whose response was lost', async () => {
  const { phone, tablet, id } = await shareLocation();
  updateLocation(phone.catalog, id, { name: 'Phone' });
  await syncLosingWriteResponses(phone);
  await syncInOrder(tablet);
  updateLocation(tablet.catalog, id, { name: 'Tablet' });
  await syncInOrder(tablet);

  const restartedPhone = await restartDevice(phone);

  expect(restartedPhone.getLocationNames()).toEqual(['Tablet']);
});

it('gives a conflict copy its own cover on every device', async () => {
  const { phone, tablet, id } = await renameOnTablet();
  updateLocation(phone.catalog, id, { name: 'Phone' });

  await syncInOrder(phone, tablet);

  expect(findCopy(tablet).coverPhotoId).not.toBe(tablet.getLocation(id).coverPhotoId);
  expect(tablet.readCoverMarker(findCopy(tablet).id)).toBe(1);
});

it('downloads the original cover again when a local replacement moves to the copy', async () => {
  const { phone, id } = await shareLocation();
  await syncInOrder(phone);
  updateLocation(phone.catalog, id, { cover: await phone.createCover(2) });
  phone.api.hasConcurrentWriter = true;

  await syncInOrder(phone);

  expect([id, findCopy(phone).id].map(phone.readCoverMarker)).toEqual([1, 2]);
});

it('puts an edit made during the cover’s duplication into the copy', async () => {
  const { phone, id } = await renameOnTablet();
  updateLocation(phone.catalog, id, { name: 'First' });
  const { copyFile } = phone.services.photoFiles;
  phone.services.photoFiles.copyFile = (...fileNames) => {
    updateLocation(phone.catalog, id, { name: 'Second' });
    return copyFile(...fileNames);
  };

  await syncInOrder(phone);

  expect(phone.getLocationNames()).toEqual(['Second (conflict copy)', 'Tablet']);
});

it('keeps the local version pending when the disk has no room for the copy’s cover', async () => {
  const { phone, id } = await renameOnTablet();
  updateLocation(phone.catalog, id, { name: 'Phone' });
  phone.services.photoFiles.copyFile = () => Promise.reject(new Error('no space left'));

  await syncInOrder(phone);

  expect(phone.getLocations()).toMatchObject([{ name: 'Phone', syncState: 'pending' }]);
});

it('saves the copy without a cover when the file is missing', async () => {
  const { phone, id } = await renameOnTablet();
  updateLocation(phone.catalog, id, { name: 'Phone' });
  phone.services.photoFiles.bytesByUri.clear();

  await syncInOrder(phone);

  expect(findCopy(phone)).toMatchObject({ coverPhotoId: null, syncState: 'synced' });
});
