import { buildCategory, buildLocation } from '@pinfold/test/builders';
import {
  FakeMapView,
  getMap,
  openTab,
  pressAndroidBackButton,
  pressButton,
  renderApp,
} from '@pinfold/test/render';
import { fireEvent, screen } from '@testing-library/react-native';

const POSITION = { latitude: 38.7, longitude: -9.14 };
const CAFES = buildCategory({ name: 'Cafés', iconKey: 'coffee', colorHex: '#D96C0B' });
const CAFE = buildLocation({
  name: 'Harbour Café',
  address: 'Rua do Cais 14',
  categoryId: CAFES.id,
});

function renderMap({ isVisibleOnMap = true, locations = [CAFE] } = {}) {
  return renderApp({ categories: [{ ...CAFES, isVisibleOnMap }], locations });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

it('shows the hint on an empty map', async () => {
  await renderApp();

  expect(
    screen.getByText('No places yet. Long-press the map or tap + to add one.'),
  ).toBeOnTheScreen();
});

it('draws a pin with the icon and color of its category', async () => {
  await renderMap();

  expect(screen.getByLabelText('Harbour Café').props.appearanceKey).toContain('coffee #D96C0B');
});

describe('preview card', () => {
  async function openCard() {
    const app = await renderMap();
    await pressButton('Harbour Café');
    return app;
  }

  it('shows the address of the pressed pin', async () => {
    await openCard();

    expect(screen.getByText('Rua do Cais 14')).toBeOnTheScreen();
  });

  it('leads to Location Detail', async () => {
    await openCard();

    await pressButton('Details');

    expect(queryButton('Delete place')).toBeOnTheScreen();
  });

  it('opens directions', async () => {
    const { services } = await openCard();

    await pressButton('Route');

    expect(services.links.openedUrls).toEqual([expect.stringContaining('38.706300,-9.144700')]);
  });

  it('stores isFavorite', async () => {
    const { user, readStorage } = await openCard();

    await user.press(screen.getByRole('switch', { name: 'Favourite' }));

    expect(readStorage().locations[0].isFavorite).toBe(true);
  });

  it('raises the provider’s logo', async () => {
    await openCard();

    expect(screen.UNSAFE_getByType(FakeMapView).props.attributionInset).toBeGreaterThan(150);
  });

  it('closes on a press on the map', async () => {
    await openCard();

    fireEvent(getMap(), 'press', POSITION);

    expect(queryButton('Details')).toBeNull();
  });

  it('closes on Android’s back button', async () => {
    await openCard();

    await pressAndroidBackButton();

    expect(queryButton('Details')).toBeNull();
  });

  it('closes when its category is hidden', async () => {
    const { user } = await openCard();

    await user.press(screen.getByRole('switch', { name: 'Cafés' }));

    expect(queryButton('Details')).toBeNull();
  });
});

describe('clusters', () => {
  it('separates on a press', async () => {
    await renderApp({
      locations: [CAFE, buildLocation({ name: 'Kiosk', ...POSITION })],
      settings: { mapCamera: { center: POSITION, zoom: 8 } },
    });

    await pressButton('Group of 2 places');

    expect(queryButton('Kiosk')).toBeOnTheScreen();
  });

  it('lists coincident locations, each leading to its card', async () => {
    await renderMap({ locations: [CAFE, buildLocation({ name: 'Kiosk' })] });

    await pressButton('Group of 2 places');
    await pressButton(/Kiosk/);

    expect(queryButton('Details')).toBeOnTheScreen();
  });
});

describe('visibility', () => {
  it('hides a category’s pins with its chip', async () => {
    const { user } = await renderMap();

    await user.press(screen.getByRole('switch', { name: 'Cafés' }));

    expect(queryButton('Harbour Café')).toBeNull();
  });

  it('has no chip for a category without locations', async () => {
    await renderMap();

    expect(screen.queryByRole('switch', { name: 'Uncategorised' })).toBeNull();
  });

  it('offers Show all when every location is hidden', async () => {
    await renderMap({ isVisibleOnMap: false });

    await pressButton('Show all');

    expect(queryButton('Harbour Café')).toBeOnTheScreen();
  });

  it('offers to show the hidden category of a targeted location', async () => {
    const { readStorage } = await renderMap({ isVisibleOnMap: false });
    await openTab('Last Added');
    await pressButton(/Harbour Café/);
    await pressButton('Show on map');

    await pressButton('Show');

    expect(readStorage().categories[0].isVisibleOnMap).toBe(true);
  });
});

describe('adding', () => {
  function queryDraftPin() {
    return screen.queryByLabelText('Dropped pin', { includeHiddenElements: true });
  }

  it('saves a location at a long press', async () => {
    const { readStorage } = await renderApp();

    fireEvent(getMap(), 'longPress', POSITION);
    await pressButton('Save');

    expect(readStorage().locations).toMatchObject([{ ...POSITION, source: 'longPress' }]);
  });

  it('drops a draft pin at a long press', async () => {
    await renderApp();

    fireEvent(getMap(), 'longPress', POSITION);
    await screen.findByRole('button', { name: 'Save' });

    expect(queryDraftPin().props.coordinates).toEqual(POSITION);
  });

  it('removes the draft pin once the location is saved', async () => {
    await renderApp();
    fireEvent(getMap(), 'longPress', POSITION);
    await pressButton('Save');

    await pressButton('Back');

    expect(queryDraftPin()).toBeNull();
  });

  it('saves a point of interest with its contact fields', async () => {
    const { readStorage } = await renderApp();
    const fields = { name: 'Tile museum', phone: '218 100 340', homepage: 'https://tiles.example' };

    fireEvent(getMap(), 'pointOfInterestPress', { ...fields, coordinates: POSITION });
    await pressButton('Add to my locations');
    await pressButton('Save');

    expect(readStorage().locations).toMatchObject([{ ...fields, ...POSITION, source: 'mapPlace' }]);
  });
});
