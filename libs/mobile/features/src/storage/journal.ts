import type { KeyValueStore } from '@pinfold/services';
import { z } from 'zod';
import { parseJson } from './parseJson';
import { StorageWriteError } from './StorageWriteError';

const JOURNAL_KEY = 'journal';
export const DAMAGED_JOURNAL_KEY = 'damagedJournal';

/** A key and its new value; null removes the key. */
export type StorageEntry = [key: string, value: string | null];

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

function applyEntries(storage: KeyValueStore, entries: readonly StorageEntry[]): void {
  for (const [key, value] of entries) {
    if (value === null) {
      storage.removeKey(key);
    } else {
      storage.setString(key, value);
    }
  }
}

function parseJournal(journal: string | undefined): StorageEntry[] | undefined {
  return journalSchema.safeParse(parseJson(journal)).data;
}

function replayJournal(storage: KeyValueStore): void {
  const journal = storage.getString(JOURNAL_KEY);
  if (journal !== undefined) {
    applyEntries(storage, parseJournal(journal) ?? [[DAMAGED_JOURNAL_KEY, journal]]);
    storage.removeKey(JOURNAL_KEY);
  }
}

/** Returns the entries that the journal still holds because storage is full. */
function drainJournal(storage: KeyValueStore): StorageEntry[] {
  try {
    replayJournal(storage);
    return [];
  } catch {
    return parseJournal(storage.getString(JOURNAL_KEY)) ?? [];
  }
}

/**
 * Stores all of `entries` or none. The store has no transactions, so several entries are first
 * saved under one journal key, and count as stored from then on.
 */
export function writeEntries(storage: KeyValueStore, entries: readonly StorageEntry[]): void {
  try {
    // An unfinished journal would overwrite these entries when it is replayed.
    replayJournal(storage);
    applyEntries(storage, entries.length > 1 ? [[JOURNAL_KEY, JSON.stringify(entries)]] : entries);
  } catch (error) {
    throw new StorageWriteError(entries.length, error);
  }
  drainJournal(storage);
}

/** Calls `visitEntry` once for each key, with an unfinished journal applied. */
export function readEntries(
  storage: KeyValueStore,
  visitEntry: (key: string, value: string | undefined) => void,
): void {
  const journaledValues = new Map(drainJournal(storage));
  for (const key of storage.getAllKeys()) {
    if (!journaledValues.has(key)) {
      visitEntry(key, storage.getString(key));
    }
  }
  journaledValues.forEach((value, key) => {
    if (value !== null) {
      visitEntry(key, value);
    }
  });
}
