import { createMemoryKeyValueStore } from '@pinfold/test/fakes';
import { DAMAGED_JOURNAL_KEY, readEntries, writeEntries } from './journal';
import { StorageWriteError } from './StorageWriteError';

const ENTRIES = Object.entries({ first: '1', second: '2' });

function readValues(storage) {
  const values = {};
  readEntries(storage, (key, value) => {
    values[key] = value;
  });
  return values;
}

function createInterruptedStorage() {
  const storage = createMemoryKeyValueStore();
  storage.failWritesAfter(2);
  writeEntries(storage, ENTRIES);
  return storage;
}

it('leaves no journal after a complete write', () => {
  const storage = createMemoryKeyValueStore();

  writeEntries(storage, ENTRIES);

  expect([...storage.values]).toEqual(ENTRIES);
});

it('stores nothing when the journal cannot be written', () => {
  const storage = createMemoryKeyValueStore();
  storage.failWritesAfter(0);

  expect(() => writeEntries(storage, ENTRIES)).toThrow(StorageWriteError);
  expect(storage.values.size).toBe(0);
});

it('completes an interrupted write at the next read', () => {
  const storage = createInterruptedStorage();
  storage.failWritesAfter(Infinity);

  expect(readValues(storage)).toEqual({ first: '1', second: '2' });
});

it('reads an interrupted write whole while storage is still full', () => {
  expect(readValues(createInterruptedStorage())).toMatchObject({ first: '1', second: '2' });
});

it('does not replay an old journal over a later write', () => {
  const storage = createInterruptedStorage();
  storage.failWritesAfter(Infinity);

  writeEntries(storage, [['second', 'later']]);

  expect(readValues(storage)).toEqual({ first: '1', second: 'later' });
});

it('keeps a damaged journal under another key', () => {
  const storage = createMemoryKeyValueStore([['journal', '[["first","1"],["sec']]);

  expect(readValues(storage)).toEqual({ [DAMAGED_JOURNAL_KEY]: '[["first","1"],["sec' });
});
