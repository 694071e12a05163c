import { buildLocationWithCover } from '@pinfold/test/builders';
import { openTab, pressButton, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

it.each([
  ['local', 'local', 0],
  ['synced', 'synced', 0],
  ['pending', 'synced', 1],
  ['conflict', 'synced', 1],
  ['synced', 'pending', 1],
])(
  'for a %s location with a %s cover shows %i labels',
  async (syncState, photoState, expectedCount) => {
    const { location, photo } = buildLocationWithCover({ syncState });
    await renderApp({ locations: [location], photos: [{ ...photo, syncState: photoState }] });

    await openTab('Last Added');
    await pressButton(/Harbour Café/);

    expect(screen.queryAllByText('Waiting to sync')).toHaveLength(expectedCount);
  },
);
