import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buildOtherLocationWrite } from '../sync/remoteRecords';
import { createAccount, type ContractTarget } from './contractTarget';

const JPEG_BYTES = new Uint8Array(readFileSync(`${__dirname}/pixel.jpg`));
const LOCATION_ID = randomUUID();
const PHOTO_ID = randomUUID();

export function definePhotoContract(target: ContractTarget) {
  const { test, expect } = target;

  async function storeCover(bytes = JPEG_BYTES) {
    const api = await createAccount(target);
    const write = { ...buildOtherLocationWrite(), coverPhotoId: PHOTO_ID };
    const location = await api.putLocation(LOCATION_ID, write);
    return { api, location, photo: await api.uploadPhoto(PHOTO_ID, bytes) };
  }

  test('returns the uploaded bytes', async () => {
    const { api } = await storeCover();

    expect(await api.downloadPhoto(PHOTO_ID)).toEqual(JPEG_BYTES);
  });

  test('lists an uploaded photo in the feed', async () => {
    const { api } = await storeCover();

    const { photos } = await api.getSyncPage(0);

    expect(photos).toMatchObject([
      { id: PHOTO_ID, locationId: LOCATION_ID, byteSize: JPEG_BYTES.length },
    ]);
  });

  test('answers a repeated upload with the same record', async () => {
    const { api, photo } = await storeCover();

    expect(await api.uploadPhoto(PHOTO_ID, JPEG_BYTES)).toEqual(photo);
  });

  test('answers other bytes under the same id with 409', async () => {
    const { api } = await storeCover();

    const upload = api.uploadPhoto(PHOTO_ID, Uint8Array.of(...JPEG_BYTES, ...JPEG_BYTES));

    await expect(upload).rejects.toMatchObject({ status: 409 });
  });

  test('answers bytes that are not a JPEG with invalid_photo', async () => {
    await expect(storeCover(Uint8Array.of(1, 2, 3))).rejects.toMatchObject({
      code: 'invalid_photo',
    });
  });

  test('answers a photo that no location names with 404', async () => {
    const api = await createAccount(target);

    await expect(api.uploadPhoto(PHOTO_ID, JPEG_BYTES)).rejects.toMatchObject({ status: 404 });
  });

  test('deletes a photo when its location drops it', async () => {
    const { api, location } = await storeCover();

    await api.putLocation(LOCATION_ID, {
      ...buildOtherLocationWrite(),
      baseRevision: location.revision,
      updatedAt: '2025-06-02T12:00:00.000Z',
    });

    await expect(api.downloadPhoto(PHOTO_ID)).rejects.toMatchObject({ status: 404 });
  });
}
