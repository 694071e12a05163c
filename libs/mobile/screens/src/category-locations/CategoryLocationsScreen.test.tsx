import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { FAKE_POSITION } from '@pinfold/test/fakes';
import { openTab, pressButton, renderApp, selectOption } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

async function openCategory(options = {}) {
  const category = buildCategory({ name: 'Cafés' });
  const { latitude, longitude } = FAKE_POSITION;
  const locations = [
    { name: 'Café B', latitude: latitude + 0.02, createdAt: '2025-06-03T12:00:00.000Z' },
    { name: 'Café C', latitude: latitude + 0.001, createdAt: '2025-06-01T12:00:00.000Z' },
    { name: 'Café A', latitude: latitude + 0.03, createdAt: '2025-06-02T12:00:00.000Z' },
  ].map((fields) =>
    buildLocation({ ...fields, longitude, address: 'State Street', categoryId: category.id }),
  );
  const app = await renderApp({
    categories: [category],
    locations: [...locations, buildLocation({ name: 'Café D' })],
    ...options,
  });
  await openTab('Categories');
  await pressButton(/Cafés/);
  return app;
}

function getListedNames() {
  return screen.getAllByText(/^Café [A-D]$/).map(({ props }) => props.children);
}

it.each([
  ['name', ['Café A', 'Café B', 'Café C']],
  ['date', ['Café B', 'Café A', 'Café C']],
])('lists the category’s locations by %s', async (locationSortOrder, expectedNames) => {
  await openCategory({ settings: { locationSortOrder } });

  expect(getListedNames()).toEqual(expectedNames);
});

it('stores the selected sort order', async () => {
  const { readStorage } = await openCategory();

  await selectOption('Date');

  expect(readStorage().settings.locationSortOrder).toBe('date');
});

it('shows each distance when sorted by distance', async () => {
  await openCategory();

  await selectOption('Distance');

  expect(screen.getByRole('button', { name: /Café C/ })).toHaveTextContent(/111 m · State Street/);
});

it('shows progress until the position arrives', async () => {
  const { services } = await openCategory();
  services.positionProvider.result = new Promise(() => {});

  await selectOption('Distance');

  expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
});

it('returns to name order when the location permission is denied', async () => {
  const { services, readStorage } = await openCategory({ settings: { locationSortOrder: 'date' } });
  services.permissions.promptAnswers.location = 'denied';

  await selectOption('Distance');

  expect(readStorage().settings.locationSortOrder).toBe('name');
});

it('opens the map with Show on map', async () => {
  await openCategory();

  await pressButton('Show on map');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('explains an empty category', async () => {
  await openCategory({ locations: [] });

  expect(screen.getByRole('heading', { name: 'No places here' })).toBeOnTheScreen();
});

it('has no Edit button for Uncategorised', async () => {
  await renderApp({ locations: [buildLocation()] });
  await openTab('Categories');

  await pressButton(/Uncategorised/);

  expect(screen.getByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});
