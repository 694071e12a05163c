import {
  flushPromises,
  holdResponses,
  openTwoDevices,
  restartDevice,
  startSync,
  syncInOrder,
} from '@pinfold/test/sync';
import { updateLocation } from '../../catalog';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

const isPhotoRequest = ({ path }) => path.startsWith('/photos/');

async function addLocationWithCover() {
  const devices = await openTwoDevices();
  const cover = await devices.phone.createCover(1);
  return { ...devices, cover, id: devices.phone.addLocation({ cover }).id };
}

it('downloads every cover on an unmetered connection', async () => {
  const { phone, tablet, id } = await addLocationWithCover();

  await syncInOrder(phone, tablet);

  expect(tablet.readCoverMarker(id)).toBe(1);
});

it('downloads only a requested cover on a metered connection', async () => {
  const { phone, tablet, cover, id } = await addLocationWithCover();
  const other = phone.addLocation({ cover: await phone.createCover(2) });
  tablet.services.network.setState({ isMetered: true });
  await syncInOrder(phone, tablet);

  tablet.sync.requestCover(cover.id);
  await flushPromises();

  expect([id, other.id].map(tablet.readCoverMarker)).toEqual([1, undefined]);
});

it('downloads a cover that is uploaded after its location was pulled', async () => {
  const { phone, tablet, id } = await addLocationWithCover();
  phone.api.intercept = (request, forward) => (isPhotoRequest(request) ? null : forward());
  await syncInOrder(phone, tablet);
  phone.api.intercept = (_request, forward) => forward();
  await syncInOrder(phone);

  tablet.services.lifecycle.emitForeground();
  await flushPromises();

  expect(tablet.readCoverMarker(id)).toBe(1);
});

it('downloads a cover that a conflict restores, although it was once not found', async () => {
  const { phone, tablet, id } = await addLocationWithCover();
  phone.api.intercept = (request, forward) => (isPhotoRequest(request) ? null : forward());
  await syncInOrder(phone, tablet);
  phone.api.intercept = (_request, forward) => forward();
  await syncInOrder(phone, tablet);

  updateLocation(tablet.catalog, id, { cover: null });
  tablet.api.hasConcurrentWriter = true;
  await syncInOrder(tablet);

  expect(tablet.readCoverMarker(id)).toBe(1);
});

it('syncs records while an upload is in flight', async () => {
  const { phone } = await addLocationWithCover();
  holdResponses(phone.api, isPhotoRequest);
  await startSync(phone);
  const { id } = phone.addLocation();

  await startSync(phone);

  expect(phone.getLocation(id).syncState).toBe('synced');
});

it('deletes the files of a cover that another device removed', async () => {
  const { phone, tablet, id } = await addLocationWithCover();
  await syncInOrder(phone, tablet);

  updateLocation(phone.catalog, id, { cover: null });
  await syncInOrder(phone, tablet);

  expect(await tablet.services.photoFiles.listFileNames()).toEqual([]);
});

it('discards a download whose cover was removed in flight', async () => {
  const { phone, tablet, id } = await addLocationWithCover();
  await syncInOrder(phone);
  const releaseResponses = holdResponses(tablet.api, isPhotoRequest);
  await startSync(tablet);

  updateLocation(tablet.catalog, id, { cover: null });
  await releaseResponses();

  expect(await tablet.services.photoFiles.listFileNames()).toEqual([]);
});

it('does not restore a photo record that was removed during its upload', async () => {
  const { phone, id } = await addLocationWithCover();
  const releaseResponses = holdResponses(phone.api, isPhotoRequest);
  await startSync(phone);

  updateLocation(phone.catalog, id, { cover: null });
  await releaseResponses();

  expect(phone.getState().photos.size).toBe(0);
});

it('downloads a cover again after a backup restored the catalog without files', async () => {
  const { phone, id } = await addLocationWithCover();
  await syncInOrder(phone);
  phone.services.photoFiles.bytesByUri.clear();

  const restoredPhone = await restartDevice(phone);

  expect(restoredPhone.readCoverMarker(id)).toBe(1);
});

it('reports a pending cover whose file is missing, and uploads the others', async () => {
  const { phone, serverAccount, id } = await addLocationWithCover();
  phone.services.photoFiles.bytesByUri.clear();
  const { coverPhotoId } = phone.addLocation({ cover: await phone.createCover(2) });

  await syncInOrder(phone);

  expect(phone.getRejections()).toMatchObject([{ recordType: 'photo', id }]);
  expect([...serverAccount.photoBytes.keys()]).toEqual([coverPhotoId]);
});

it('downloads a cover by itself once the disk has room again', async () => {
  const { phone, tablet, id } = await addLocationWithCover();
  jest.spyOn(tablet.services.photoFiles, 'writeBytes').mockRejectedValueOnce(new Error('no space'));
  await syncInOrder(phone, tablet);
  expect(tablet.getStatus()).toEqual({ kind: 'failed', failure: 'storage' });

  await jest.advanceTimersByTimeAsync(2000);

  expect(tablet.readCoverMarker(id)).toBe(1);
});
