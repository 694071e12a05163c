import { buildLocation } from '@pinfold/test/builders';
import { openTab, pressButton, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

it('leads from the empty state to the map', async () => {
  await renderApp();
  await openTab('Favourites');

  await pressButton('Open the map');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('lists only favorites, by name', async () => {
  await renderApp({
    locations: [
      buildLocation({ name: 'Zoo gate', isFavorite: true }),
      buildLocation({ name: 'Market gate' }),
      buildLocation({ name: 'abbey gate', isFavorite: true }),
    ],
  });

  await openTab('Favourites');

  const names = await screen.findAllByText(/gate/);
  expect(names.map(({ props }) => props.children)).toEqual(['abbey gate', 'Zoo gate']);
});

it('drops a location once it is no longer a favorite', async () => {
  const { user } = await renderApp({
    locations: [buildLocation({ name: 'Kiosk', isFavorite: true })],
  });
  await openTab('Favourites');
  await pressButton(/Kiosk/);

  await user.press(screen.getByRole('switch', { name: 'Favourite' }));
  await pressButton('Back');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});
