import { buildLocation, buildLocationWithCover } from '@pinfold/test/builders';
import {
  getCoverFileNames,
  listAllFileNames,
  pauseResizer,
  queueImage,
  queueOversizedImage,
  queueUnreadableImage,
} from '@pinfold/test/capture';
import { fillField, openDraftEditor, openStoredEditor, saveLocation } from '@pinfold/test/editor';
import { pressButton, pressInSheet } from '@pinfold/test/render';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

async function openEditorWithCover() {
  const { location, photo } = buildLocationWithCover();
  return { photo, ...(await openStoredEditor({ locations: [location], photos: [photo] })) };
}

function fireDropEvent(eventName: string, ...eventArguments: unknown[]) {
  return fireEventAsync(screen.getByTestId('image-drop-target'), eventName, ...eventArguments);
}

it.each(['Choose', 'Take photo'])('saves the image from %s as the cover', async (buttonName) => {
  const { services, readStorage } = await openDraftEditor();
  queueImage(services);

  await pressButton(buttonName);
  await saveLocation();

  const [{ coverPhotoId }] = readStorage().locations;
  expect(listAllFileNames(services)).toEqual(getCoverFileNames(coverPhotoId));
});

it('deletes the old files when a dropped replacement is saved', async () => {
  const { services, photo, readStorage } = await openEditorWithCover();

  await fireDropEvent('imageDrop', services.photoFiles.createTemporaryImage());
  await saveLocation();

  const [{ coverPhotoId }] = readStorage().locations;
  expect(coverPhotoId).not.toBe(photo.id);
  expect(listAllFileNames(services)).toEqual(getCoverFileNames(coverPhotoId));
});

it('keeps only the old files when a replacement is discarded', async () => {
  const { services, photo } = await openEditorWithCover();
  await fireDropEvent('imageDrop', services.photoFiles.createTemporaryImage());

  await pressButton('Cancel');
  await pressInSheet('Discard');

  expect(listAllFileNames(services)).toEqual(getCoverFileNames(photo.id));
});

it('deletes a removed cover on Save', async () => {
  const { services, readStorage } = await openEditorWithCover();

  await pressButton('Remove cover photo');
  await saveLocation();

  expect(readStorage().locations[0].coverPhotoId).toBeNull();
  expect(listAllFileNames(services)).toEqual([]);
});

it('keeps a cover that has not been downloaded', async () => {
  const { readStorage } = await openStoredEditor({
    locations: [buildLocation({ coverPhotoId: 'remote-photo' })],
  });

  await fillField('Phone', '5550100');
  await saveLocation();

  expect(readStorage().locations[0].coverPhotoId).toBe('remote-photo');
});

it('invites the drop while an image hovers', async () => {
  await openDraftEditor();

  await fireDropEvent('hoverChange', true);

  expect(screen.getByText('Drop to use as the cover')).toBeOnTheScreen();
});

it('reports a drop that could not be copied', async () => {
  await openDraftEditor();

  await fireDropEvent('dropError');

  expect(screen.getByText('This image can’t be read')).toBeOnTheScreen();
});

it('names the size limit for an oversized image', async () => {
  const { services } = await openDraftEditor();
  queueOversizedImage(services);

  await pressButton('Choose');

  expect(await screen.findByRole('alert')).toHaveTextContent(/too large.*50 MB/);
});

it('disables Take photo with an explanation after a refusal', async () => {
  const { services } = await openDraftEditor();
  services.permissions.promptAnswers.camera = 'blocked';

  await pressButton('Take photo');

  expect(await screen.findByRole('alert')).toHaveTextContent('Camera access is off');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

describe('Save during a resize', () => {
  async function saveDuringResize(queueResult = queueImage) {
    const app = await openDraftEditor();
    const resumeResizer = pauseResizer(app.services);
    queueResult(app.services);
    await pressButton('Choose');
    await pressButton('Save');
    return { ...app, finishResize: () => act(async () => resumeResizer()) };
  }

  it('shows progress', async () => {
    await saveDuringResize();

    expect(screen.getByRole('progressbar', { name: 'Preparing the photo…' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Saving…' })).toBeOnTheScreen();
  });

  it('stores the location with the cover once it is ready', async () => {
    const { finishResize, readStorage } = await saveDuringResize();

    await finishResize();

    expect(readStorage().locations).toMatchObject([{ coverPhotoId: expect.any(String) }]);
  });

  it('stays in the editor when the image is unreadable', async () => {
    const { finishResize, readStorage } = await saveDuringResize(queueUnreadableImage);

    await finishResize();

    expect(screen.getByText('This image can’t be read')).toBeOnTheScreen();
    expect(readStorage().locations).toEqual([]);
  });

  it('stores nothing when the draft is discarded first', async () => {
    const { services, finishResize, readStorage } = await saveDuringResize();
    await pressButton('Cancel');
    await pressInSheet('Discard');

    await finishResize();

    expect(readStorage().locations).toEqual([]);
    expect(listAllFileNames(services)).toEqual([]);
  });
});
