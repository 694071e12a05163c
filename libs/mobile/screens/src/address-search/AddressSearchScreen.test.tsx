import { advanceTime, pressButton, renderApp } from '@pinfold/test/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

const MUSEUM = {
  title: 'Tile museum',
  subtitle: 'Rua da Madre de Deus 4, Lisbon',
  latitude: 38.7247,
  longitude: -9.1138,
};

function enterQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

async function openAddressSearch(query = '') {
  const app = await renderApp();
  app.api.geocoderResults = [MUSEUM];
  await pressButton('Search places or addresses');
  enterQuery(query);
  await pressButton(/^Search addresses/);
  return app;
}

it('says what to type before there is a query', async () => {
  await openAddressSearch();

  expect(screen.getByText('Find an address')).toBeOnTheScreen();
});

it('searches for the query that it was opened with', async () => {
  await openAddressSearch('tile');

  expect(await screen.findByText('Tile museum')).toBeOnTheScreen();
});

it('sends one request for a run of keystrokes', async () => {
  const { user, api } = await openAddressSearch();

  await user.type(screen.getByRole('searchbox'), 'tile ');
  await advanceTime(1000);

  expect(api.requests).toMatchObject([{ query: { q: 'tile' } }]);
});

it('shows progress while it waits', async () => {
  const { api } = await openAddressSearch();
  api.delayMs = 5000;

  enterQuery('tile');
  await advanceTime(1000);

  expect(screen.getByRole('progressbar', { name: 'Searching…' })).toBeOnTheScreen();
});

it('saves a chosen result', async () => {
  const { readStorage } = await openAddressSearch('tile');

  await pressButton(/Tile museum/);
  await pressButton('Save');

  expect(readStorage().locations).toMatchObject([
    { name: MUSEUM.title, address: MUSEUM.subtitle, latitude: MUSEUM.latitude, source: 'search' },
  ]);
});

it('keeps a newer response when an older one arrives after it', async () => {
  const { api } = await openAddressSearch();
  api.delayMs = 5000;
  enterQuery('tile');
  await advanceTime(1000);

  api.delayMs = 0;
  api.geocoderResults = [{ ...MUSEUM, title: 'Tram stop' }];
  enterQuery('tram');
  await advanceTime(10_000);

  expect(screen.getByText('Tram stop')).toBeOnTheScreen();
});

it.each([
  [{ geocoderResults: [] }, 'No addresses found'],
  [{ isOffline: true }, 'Search needs a connection'],
  [{ forcedStatus: 503 }, 'Address search isn’t available'],
  [{ forcedStatus: 429 }, 'Too many searches'],
])('reports %j as "%s"', async (apiSwitches, expectedTitle) => {
  const { api } = await openAddressSearch();
  Object.assign(api, apiSwitches);

  enterQuery('tile');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('refuses a query over the length limit', async () => {
  await openAddressSearch();

  enterQuery('a'.repeat(501));

  expect(screen.getByText('That’s too long for an address')).toBeOnTheScreen();
});

it('repeats a failed search on Try again', async () => {
  const { api } = await openAddressSearch();
  api.forcedStatus = 503;
  enterQuery('tile');
  await advanceTime(1000);

  api.forcedStatus = null;
  await pressButton('Try again');

  expect(await screen.findByText('Tile museum')).toBeOnTheScreen();
});

it('searches when the connection returns', async () => {
  const { services } = await openAddressSearch();
  act(() => services.network.setState({ isOnline: false }));
  enterQuery('tile');
  await screen.findByText('Search needs a connection');

  act(() => services.network.setState({ isOnline: true }));

  expect(await screen.findByText('Tile museum')).toBeOnTheScreen();
});
