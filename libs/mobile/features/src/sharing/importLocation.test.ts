import { buildSharedLocation, openTestCatalog } from '@pinfold/test/builders';
import { tryWrite } from '../storage';
import { importLocation } from './importLocation';

const NEW_CATEGORY = { name: 'Cafés', iconKey: 'coffee', colorHex: '#2E9447' };

it('stores a new category together with its location when the disk fills', () => {
  const { catalog, storage, getStateAfterRestart } = openTestCatalog();
  storage.failWritesAfter(1);

  tryWrite(() => importLocation(catalog, buildSharedLocation(), NEW_CATEGORY));

  const { categories, locations } = getStateAfterRestart();
  expect([categories.size, locations.size]).toEqual([1, 1]);
});
