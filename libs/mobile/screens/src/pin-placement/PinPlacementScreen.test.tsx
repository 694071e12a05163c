import { getCoverFileNames, listAllFileNames, queueImage } from '@pinfold/test/capture';
import { openAddMenu, saveLocation } from '@pinfold/test/editor';
import { FAKE_POSITION } from '@pinfold/test/fakes';
import { pressButton, pressInSheet } from '@pinfold/test/render';
import { fireEventAsync, screen } from '@testing-library/react-native';

const MAP_CAMERA = { center: { latitude: 45.5, longitude: 10.25 }, zoom: 12 };
const NEW_POSITION = { latitude: 45.6, longitude: 10.3 };

async function openPinPlacement(option = /From photo/, mapCamera = MAP_CAMERA) {
  const app = await openAddMenu({ settings: { mapCamera } });
  app.services.positionProvider.result = new Promise(() => undefined);
  queueImage(app.services);
  await pressButton(option);
  await pressInSheet('Place the pin myself');
  return app;
}

function getPlacementMap() {
  return screen.getByLabelText('Map for placing the pin');
}

it('starts at the mapCamera setting', async () => {
  await openPinPlacement();

  expect(getPlacementMap()).toHaveProp('camera', MAP_CAMERA);
});

it.each([
  ['cameraChange', { center: NEW_POSITION, zoom: 14 }],
  ['press', NEW_POSITION],
])('passes the position of a %s event to the editor', async (eventName, event) => {
  await openPinPlacement();

  await fireEventAsync(getPlacementMap(), eventName, event);
  await pressButton('Use this spot');

  expect(screen.getByPlaceholderText('Place at 45.600000, 10.300000')).toBeOnTheScreen();
});

describe('while zoomed out', () => {
  beforeEach(() => openPinPlacement(/From photo/, { ...MAP_CAMERA, zoom: 2 }));

  it('does not offer to confirm the position', () => {
    expect(screen.queryByRole('button', { name: 'Use this spot' })).toBeNull();
  });

  it('zooms in on a pressed position', async () => {
    await fireEventAsync(getPlacementMap(), 'press', NEW_POSITION);

    expect(getPlacementMap()).toHaveProp('camera', { center: NEW_POSITION, zoom: 5 });
  });

  it('zooms in on the pin with the button', async () => {
    await pressButton('Zoom in');

    expect(getPlacementMap()).toHaveProp('camera', { ...MAP_CAMERA, zoom: 5 });
  });
});

it('moves to the device position on request', async () => {
  const { services } = await openPinPlacement();
  services.positionProvider.result = { ok: true, coordinates: FAKE_POSITION };

  await pressButton('Show my position');

  expect(getPlacementMap().props.camera.center).toEqual(FAKE_POSITION);
});

it.each([
  [/From photo/, 'photo'],
  [/Camera/, 'camera'],
])('keeps the cover and the source of %s', async (option, expectedSource) => {
  const { services, readStorage } = await openPinPlacement(option);

  await pressButton('Use this spot');
  await saveLocation();

  const [{ source, coverPhotoId }] = readStorage().locations;
  expect(source).toBe(expectedSource);
  expect(listAllFileNames(services)).toEqual(getCoverFileNames(coverPhotoId));
});

it('deletes the copy of a library photo on Cancel', async () => {
  const { services } = await openPinPlacement();

  await pressButton('Cancel');

  expect(listAllFileNames(services)).toEqual([]);
});

it('asks before discarding a camera picture', async () => {
  await openPinPlacement(/Camera/);

  await pressButton('Cancel');

  expect(await screen.findByText('Discard this picture?')).toBeOnTheScreen();
});
