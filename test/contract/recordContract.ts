import { randomUUID } from 'node:crypto';
import { buildOtherCategoryWrite, buildOtherLocationWrite } from '../sync/remoteRecords';
import { createAccount, type ContractTarget } from './contractTarget';

const ID = randomUUID();
const LATER = '2025-06-02T12:00:00.001Z';
const FIRST_WRITE = buildOtherLocationWrite();
const SECOND_DEVICE_ID = randomUUID();

export function defineRecordContract(target: ContractTarget) {
  const { test, expect } = target;

  /** `nextVersion` holds the sync fields of a second device's write that the server accepts. */
  async function storeLocation(fields = {}) {
    const api = await createAccount(target);
    const stored = await api.putLocation(ID, { ...FIRST_WRITE, ...fields });
    const nextVersion = {
      deviceId: SECOND_DEVICE_ID,
      updatedAt: LATER,
      baseRevision: stored.revision,
    };
    return { api, stored, nextVersion };
  }

  test('gives a new account an empty feed, whatever other accounts hold', async () => {
    await storeLocation();

    const page = await (await createAccount(target)).getSyncPage(0);

    const emptyLists = { categories: [], locations: [], photos: [], deletions: [] };
    expect(page).toEqual({ ...emptyLists, cursor: 0, hasMore: false });
  });

  test('returns a stored location unchanged, with its sync fields', async () => {
    const fields = { name: '🍕'.repeat(120), infoText: 'Best slice 🍕', categoryId: randomUUID() };

    const { stored } = await storeLocation(fields);

    expect({ ...stored, baseRevision: null }).toEqual({
      ...FIRST_WRITE,
      ...fields,
      id: ID,
      deletedAt: null,
      revision: expect.any(Number),
      updatedAtByDevice: { [FIRST_WRITE.deviceId]: FIRST_WRITE.updatedAt },
    });
  });

  test('answers a name of 121 code points with invalid_request', async () => {
    const write = storeLocation({ name: '🍕'.repeat(121) });

    await expect(write).rejects.toMatchObject({ status: 400, code: 'invalid_request' });
  });

  test('lists a record in the feed as the write returned it', async () => {
    const { api, stored } = await storeLocation();

    expect(await api.getSyncPage(0)).toMatchObject({
      locations: [stored],
      cursor: stored.revision,
    });
  });

  test('omits a record whose revision is not above since', async () => {
    const { api, stored } = await storeLocation();

    const page = await api.getSyncPage(stored.revision);

    expect(page).toMatchObject({ locations: [], cursor: stored.revision });
  });

  test('keeps the last accepted updatedAt of each device', async () => {
    const { api, nextVersion } = await storeLocation();

    const { updatedAtByDevice } = await api.putLocation(ID, { ...FIRST_WRITE, ...nextVersion });

    expect(updatedAtByDevice).toEqual({
      [FIRST_WRITE.deviceId]: FIRST_WRITE.updatedAt,
      [SECOND_DEVICE_ID]: LATER,
    });
  });

  for (const [description, fields] of Object.entries({
    'no baseRevision': { baseRevision: undefined },
    'another baseRevision': { baseRevision: 99 },
    'an updatedAt that is not later': { updatedAt: FIRST_WRITE.updatedAt },
  })) {
    test(`answers a PUT or DELETE with ${description} with the current record`, async () => {
      const { api, stored, nextVersion } = await storeLocation();
      const conflict = { code: 'conflict', currentRecord: stored };

      const bodies = [
        await api.putLocation(ID, { ...FIRST_WRITE, ...nextVersion, ...fields }),
        await api.deleteLocation(ID, { ...nextVersion, ...fields }),
      ];

      expect(bodies).toMatchObject([conflict, conflict]);
    });
  }

  test('replaces a deleted location with a tombstone in the feed', async () => {
    const { api, nextVersion } = await storeLocation();

    await api.deleteLocation(ID, nextVersion);

    expect(await api.getSyncPage(0)).toMatchObject({
      locations: [],
      deletions: [{ recordType: 'location', id: ID, deletedAt: LATER, deviceId: SECOND_DEVICE_ID }],
    });
  });

  test('answers a PUT that arrives after its DELETE with the tombstone', async () => {
    const api = await createAccount(target);
    await api.deleteCategory(ID, { deviceId: SECOND_DEVICE_ID, updatedAt: LATER });

    const body = await api.putCategory(ID, buildOtherCategoryWrite());

    expect(body).toMatchObject({ currentRecord: { recordType: 'category', deletedAt: LATER } });
  });

  test('answers a category name that is taken in another form with duplicate_name', async () => {
    const api = await createAccount(target);
    const write = buildOtherCategoryWrite();
    const currentRecord = await api.putCategory(ID, { ...write, name: 'Café' });

    const body = await api.putCategory(randomUUID(), { ...write, name: 'CAFE\u0301' });

    expect(body).toMatchObject({ code: 'duplicate_name', currentRecord });
  });
}
