import type { KeyValueStore } from '@pinfold/services';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;

/** A later release wrote the store, and this one could damage it. */
export class NewerFormatError extends Error {
  constructor(storedVersion: string) {
    super(`formatVersion must be at most ${FORMAT_VERSION}, got ${storedVersion}`);
  }
}

/** Stamps a new store with the format version, and refuses a store of a later one. */
export function ensureFormatVersion(storage: KeyValueStore): void {
  const storedVersion = storage.getString(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    storage.setString(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(storedVersion) > FORMAT_VERSION) {
    throw new NewerFormatError(storedVersion);
  }
}
