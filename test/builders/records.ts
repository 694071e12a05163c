import {
  CATEGORY_FIELD_NAMES,
  getCoverFileName,
  pickFields,
  type Category,
  type Location,
  type Photo,
  type SyncedRecord,
} from '@pinfold/domain';
import type { LocationInput } from '@pinfold/features/catalog';
import { v4 as createUuid } from 'uuid';

const LOCATION_FIELDS = {
  name: 'Harbour Café',
  latitude: 38.7063,
  longitude: -9.1447,
  address: null,
  categoryId: null,
  homepage: null,
  phone: null,
  email: null,
  infoText: null,
  isFavorite: false,
};

function buildSyncedRecord(): SyncedRecord {
  return {
    id: createUuid(),
    createdAt: '2025-06-01T12:00:00.000Z',
    updatedAt: '2025-06-01T12:00:00.000Z',
    deletedAt: null,
    syncState: 'local',
    baseRevision: null,
  };
}

export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    ...buildSyncedRecord(),
    ...LOCATION_FIELDS,
    coverPhotoId: null,
    source: 'longPress',
    ...overrides,
  };
}

/** `localTime` has no offset, so it is read in the time zone of the test run. */
export function buildLocationCreatedAt(localTime: string): Location {
  return buildLocation({ createdAt: new Date(localTime).toISOString() });
}

export function buildLocationInput(overrides: Partial<LocationInput> = {}): LocationInput {
  return { ...LOCATION_FIELDS, cover: null, ...overrides };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  const category = {
    ...buildSyncedRecord(),
    name: 'Cafés',
    iconKey: 'coffee',
    colorHex: '#D96C0B',
    isVisibleOnMap: true,
    sortOrder: 0,
    ...overrides,
  };
  return { baseFields: pickFields(category, CATEGORY_FIELD_NAMES), ...category };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createUuid();
  return {
    id,
    locationId: createUuid(),
    localUri: getCoverFileName(id),
    width: 2048,
    height: 1536,
    byteSize: 640_000,
    remoteRecordName: null,
    syncState: 'local',
    ...overrides,
  };
}

export function buildLocationWithCover(overrides: Partial<Location> = {}) {
  const photo = buildPhoto();
  return {
    location: buildLocation({ id: photo.locationId, coverPhotoId: photo.id, ...overrides }),
    photo,
  };
}
