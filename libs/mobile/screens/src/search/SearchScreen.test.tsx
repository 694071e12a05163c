import { buildLocation } from '@pinfold/test/builders';
import { pressButton, renderApp } from '@pinfold/test/render';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

const LOCATIONS = [
  buildLocation({ name: 'Harbour Café' }),
  buildLocation({ name: 'Grilled sardines', infoText: 'two streets up from the harbour' }),
  buildLocation({ name: 'Tile museum' }),
];

async function searchLocations(query, locations = LOCATIONS) {
  const app = await renderApp({ locations });
  await pressButton('Search places or addresses');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  return app;
}

it('lists the newest locations before anything is typed', async () => {
  await searchLocations('');

  expect(screen.getByText('Tile museum')).toBeOnTheScreen();
});

it('explains an empty catalog', async () => {
  await searchLocations('', []);

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('lists only the matches', async () => {
  await searchLocations('cafe');

  expect(screen.getByText('Harbour Café')).toBeOnTheScreen();
  expect(screen.queryByText('Tile museum')).toBeNull();
});

it('quotes the note that matched', async () => {
  await searchLocations('harb');

  expect(screen.getByText('Note: two streets up from the harbour')).toBeOnTheScreen();
});

it('shows the category under a name that contains the address', async () => {
  await searchLocations('', [buildLocation({ name: '1 Quay Street', address: '1 Quay Street' })]);

  expect(screen.getByRole('button', { name: /1 Quay Street/ })).toHaveTextContent(/Uncategorised/);
});

it('says so when nothing matches', async () => {
  await searchLocations('zebra');

  expect(screen.getByText('None of your places match')).toBeOnTheScreen();
});

it('mounts few rows of many matches', async () => {
  await searchLocations(
    'park',
    Array.from({ length: 500 }, () => buildLocation({ name: 'Parking' })),
  );

  expect(screen.getAllByText('Parking').length).toBeLessThan(30);
});

it('shows a pressed result on the map', async () => {
  await searchLocations('tile');

  await pressButton(/Tile museum/);

  expect(screen.getByLabelText('Tile museum')).toBeOnTheScreen();
});

it('sends nothing to the server', async () => {
  const { api } = await searchLocations('harb');

  await pressButton('Cancel');

  expect(api.requests).toEqual([]);
});

it.each(['45.5, 10.25', 'https://www.google.com/maps?q=45.5,10.25'])(
  'saves a location at the pasted position %s',
  async (text) => {
    const { readStorage } = await searchLocations(text, []);

    await pressButton(/Add a place here/);
    await pressButton('Save');

    expect(readStorage().locations).toMatchObject([
      { latitude: 45.5, longitude: 10.25, source: 'coordinates' },
    ]);
  },
);

it.each([
  ['https://maps.app.goo.gl/abc123', /A short link doesn’t show where the place is/],
  ['95.5, 100.5', /Latitude must be between −90 and 90/],
])('names the fault in %s', async (text, expectedMessage) => {
  await searchLocations(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

describe('the Search key', () => {
  async function submitQuery(query) {
    await searchLocations(query);
    await fireEventAsync(screen.getByRole('searchbox'), 'submitEditing');
  }

  it('opens the editor for coordinates', async () => {
    await submitQuery('45.5, 10.25');

    expect(screen.getByPlaceholderText('Place at 45.500000, 10.250000')).toBeOnTheScreen();
  });

  it('does not open address search when no location matches', async () => {
    await submitQuery('navy pier');

    expect(screen.queryByPlaceholderText('Address or landmark')).toBeNull();
  });

  it('stays on the results when a location matches', async () => {
    await submitQuery('cafe');

    expect(screen.getByRole('button', { name: /Harbour Café/ })).toBeOnTheScreen();
  });
});
