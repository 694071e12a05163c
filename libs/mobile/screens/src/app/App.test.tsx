import { buildLocation, storeRecords } from '@pinfold/test/builders';
import { createFakeServices } from '@pinfold/test/fakes';
import { openTab, pressButton, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

it('has five tabs', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Map',
    'Categories',
    'Favourites',
    'Last Added',
    'Settings',
  ]);
});

describe('with an unreadable record', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    services.keyValueStore.setString('location/damaged', '{');
    await renderApp({ services, locations: [buildLocation({ name: 'Kiosk' })] });
  });

  it('reports it at start-up', () => {
    expect(screen.getByText(/1 saved item couldn’t be opened/)).toBeOnTheScreen();
  });

  it('lists the other locations', async () => {
    await openTab('Last Added');

    expect(await screen.findByRole('button', { name: /Kiosk/ })).toBeOnTheScreen();
  });
});

describe('the recovery screen', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function causeRenderError() {
    const services = createFakeServices();
    storeRecords(services, { locations: [buildLocation({ name: 'Kiosk' })] });
    Object.defineProperty(services.config, 'appVersion', {
      get() {
        throw new Error('appVersion is unavailable');
      },
    });
    await renderApp({ services });
    await openTab('Settings');
  }

  it('replaces a screen that fails to render', async () => {
    await causeRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('reopens the app with its locations', async () => {
    await causeRenderError();

    await pressButton('Reopen Pinfold');
    await openTab('Last Added');

    expect(await screen.findByRole('button', { name: /Kiosk/ })).toBeOnTheScreen();
  });

  it('asks for an update when the store has a later format', async () => {
    const services = createFakeServices();
    services.keyValueStore.setString('formatVersion', '2');

    await renderApp({ services });

    expect(await screen.findByRole('heading', { name: 'Update Pinfold' })).toBeOnTheScreen();
  });
});
