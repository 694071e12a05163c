import { MAX_IMAGE_BYTE_SIZE } from '@pinfold/domain';
import {
  createCaptureDependencies,
  getCoverFileNames,
  listAllFileNames,
  pauseResizer,
  queueImage,
  queueOversizedImage,
  queueUnreadableImage,
} from '@pinfold/test/capture';
import { flushPromises } from '@pinfold/test/sync';
import { createCoverDraft } from './createCoverDraft';

function openDraft() {
  const dependencies = createCaptureDependencies();
  const { services } = dependencies;
  const draft = createCoverDraft(dependencies, undefined);
  async function pickImage(queueResult = queueImage) {
    queueResult(services);
    draft.pickImage();
    await flushPromises();
    return draft.store.getState();
  }
  return { services, draft, pickImage };
}

it('keeps only the cover and its thumbnail after a pick', async () => {
  const { services, pickImage } = openDraft();

  const { cover } = await pickImage();

  expect(listAllFileNames(services)).toEqual(getCoverFileNames(cover?.id));
});

it('deletes the files of a replaced cover', async () => {
  const { services, pickImage } = openDraft();
  await pickImage();

  const { cover } = await pickImage();

  expect(listAllFileNames(services)).toEqual(getCoverFileNames(cover?.id));
});

it.each([
  ['is canceled', () => undefined, null],
  ['is oversized', queueOversizedImage, 'tooLarge'],
  ['is unreadable', queueUnreadableImage, 'unreadable'],
])('keeps only the earlier cover when a pick %s', async (_case, queueResult, errorCode) => {
  const { services, pickImage } = openDraft();
  const { cover } = await pickImage();

  const state = await pickImage(queueResult);

  expect(state).toEqual({ cover, errorCode, isImporting: false });
  expect(listAllFileNames(services)).toEqual(getCoverFileNames(cover?.id));
});

it('accepts an image of exactly the maximum size', async () => {
  const { services, draft } = openDraft();

  draft.dropImage({ ...services.photoFiles.createTemporaryImage(), byteSize: MAX_IMAGE_BYTE_SIZE });

  expect(await draft.waitForImport()).toBe(true);
});

it('reports a camera that fails to open', async () => {
  const { services, draft } = openDraft();
  services.imagePicker.takePhoto = () => Promise.reject(new Error('camera_unavailable'));

  draft.takePhoto();
  await flushPromises();

  expect(draft.store.getState().errorCode).toBe('cameraUnavailable');
});

it('picks a cover without the photoLibrary permission', async () => {
  const { services, pickImage } = openDraft();
  services.permissions.statuses.photoLibrary = 'blocked';

  expect((await pickImage()).cover).toBeTruthy();
});

it('keeps the later of two overlapping drops', async () => {
  const { services, draft } = openDraft();
  const laterImage = services.photoFiles.createTemporaryImage(Uint8Array.of(0xff, 0xd8));

  draft.dropImage(services.photoFiles.createTemporaryImage());
  draft.dropImage(laterImage);
  await flushPromises();

  const { cover } = draft.store.getState();
  expect(cover?.byteSize).toBe(laterImage.byteSize);
  expect(listAllFileNames(services)).toEqual(getCoverFileNames(cover?.id));
});

it.each(['removeCover', 'close'] as const)('deletes the files on %s', async (methodName) => {
  const { services, draft, pickImage } = openDraft();
  await pickImage();

  draft[methodName]();

  expect(listAllFileNames(services)).toEqual([]);
});

it('keeps a released cover on close', async () => {
  const { services, draft, pickImage } = openDraft();
  const { cover } = await pickImage();

  draft.releaseCover();
  draft.close();

  expect(listAllFileNames(services)).toEqual(getCoverFileNames(cover?.id));
});

it('deletes the result of a resize that ends after close', async () => {
  const { services, draft, pickImage } = openDraft();
  const resumeResizer = pauseResizer(services);
  await pickImage();

  draft.close();
  resumeResizer();
  await flushPromises();

  expect(listAllFileNames(services)).toEqual([]);
});

describe('waitForImport', () => {
  it('resolves with false when the draft closes meanwhile', async () => {
    const { services, draft } = openDraft();
    draft.dropImage(services.photoFiles.createTemporaryImage());
    const pendingWait = draft.waitForImport();

    draft.close();

    expect(await pendingWait).toBe(false);
  });

  it('ignores an import that failed earlier', async () => {
    const { draft, pickImage } = openDraft();
    await pickImage(queueUnreadableImage);

    expect(await draft.waitForImport()).toBe(true);
  });
});
