import { getDistanceMeters, getScreenOffset, panCamera, WORLD_CAMERA } from '@pinfold/domain';
import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { TEST_EMAIL } from '@pinfold/test/fake-api';
import { FAKE_POSITION } from '@pinfold/test/fakes';
import { getMap, openTab, pressButton, renderApp } from '@pinfold/test/render';
import { openSignedInDevice } from '@pinfold/test/sync';
import { act, fireEvent, screen } from '@testing-library/react-native';

const LISBON = { latitude: 38.7063, longitude: -9.1447 };
const KYOTO = { latitude: 35.0116, longitude: 135.7681 };
const KYOTO_CAMERA = { center: KYOTO, zoom: 11 };

function getMetersFromCenter(position) {
  return getDistanceMeters(getMap().props.camera.center, position);
}

it('fits the locations the first time', async () => {
  await renderApp({ locations: [buildLocation(LISBON)] });

  expect(getMetersFromCenter(LISBON)).toBeLessThan(500);
});

it('fits the first locations that arrive by sync', async () => {
  const { api } = await renderApp({ signedInAs: TEST_EMAIL });
  const otherDevice = await openSignedInDevice({ server: api.server });

  otherDevice.addLocation({ name: 'Temple', ...KYOTO });
  await act(() => otherDevice.sync.syncNow());
  await screen.findByLabelText('Temple');

  expect(getMetersFromCenter(KYOTO)).toBeLessThan(500);
});

it('reopens where it was left', async () => {
  const { services } = await renderApp({ locations: [buildLocation(LISBON)] });
  fireEvent(getMap(), 'cameraChange', KYOTO_CAMERA);
  await screen.unmountAsync();

  await renderApp({ services });

  expect(getMap().props.camera).toEqual(KYOTO_CAMERA);
});

it('does not store the overview of an empty map', async () => {
  const { readStorage } = await renderApp();

  fireEvent(getMap(), 'cameraChange', WORLD_CAMERA);

  expect(readStorage().settings.mapCamera).toBeNull();
});

it('stays in place after the first location is added by a long press', async () => {
  await renderApp({ settings: { mapCamera: KYOTO_CAMERA } });
  fireEvent(getMap(), 'longPress', KYOTO);
  await pressButton('Save');

  await pressButton('Back');

  expect(getMap().props.camera).toEqual(KYOTO_CAMERA);
});

it('moves a pressed pin above its card', async () => {
  const position = panCamera(KYOTO_CAMERA, { x: 0, y: 250 }).center;
  await renderApp({ locations: [buildLocation(position)], settings: { mapCamera: KYOTO_CAMERA } });

  await pressButton('Harbour Café');

  expect(getScreenOffset(getMap().props.camera, position).y).toBeLessThan(100);
});

it('gives a targeted location its own pin beside coincident ones', async () => {
  await renderApp({
    locations: ['Kiosk', 'Bakery', 'Bar'].map((name) => buildLocation({ name, ...LISBON })),
    settings: { mapCamera: KYOTO_CAMERA },
  });
  await openTab('Last Added');
  await pressButton(/Bakery/);

  await pressButton('Show on map');

  expect(screen.getByLabelText('Bakery').props.coordinates).toEqual(LISBON);
});

it('fits a targeted category', async () => {
  const category = buildCategory({ name: 'Temples' });
  await renderApp({
    categories: [category],
    locations: [buildLocation(LISBON), buildLocation({ ...KYOTO, categoryId: category.id })],
    settings: { mapCamera: WORLD_CAMERA },
  });
  await openTab('Categories');
  await pressButton(/^Temples/);

  await pressButton('Show on map');

  expect(getMetersFromCenter(KYOTO)).toBeLessThan(500);
});

describe('locate-me', () => {
  it('moves to the device’s position', async () => {
    await renderApp();

    await pressButton('Show my position');

    expect(getMetersFromCenter(FAKE_POSITION)).toBeLessThan(500);
  });

  it('marks the device’s position', async () => {
    await renderApp();

    await pressButton('Show my position');

    expect(screen.getByLabelText('Your position').props.coordinates).toEqual(FAKE_POSITION);
  });

  it('explains a denied permission', async () => {
    const { services } = await renderApp();
    services.positionProvider.result = { ok: false, errorCode: 'denied' };

    await pressButton('Show my position');

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  });
});

it('centers a new location that is out of view', async () => {
  await renderApp({ locations: [buildLocation(KYOTO)], settings: { mapCamera: KYOTO_CAMERA } });
  fireEvent(getMap(), 'longPress', LISBON);
  await pressButton('Save');

  await pressButton('Back');

  expect(getMetersFromCenter(LISBON)).toBeLessThan(10_000);
});

it('does not move for a later location that arrives by sync', async () => {
  const { api } = await renderApp({
    signedInAs: TEST_EMAIL,
    locations: [buildLocation(KYOTO)],
    settings: { mapCamera: KYOTO_CAMERA },
  });
  const otherDevice = await openSignedInDevice({ server: api.server });
  await openTab('Last Added');
  otherDevice.addLocation({ name: 'Kiosk', ...LISBON });
  await act(() => otherDevice.sync.syncNow());
  await screen.findByText('Kiosk');

  await openTab('Map');

  expect(getMap().props.camera).toEqual(KYOTO_CAMERA);
});
