import { buildLocation, buildLocationInput, openTestCatalog } from '@pinfold/test/builders';
import { isLinkedToOtherAccount } from '../account/catalogLink';
import { StorageWriteError } from '../storage';
import { createLocation } from './locationCommands';
import { openCatalog } from './openCatalog';

describe.each([
  ['truncated JSON', '{"id":"damaged","name":"Ki'],
  ['a wrong field type', JSON.stringify(buildLocation({ latitude: 'north' }))],
  ['null', 'null'],
])('with a record that holds %s', (_description, storedValue) => {
  function restartWithDamagedRecord() {
    const { storage, getStateAfterRestart } = openTestCatalog({ locations: [buildLocation()] });
    storage.setString('location/damaged', storedValue);
    return { storage, state: getStateAfterRestart() };
  }

  it('opens the other records', () => {
    expect(restartWithDamagedRecord().state.locations.size).toBe(1);
  });

  it('reports its key', () => {
    expect(restartWithDamagedRecord().state.unreadableKeys).toEqual(['location/damaged']);
  });

  it('keeps its value', () => {
    expect(restartWithDamagedRecord().storage.getString('location/damaged')).toBe(storedValue);
  });
});

it('holds 2,001 locations after one is saved right after opening 2,000', () => {
  const locations = Array.from({ length: 2000 }, () => buildLocation());
  const { catalog, getStateAfterRestart } = openTestCatalog({ locations });

  createLocation(catalog, buildLocationInput(), 'longPress');

  expect(getStateAfterRestart().locations.size).toBe(2001);
});

it('leaves the state unchanged when a write fails', () => {
  const { catalog, storage } = openTestCatalog();
  const previousState = catalog.store.getState();
  storage.failWritesAfter(0);

  expect(() => createLocation(catalog, buildLocationInput(), 'longPress')).toThrow(
    StorageWriteError,
  );
  expect(catalog.store.getState()).toBe(previousState);
});

it('treats a catalog with an unreadable checkpoint as linked to another account', () => {
  const { storage } = openTestCatalog({ locations: [buildLocation({ syncState: 'synced' })] });
  storage.setString('checkpoint', '{"accountId":"fir');

  expect(isLinkedToOtherAccount(openCatalog(storage), 'second-account-id')).toBe(true);
});
