import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { openTab, pressButton, pressInSheet, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

async function openDetail(overrides = {}, options = {}) {
  const app = await renderApp({
    locations: [buildLocation({ name: 'Harbour Café', ...overrides })],
    ...options,
  });
  await openTab('Last Added');
  await pressButton(/Harbour Café/);
  return app;
}

async function deleteLocation() {
  await pressButton('Delete place');
  await pressInSheet('Delete place');
}

it('shows the address and the info text', async () => {
  await openDetail({ address: 'Rua do Cais 14', infoText: 'Best slice 🍕' });

  expect(screen.getByText('Rua do Cais 14')).toBeOnTheScreen();
  expect(screen.getByText('Best slice 🍕')).toBeOnTheScreen();
});

it.each([
  [{ homepage: 'https://example.com/кафе' }, 'https://example.com/%D0%BA%D0%B0%D1%84%D0%B5'],
  [{ phone: '+351 21 000 0000' }, 'tel:+351210000000'],
  [{ email: 'hello@example.com' }, 'mailto:hello@example.com'],
])('opens %j as %s', async (fields, expectedUrl) => {
  const { user, services } = await openDetail(fields);

  await user.press(screen.getByRole('link'));

  expect(services.links.openedUrls).toEqual([expectedUrl]);
});

it('reports a link that no app can open', async () => {
  const { user, services } = await openDetail({ phone: '5550100' });
  services.links.openUrl = () => Promise.reject(new Error('no handler'));

  await user.press(screen.getByRole('link'));

  expect(await screen.findByText('No app on this device can open that.')).toBeOnTheScreen();
});

it('opens directions to the coordinates', async () => {
  const { services } = await openDetail({ latitude: 38.7063, longitude: -9.1447 });

  await pressButton('Route');

  expect(services.links.openedUrls).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=38.706300,-9.144700',
  ]);
});

it('copies the coordinates in the selected format', async () => {
  const { services } = await openDetail(
    { latitude: 45.5, longitude: -10.25 },
    { settings: { coordinateFormat: 'dms' } },
  );

  await pressButton(/Copy coordinates/);

  expect(await services.clipboard.readText()).toBe(`45°30'0"N, 10°15'0"W`);
});

it('stores isFavorite when Favourite is pressed', async () => {
  const { user, readStorage } = await openDetail();

  await user.press(screen.getByRole('switch', { name: 'Favourite' }));

  expect(readStorage().locations[0].isFavorite).toBe(true);
});

it('reports a failed write and leaves Favourite off', async () => {
  const { user, services } = await openDetail();
  services.keyValueStore.failWritesAfter(0);

  await user.press(screen.getByRole('switch', { name: 'Favourite' }));

  expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Favourite' })).not.toBeChecked();
});

it('offers to show a hidden category', async () => {
  const category = buildCategory({ isVisibleOnMap: false });
  const { readStorage } = await openDetail({ categoryId: category.id }, { categories: [category] });

  await pressButton('Show');

  expect(readStorage().categories[0].isVisibleOnMap).toBe(true);
});

it('keeps the location when the deletion is canceled', async () => {
  const { readStorage } = await openDetail();

  await pressButton('Delete place');
  await pressInSheet('Cancel');

  expect(readStorage().locations).toHaveLength(1);
});

it('returns to the list after a confirmed deletion', async () => {
  await openDetail();

  await deleteLocation();

  expect(await screen.findByText('Nothing added yet')).toBeOnTheScreen();
});

it('restores a deleted location on Undo', async () => {
  await openDetail();
  await deleteLocation();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /Harbour Café/ })).toBeOnTheScreen();
});
