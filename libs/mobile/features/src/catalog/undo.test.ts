import {
  buildCategory,
  buildLocation,
  buildLocationInput,
  openTestCatalog,
} from '@pinfold/test/builders';
import { createCategory, deleteCategory } from './categoryCommands';
import {
  createLocation,
  deleteLocations,
  updateLocation,
  updateLocations,
} from './locationCommands';
import { selectCategories, selectLocations } from './selectors';
import { undoLastChange } from './undo';

jest.useFakeTimers();

function deleteOneLocation(overrides = {}) {
  const location = buildLocation(overrides);
  const testCatalog = openTestCatalog({ locations: [location] });
  deleteLocations(testCatalog.catalog, [location.id]);
  return { ...testCatalog, location };
}

it('restores a record exactly, sync state included', () => {
  const { catalog, location, getStateAfterRestart } = deleteOneLocation({
    syncState: 'synced',
    baseRevision: 7,
  });
  jest.advanceTimersByTime(4999);

  undoLastChange(catalog);

  expect(selectLocations(getStateAfterRestart())).toEqual([location]);
});

it('ends the offer after five seconds', () => {
  const { catalog } = deleteOneLocation();

  jest.advanceTimersByTime(5000);

  expect(catalog.store.getState().undoChange).toBeNull();
});

it('gives a second offer its own five seconds', () => {
  const locations = [buildLocation(), buildLocation()];
  const { catalog } = openTestCatalog({ locations });
  deleteLocations(catalog, [locations[0].id]);
  jest.advanceTimersByTime(4000);
  deleteLocations(catalog, [locations[1].id]);
  jest.advanceTimersByTime(4000);

  undoLastChange(catalog);

  expect(selectLocations(catalog.store.getState())).toEqual([locations[1]]);
});

it('purges a deletion that no server knows once the offer ends', () => {
  const { storage, location } = deleteOneLocation({ syncState: 'local' });

  jest.advanceTimersByTime(5000);

  expect(storage.getString(`location/${location.id}`)).toBeUndefined();
});

it('purges such a deletion at start-up if the app stopped during the offer', () => {
  const { getStateAfterRestart } = deleteOneLocation({ syncState: 'local' });

  expect(getStateAfterRestart().locations.size).toBe(0);
});

it('keeps the deletion of a synced record pending', () => {
  const { location, getStateAfterRestart } = deleteOneLocation({ syncState: 'synced' });

  jest.advanceTimersByTime(5000);

  expect(getStateAfterRestart().locations.get(location.id)).toMatchObject({
    deletedAt: expect.any(String),
    syncState: 'pending',
  });
});

it('keeps the offer after an unrelated edit', () => {
  const { catalog } = deleteOneLocation();
  createLocation(catalog, buildLocationInput(), 'longPress');

  undoLastChange(catalog);

  expect(selectLocations(catalog.store.getState())).toHaveLength(2);
});

it('never overwrites a later edit of the same record', () => {
  const location = buildLocation();
  const { catalog } = openTestCatalog({ locations: [location] });
  updateLocations(catalog, [location.id], { isFavorite: true });
  updateLocation(catalog, location.id, { name: 'Kiosk' });

  undoLastChange(catalog);

  expect(selectLocations(catalog.store.getState())[0].name).toBe('Kiosk');
});

it('never restores a category whose name has been taken', () => {
  const category = buildCategory({ name: 'Cafés' });
  const { catalog } = openTestCatalog({ categories: [category] });
  deleteCategory(catalog, category.id);
  createCategory(catalog, { name: 'cafés', iconKey: 'pin', colorHex: '#2E9447' });

  undoLastChange(catalog);

  expect(selectCategories(catalog.store.getState())).toMatchObject([{ name: 'cafés' }]);
});
