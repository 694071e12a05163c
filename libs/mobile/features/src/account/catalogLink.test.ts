import { TEST_EMAIL } from '@pinfold/test/fake-api';
import {
  buildOtherCategoryWrite,
  holdResponses,
  openDevice,
  openSignedInDevice,
  openTwoDevices,
  startSync,
  syncInOrder,
} from '@pinfold/test/sync';
import { updateCategories } from '../catalog';
import { isLinkedToOtherAccount } from './catalogLink';

const OTHER_EMAIL = 'other@example.com';

jest.useFakeTimers();

async function syncAndSignOut() {
  const device = await openDevice();
  const categoryId = device.addCategory('Cafés').id;
  device.addLocation({ categoryId, cover: await device.createCover() });
  await device.signIn();
  device.account.signOut();
  return device;
}

function countServerRecords({ server }, email) {
  const { locations, categories, photoBytes } = server.getAccount(email);
  return { locations: locations.size, categories: categories.size, photos: photoBytes.size };
}

it('uploads what was saved locally at the first sign-in', async () => {
  const device = await syncAndSignOut();

  expect(countServerRecords(device, TEST_EMAIL)).toEqual({
    locations: 1,
    categories: 1,
    photos: 1,
  });
});

it('pushes only the edits made while signed out when the same account signs in again', async () => {
  const device = await syncAndSignOut();
  const { id } = device.addLocation();
  device.api.requests.length = 0;

  await device.signIn();

  expect(device.api.requests).toMatchObject([{ path: '/sync' }, { path: `/locations/${id}` }]);
});

it.each([
  [TEST_EMAIL, false],
  [OTHER_EMAIL, true],
])('reports for %s that isLinkedToOtherAccount is %s', async (email, expected) => {
  const { catalog, server } = await syncAndSignOut();

  expect(isLinkedToOtherAccount(catalog, server.getAccount(email).accountId)).toBe(expected);
});

it('does not treat an empty catalog as linked to another account', async () => {
  const { catalog } = await openSignedInDevice();

  expect(isLinkedToOtherAccount(catalog, 'other-account-id')).toBe(false);
});

it('adds every kept record to a different account', async () => {
  const device = await syncAndSignOut();

  await device.signIn(OTHER_EMAIL, 'keep');

  expect(countServerRecords(device, OTHER_EMAIL)).toEqual({
    locations: 1,
    categories: 1,
    photos: 1,
  });
});

it('keeps a category rename that is later than the version in a restored account', async () => {
  const device = await openSignedInDevice();
  const category = device.addCategory('Old');
  device.server.getAccount(OTHER_EMAIL).putCategory(category.id, buildOtherCategoryWrite(category));
  updateCategories(device.catalog, [category.id], { name: 'New' });
  await syncInOrder(device);
  device.account.signOut();

  await device.signIn(OTHER_EMAIL, 'keep');

  expect(device.getCategories()).toMatchObject([{ name: 'New', syncState: 'synced' }]);
});

it('removes records and files from the device on request', async () => {
  const device = await syncAndSignOut();

  await device.signIn(OTHER_EMAIL, 'remove');

  const fileNames = await device.services.photoFiles.listFileNames();
  expect([device.getLocations(), device.getCategories(), fileNames]).toEqual([[], [], []]);
});

it('leaves removed records in the previous account', async () => {
  const device = await syncAndSignOut();
  await device.signIn(OTHER_EMAIL, 'remove');
  device.account.signOut();

  await device.signIn();

  expect(device.getLocations()).toHaveLength(1);
});

it('ignores a page that arrives after an account switch', async () => {
  const { phone, tablet } = await openTwoDevices();
  phone.addLocation();
  await syncInOrder(phone);
  const releaseResponses = holdResponses(tablet.api, () => true);
  await startSync(tablet);
  tablet.account.signOut();
  await tablet.signIn(OTHER_EMAIL);

  await releaseResponses();

  expect(tablet.getLocations()).toEqual([]);
});

it('ignores a 401 that arrives after an account switch', async () => {
  const device = await openSignedInDevice();
  device.server.revokeToken(device.server.getAccount());
  const releaseResponses = holdResponses(device.api, () => true);
  await startSync(device);
  device.account.signOut();
  await device.signIn(OTHER_EMAIL);

  await releaseResponses();

  expect(device.getAccountStatus()).toBe('signedIn');
});

it('saves no conflict copy of a write whose response arrives after a sign-out', async () => {
  const device = await openSignedInDevice();
  device.addLocation();
  const releaseResponses = holdResponses(device.api, ({ method }) => method === 'PUT');
  await startSync(device);
  device.account.signOut();
  await releaseResponses();

  await device.signIn();

  expect(device.getLocations()).toMatchObject([{ syncState: 'synced' }]);
});
