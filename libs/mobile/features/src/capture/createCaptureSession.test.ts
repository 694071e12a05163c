import {
  createCaptureDependencies,
  getCoverFileNames,
  listAllFileNames,
  queueImage,
  queueOversizedImage,
} from '@pinfold/test/capture';
import { FAKE_POSITION } from '@pinfold/test/fakes';
import { createCaptureSession } from './createCaptureSession';

const PHOTO_POSITION = { latitude: 45.5, longitude: 10.25 };

function openSession() {
  const dependencies = createCaptureDependencies();
  return { services: dependencies.services, session: createCaptureSession(dependencies) };
}

it('uses the device position for a camera picture that has its own', async () => {
  const { services, session } = openSession();
  queueImage(services, PHOTO_POSITION);

  expect(await session.startCapture('camera')).toMatchObject(FAKE_POSITION);
});

it('rounds the device position to six decimals', async () => {
  const { services, session } = openSession();
  const coordinates = { latitude: 45.12345678, longitude: 10 };
  services.positionProvider.result = { ok: true, coordinates };

  expect(await session.startCapture('currentPosition')).toMatchObject({ latitude: 45.123457 });
});

it('does not request the location permission for a library photo', async () => {
  const { services, session } = openSession();
  queueImage(services);

  await session.startCapture('photo');

  expect(services.permissions.statuses.location).toBe('undetermined');
});

it('does not open the camera after a refusal', async () => {
  const { services, session } = openSession();
  services.permissions.promptAnswers.camera = 'denied';
  const takePhoto = jest.spyOn(services.imagePicker, 'takePhoto');

  await session.startCapture('camera');

  expect(takePhoto).not.toHaveBeenCalled();
});

it('does not read an oversized photo', async () => {
  const { services, session } = openSession();
  queueOversizedImage(services);
  const readBytes = jest.spyOn(services.photoFiles, 'readBytes');

  await session.startCapture('photo');

  expect(readBytes).not.toHaveBeenCalled();
});

it('deletes the previous cover when another capture starts', async () => {
  const { services, session } = openSession();
  queueImage(services);
  await session.startCapture('photo');
  queueImage(services, PHOTO_POSITION);

  const capture = await session.startCapture('photo');

  expect(listAllFileNames(services)).toEqual(getCoverFileNames(capture?.cover?.id));
});

it('deletes a photo that arrives after cancelCapture', async () => {
  const { services, session } = openSession();
  queueImage(services, PHOTO_POSITION);
  const pendingCapture = session.startCapture('photo');

  session.cancelCapture();

  expect(await pendingCapture).toBeNull();
  expect(listAllFileNames(services)).toEqual([]);
});

it('ignores a position that arrives after cancelCapture', async () => {
  const { session } = openSession();
  const pendingCapture = session.startCapture('currentPosition');

  session.cancelCapture();

  expect(await pendingCapture).toBeNull();
});
