import { buildCategory, buildLocation } from '@pinfold/test/builders';
import { findSheet, openTab, pressButton, pressInSheet, renderApp } from '@pinfold/test/render';
import { screen, within } from '@testing-library/react-native';

const categories = ['Cafés', 'Viewpoints', 'Bookshops'].map((name, sortOrder) =>
  buildCategory({ name, sortOrder }),
);
const [cafes, , bookshops] = categories;

async function openPicker(settings = {}) {
  const app = await renderApp({ categories, settings });
  await openTab('Settings');
  await pressButton(/Default category/);
  return app;
}

async function getOptionNames() {
  const options = (await findSheet()).queryAllByRole('radio');
  return options.map((option) => within(option).getByText(/./).props.children);
}

it('lists the recent categories first and Uncategorised last', async () => {
  await openPicker({ recentCategoryIds: [bookshops.id] });

  expect(await getOptionNames()).toEqual(['Bookshops', 'Cafés', 'Viewpoints', 'Uncategorised']);
});

it('checks the selected category', async () => {
  await openPicker({ defaultCategoryId: cafes.id });

  expect(screen.getByRole('radio', { name: 'Cafés' })).toBeChecked();
});

it('records a selection as the most recent', async () => {
  const { readStorage } = await openPicker({ recentCategoryIds: [bookshops.id] });

  await pressInSheet('Cafés', 'radio');

  expect(readStorage().settings.recentCategoryIds).toEqual([cafes.id, bookshops.id]);
});

it('filters by name, ignoring case and accents', async () => {
  const { user } = await openPicker();

  await user.paste(screen.getByLabelText('Search categories'), 'CAFE');

  expect(await getOptionNames()).toEqual(['Cafés']);
});

it('does not offer to create a name that exists', async () => {
  const { user } = await openPicker();

  await user.paste(screen.getByLabelText('Search categories'), 'bookshops ');

  expect(screen.queryByRole('button', { name: /Create/ })).not.toBeOnTheScreen();
});

it('selects a category that is created from the search text', async () => {
  const { user } = await openPicker();
  await user.paste(screen.getByLabelText('Search categories'), 'Saunas');

  await pressInSheet('Create “Saunas”');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Default category/ })).toHaveTextContent(/Saunas/);
});

it('keeps the selection when the creation is canceled', async () => {
  const { readStorage } = await openPicker({ defaultCategoryId: cafes.id });

  await pressInSheet('New category');
  await pressButton('Cancel');

  expect(readStorage().settings.defaultCategoryId).toBe(cafes.id);
});

it('moves selected locations to a category that is created from the picker', async () => {
  const { user, readStorage } = await renderApp({ locations: [buildLocation()] });
  await openTab('Last Added');
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Move');

  await pressInSheet('New category');
  await user.paste(screen.getByLabelText('Name'), 'Saunas');
  await pressButton('Save');

  expect(readStorage().locations[0].categoryId).toBe(readStorage().categories[0].id);
});
