import type { Category, Location, Photo } from '@pinfold/domain';
import type { KeyValueStore } from '@pinfold/services';
import {
  DAMAGED_JOURNAL_KEY,
  parseJson,
  readEntries,
  writeEntries,
  type StorageEntry,
} from '../storage';
import type { CatalogChange, CatalogState, SyncCheckpoint } from './Catalog';
import { isCategory, isLocation, isPhoto, isSyncCheckpoint } from './recordGuards';

const LOCATION_PREFIX = 'location/';
const CATEGORY_PREFIX = 'category/';
const PHOTO_PREFIX = 'photo/';
const CHECKPOINT_KEY = 'checkpoint';
// Matches no account, so a sign-in asks before it uploads the records.
const UNKNOWN_ACCOUNT_CHECKPOINT: SyncCheckpoint = { accountId: 'unknown', cursor: 0 };

export function readCatalogState(storage: KeyValueStore): CatalogState {
  const locations = new Map<string, Location>();
  const categories = new Map<string, Category>();
  const photos = new Map<string, Photo>();
  const unreadableKeys: string[] = [];
  let checkpoint: SyncCheckpoint = { accountId: null, cursor: 0 };

  function addRecord<Stored extends { id: string }>(
    records: Map<string, Stored>,
    isValid: (value: unknown) => value is Stored,
    key: string,
    value: unknown,
  ): void {
    if (isValid(value)) {
      records.set(value.id, value);
    } else {
      unreadableKeys.push(key);
    }
  }

  readEntries(storage, (key, text) => {
    const value = parseJson(text);
    if (key.startsWith(LOCATION_PREFIX)) {
      addRecord(locations, isLocation, key, value);
    } else if (key.startsWith(CATEGORY_PREFIX)) {
      addRecord(categories, isCategory, key, value);
    } else if (key.startsWith(PHOTO_PREFIX)) {
      addRecord(photos, isPhoto, key, value);
    } else if (key === CHECKPOINT_KEY && isSyncCheckpoint(value)) {
      checkpoint = value;
    } else if (key === CHECKPOINT_KEY || key === DAMAGED_JOURNAL_KEY) {
      unreadableKeys.push(key);
    }
  });
  if (unreadableKeys.includes(CHECKPOINT_KEY)) {
    checkpoint = UNKNOWN_ACCOUNT_CHECKPOINT;
  }

  return {
    locations,
    categories,
    photos,
    checkpoint,
    replacementCategoryIds: new Map(),
    unreadableKeys,
    undoChange: null,
  };
}

function buildEntries(
  keyPrefix: string,
  records: readonly { id: string }[] = [],
  purgedIds: readonly string[] = [],
): StorageEntry[] {
  return [
    ...records.map((record): StorageEntry => [keyPrefix + record.id, JSON.stringify(record)]),
    ...purgedIds.map((id): StorageEntry => [keyPrefix + id, null]),
  ];
}

export function writeCatalogChange(storage: KeyValueStore, change: CatalogChange): void {
  const entries = [
    ...buildEntries(CATEGORY_PREFIX, change.categories, change.purgedCategoryIds),
    ...buildEntries(LOCATION_PREFIX, change.locations, change.purgedLocationIds),
    ...buildEntries(PHOTO_PREFIX, change.photos, change.purgedPhotoIds),
  ];
  if (change.checkpoint) {
    entries.push([CHECKPOINT_KEY, JSON.stringify(change.checkpoint)]);
  }
  writeEntries(storage, entries);
}
