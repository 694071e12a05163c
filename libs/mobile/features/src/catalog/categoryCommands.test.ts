import { buildCategory, buildLocation, openTestCatalog } from '@pinfold/test/builders';
import {
  createCategory,
  deleteCategory,
  reorderCategories,
  updateCategories,
} from './categoryCommands';
import { selectCategories, selectLocations } from './selectors';

jest.useFakeTimers();

function getNames(state) {
  return selectCategories(state).map(({ name }) => name);
}

it('adds a new category after the others', () => {
  const { catalog, getStateAfterRestart } = openTestCatalog({
    categories: [buildCategory({ name: 'Cafés', sortOrder: 7 })],
  });

  createCategory(catalog, { name: 'Trip: Kyoto', iconKey: 'pin', colorHex: '#2E9447' });

  expect(getNames(getStateAfterRestart())).toEqual(['Cafés', 'Trip: Kyoto']);
});

it('keeps a new order after a restart', () => {
  const first = buildCategory({ name: 'Cafés', sortOrder: 0 });
  const second = buildCategory({ name: 'Dinner', sortOrder: 1 });
  const { catalog, getStateAfterRestart } = openTestCatalog({ categories: [first, second] });

  reorderCategories(catalog, [second.id, first.id]);

  expect(getNames(getStateAfterRestart())).toEqual(['Dinner', 'Cafés']);
});

it('keeps baseFields when a category is edited', () => {
  const category = buildCategory({ name: 'Cafés' });
  const { catalog } = openTestCatalog({ categories: [category] });

  updateCategories(catalog, [category.id], { name: 'Coffee' });

  expect(selectCategories(catalog.store.getState())).toMatchObject([
    { name: 'Coffee', baseFields: { name: 'Cafés' } },
  ]);
});

it('writes no location when a category is deleted', () => {
  const category = buildCategory();
  const location = buildLocation({ categoryId: category.id });
  const { catalog } = openTestCatalog({ categories: [category], locations: [location] });

  deleteCategory(catalog, category.id);

  expect(selectLocations(catalog.store.getState())).toEqual([location]);
});
