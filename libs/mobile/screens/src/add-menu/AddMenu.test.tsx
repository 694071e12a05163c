import {
  getCoverFileNames,
  listAllFileNames,
  queueImage,
  queueOversizedImage,
  queueUnreadableImage,
} from '@pinfold/test/capture';
import { openAddMenu, saveLocation } from '@pinfold/test/editor';
import { FAKE_POSITION } from '@pinfold/test/fakes';
import { pressButton, pressInSheet } from '@pinfold/test/render';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

const PHOTO_POSITION = { latitude: 45.5, longitude: 10.25 };

function dismissSheet() {
  return fireEventAsync(screen.getByTestId('modal'), 'requestClose');
}

it('opens Coordinate Entry', async () => {
  await openAddMenu();

  await pressInSheet(/Enter coordinates/);

  expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
});

it.each([
  [/From photo/, 'photo', PHOTO_POSITION],
  [/Camera/, 'camera', FAKE_POSITION],
])('%s saves the source, the position and only the cover', async (option, source, position) => {
  const { services, readStorage } = await openAddMenu();
  queueImage(services, PHOTO_POSITION);

  await pressInSheet(option);
  await saveLocation();

  const [location] = readStorage().locations;
  expect(location).toMatchObject({ source, ...position });
  expect(listAllFileNames(services)).toEqual(getCoverFileNames(location.coverPhotoId));
});

describe('From photo', () => {
  async function pickPhoto(queueResult = queueImage) {
    const app = await openAddMenu();
    queueResult(app.services);
    await pressButton(/From photo/);
    return app;
  }

  it('returns to the menu when the picker is canceled', async () => {
    await pickPhoto(() => undefined);

    expect(await screen.findByRole('button', { name: /From photo/ })).toBeEnabled();
  });

  it.each([
    ['No location in this photo', queueImage],
    ['This image is too large', queueOversizedImage],
    ['This image can’t be read', queueUnreadableImage],
  ])('can show "%s"', async (expectedTitle, queueResult) => {
    await pickPhoto(queueResult);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('takes another photo after one without a position', async () => {
    const { services } = await pickPhoto();
    queueImage(services, PHOTO_POSITION);

    await pressInSheet('Choose another photo');

    expect(screen.getByLabelText('Edit coordinates, 45.500000, 10.250000')).toBeOnTheScreen();
  });

  it('leaves no file when the sheet is dismissed', async () => {
    const { services } = await pickPhoto();

    await dismissSheet();

    expect(listAllFileNames(services)).toEqual([]);
  });

  it('shows the menu when the sheet opens again', async () => {
    await pickPhoto();
    await dismissSheet();

    await pressButton('Add a place');

    expect(await screen.findByRole('button', { name: /From photo/ })).toBeOnTheScreen();
  });
});

describe('Camera without a position fix', () => {
  async function takePhotoWithTimeout() {
    const app = await openAddMenu();
    app.services.positionProvider.result = { ok: false, errorCode: 'timeout' };
    queueImage(app.services);
    await pressButton(/Camera/);
    await screen.findByText('Couldn’t find your position');
    return app;
  }

  it('keeps the picture for a second attempt', async () => {
    const { services, readStorage } = await takePhotoWithTimeout();
    services.positionProvider.result = { ok: true, coordinates: FAKE_POSITION };

    await pressInSheet('Try again');
    await saveLocation();

    expect(listAllFileNames(services)).toEqual(getCoverFileNames(readStorage().photos[0].id));
  });

  it('passes the picture to manual placement when the sheet is dismissed', async () => {
    const { services } = await takePhotoWithTimeout();

    await dismissSheet();

    expect(await screen.findByText('Where was it taken?')).toBeOnTheScreen();
    expect(listAllFileNames(services)).toHaveLength(2);
  });
});

describe('Current position', () => {
  async function denyLocation() {
    const app = await openAddMenu();
    app.services.permissions.promptAnswers.location = 'blocked';
    await pressButton(/Current position/);
    await screen.findByText('Location access is off');
    return app;
  }

  it('saves the device position with its source', async () => {
    const { readStorage } = await openAddMenu();

    await pressInSheet(/Current position/);
    await saveLocation();

    expect(readStorage().locations).toMatchObject([
      { ...FAKE_POSITION, source: 'currentPosition' },
    ]);
  });

  it('shows progress until the fix arrives', async () => {
    const { services } = await openAddMenu();
    services.positionProvider.result = new Promise(() => undefined);

    await pressButton(/Current position/);

    expect(screen.getByRole('progressbar', { name: 'Finding your position…' })).toBeOnTheScreen();
  });

  it('links to the system settings after a denial', async () => {
    const { services } = await denyLocation();

    await pressButton('Open Settings');

    expect(services.permissions.settingsOpenCount).toBe(1);
  });

  it('offers Coordinate Entry after a denial', async () => {
    await denyLocation();

    await pressInSheet('Enter coordinates');

    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });

  it('continues when the app returns with the permission granted', async () => {
    const { services } = await denyLocation();
    services.permissions.statuses.location = 'granted';

    await act(async () => services.lifecycle.emitForeground());

    expect(await screen.findByText('New place')).toBeOnTheScreen();
  });
});

describe.each([
  ['camera', /Camera/],
  ['photoLibrary', /From photo/],
] as const)('a refused %s permission', (permissionName, option) => {
  async function refusePermission() {
    const app = await openAddMenu();
    app.services.permissions.promptAnswers[permissionName] = 'denied';
    await pressButton(option);
    await screen.findByText(/access is off/);
    return app;
  }

  it('disables the option', async () => {
    await refusePermission();

    expect(screen.getByRole('button', { name: option })).toBeDisabled();
  });

  it('links to the system settings', async () => {
    const { services } = await refusePermission();

    await pressButton('Open Settings');

    expect(services.permissions.settingsOpenCount).toBe(1);
  });

  it('is checked again on foreground', async () => {
    const { services } = await refusePermission();
    services.permissions.statuses[permissionName] = 'granted';

    await act(async () => services.lifecycle.emitForeground());

    expect(screen.getByRole('button', { name: option })).toBeEnabled();
  });
});
