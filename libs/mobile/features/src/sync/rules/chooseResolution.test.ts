import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { buildRemoteCategory, buildRemoteLocation, buildTombstone } from '@pinfold/test/sync';
import { chooseResolution } from './chooseResolution';

const DEVICE_ID = 'this-device';
const EARLIER = '2025-06-01T11:00:00.000Z';
const EDITED_AT = '2025-06-01T12:00:00.000Z';
const LATER = '2025-06-01T13:00:00.000Z';

const EDITED = { name: 'Local', syncState: 'pending', baseRevision: 1, updatedAt: EDITED_AT };
const DELETED = { ...EDITED, deletedAt: EDITED_AT };

function resolveLocation(localFields, remote) {
  return chooseResolution(
    { recordType: 'location', local: buildLocation(localFields), remote },
    DEVICE_ID,
  );
}

function resolveCategory(localFields, remote) {
  return chooseResolution(
    { recordType: 'category', local: buildCategory(localFields), remote },
    DEVICE_ID,
  );
}

it('ignores a remote whose revision is not above baseRevision', () => {
  expect(resolveLocation(EDITED, buildRemoteLocation({ revision: 1 }))).toBe('ignoreRemote');
});

it('takes a newer revision of a synced record, whatever its updatedAt', () => {
  const remote = buildRemoteLocation({ updatedAt: EARLIER });

  expect(resolveLocation({ ...EDITED, syncState: 'synced' }, remote)).toBe('takeRemote');
});

it('takes this device’s own write when the local record is not newer', () => {
  const remote = buildRemoteLocation({ deviceId: DEVICE_ID, updatedAt: EDITED_AT });

  expect(resolveLocation(EDITED, remote)).toBe('takeRemote');
});

it('rebases a local record that is newer than this device’s own write', () => {
  const remote = buildRemoteLocation({ deviceId: DEVICE_ID, updatedAt: EARLIER });

  expect(resolveLocation(EDITED, remote)).toBe('rebaseLocal');
});

it('takes a remote location with the same content', () => {
  expect(resolveLocation(EDITED, buildRemoteLocation({ name: 'Local' }))).toBe('takeRemote');
});

it('takes a remote category with the same content', () => {
  expect(resolveCategory(EDITED, buildRemoteCategory({ name: 'Local' }))).toBe('takeRemote');
});

it('takes the tombstone when both sides deleted', () => {
  expect(resolveCategory(DELETED, buildTombstone())).toBe('takeRemote');
});

it('takes a remote that was built on the local edit', () => {
  const remote = buildRemoteLocation({ updatedAtByDevice: { [DEVICE_ID]: EDITED_AT } });

  expect(resolveLocation(EDITED, remote)).toBe('takeRemote');
});

it('saves a conflict copy when the remote was built on an earlier local edit only', () => {
  const remote = buildRemoteLocation({ updatedAtByDevice: { [DEVICE_ID]: EARLIER } });

  expect(resolveLocation(EDITED, remote)).toBe('saveConflictCopy');
});

it.each([EARLIER, LATER])('saves a conflict copy of a location also edited at %s', (updatedAt) => {
  expect(resolveLocation(EDITED, buildRemoteLocation({ updatedAt }))).toBe('saveConflictCopy');
});

it('saves a conflict copy of a location edited here and deleted there', () => {
  expect(resolveLocation(EDITED, buildTombstone())).toBe('saveConflictCopy');
});

it('restores a location deleted here and edited there', () => {
  expect(resolveLocation(DELETED, buildRemoteLocation())).toBe('takeRemote');
});

it('repeats the deletion of a category deleted here and edited there', () => {
  expect(resolveCategory(DELETED, buildRemoteCategory())).toBe('repeatDeletion');
});

it('merges a category edited on both sides', () => {
  expect(resolveCategory(EDITED, buildRemoteCategory())).toBe('mergeFields');
});

it('takes the deletion of a category edited here and deleted there', () => {
  expect(resolveCategory(EDITED, buildTombstone())).toBe('takeRemote');
});
