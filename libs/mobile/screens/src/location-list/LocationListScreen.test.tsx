import { buildCategory, buildLocation } from '@pinfold/test/builders';
import {
  advanceTime,
  openTab,
  pressAndroidBackButton,
  pressButton,
  pressInSheet,
  renderApp,
} from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

const CATEGORY = buildCategory({ name: 'Viewpoints' });

async function openList(overrides = {}) {
  const locations = ['Castle', 'Kiosk', 'Windmill'].map((name) =>
    buildLocation({ name, ...overrides }),
  );
  const app = await renderApp({ locations, categories: [CATEGORY] });
  await openTab('Last Added');
  return { ...app, locations };
}

async function selectAll(overrides = {}) {
  const app = await openList(overrides);
  await pressButton('Select');
  await pressButton('Select all');
  return app;
}

async function moveSelection() {
  await pressButton('Move');
  await pressInSheet(/Viewpoints/, 'radio');
}

it('starts a selection on a long press', async () => {
  const { user } = await openList();

  await user.longPress(screen.getByRole('button', { name: /Kiosk/ }));

  expect(screen.getByRole('checkbox', { name: /Kiosk/ })).toBeChecked();
});

it('counts the selected rows', async () => {
  const { user } = await selectAll();

  await user.press(screen.getByRole('checkbox', { name: /Kiosk/ }));

  expect(screen.getByText('2 of 3 selected')).toBeOnTheScreen();
});

it('disables the actions while nothing is selected', async () => {
  await openList();

  await pressButton('Select');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('hides the tabs during a selection', async () => {
  await selectAll();

  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

it('ends the selection on the Android back button', async () => {
  await selectAll();

  await pressAndroidBackButton();

  expect(screen.getByRole('tab', { name: 'Last Added' })).toBeSelected();
});

it('moves the selection to a category', async () => {
  const { readStorage } = await selectAll();

  await moveSelection();

  expect(readStorage().locations.map(({ categoryId }) => categoryId)).toEqual(
    Array(3).fill(CATEGORY.id),
  );
});

it('restores moved locations on Undo', async () => {
  const { readStorage, locations } = await selectAll();
  await moveSelection();

  await pressButton('Undo');

  expect(readStorage().locations).toEqual(locations);
});

it.each([
  ['Favourite', false],
  ['Unfavourite', true],
])('inverts isFavorite on %s', async (label, isFavorite) => {
  const { readStorage } = await selectAll({ isFavorite });

  await pressButton(label);

  expect(readStorage().locations.map((location) => location.isFavorite)).toEqual(
    Array(3).fill(!isFavorite),
  );
});

it('deletes the selection after a confirmation that states the count', async () => {
  const { readStorage } = await selectAll();

  await pressButton('Delete');
  await screen.findByText('Delete 3 places?');
  await pressInSheet('Delete places');

  expect(readStorage().locations).toEqual([]);
});

it('withdraws Undo after five seconds', async () => {
  await selectAll();
  await pressButton('Favourite');

  await advanceTime(5000);

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('keeps the selection when the write fails', async () => {
  const { services } = await selectAll();
  services.keyValueStore.failWritesAfter(0);

  await pressButton('Favourite');

  expect(screen.getByText('3 of 3 selected')).toBeOnTheScreen();
});
