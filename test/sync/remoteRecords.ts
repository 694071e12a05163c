import type { RemoteCategory, RemoteLocation, Tombstone } from '@pinfold/api-client';
import { CATEGORY_FIELD_NAMES, LOCATION_FIELD_NAMES, pickFields } from '@pinfold/domain';
import { buildCategory, buildLocation } from '../builders/records';

const OTHER_DEVICE_ID = '5f0c6f0e-58a4-4c0b-9a53-3d1f6f1f7b02';

const WRITE_FIELD_NAMES = ['createdAt', 'updatedAt', 'baseRevision'] as const;

/** The body with which another device would write `location`. */
export function buildOtherLocationWrite(location = buildLocation()) {
  const fields = pickFields(location, [...LOCATION_FIELD_NAMES, 'source', ...WRITE_FIELD_NAMES]);
  return { ...fields, deviceId: OTHER_DEVICE_ID };
}

export function buildOtherCategoryWrite(category = buildCategory()) {
  const fields = pickFields(category, [...CATEGORY_FIELD_NAMES, ...WRITE_FIELD_NAMES]);
  return { ...fields, deviceId: OTHER_DEVICE_ID };
}

const SYNC_FIELDS = { revision: 2, deviceId: OTHER_DEVICE_ID, updatedAtByDevice: {} };

export function buildRemoteLocation(overrides: Partial<RemoteLocation> = {}): RemoteLocation {
  return { ...buildLocation(), ...SYNC_FIELDS, deletedAt: null, ...overrides };
}

export function buildRemoteCategory(overrides: Partial<RemoteCategory> = {}): RemoteCategory {
  return { ...buildCategory(), ...SYNC_FIELDS, deletedAt: null, ...overrides };
}

export function buildTombstone(overrides: Partial<Tombstone> = {}): Tombstone {
  const { id, updatedAt } = buildLocation();
  return {
    id,
    recordType: 'location',
    updatedAt,
    deletedAt: updatedAt,
    ...SYNC_FIELDS,
    ...overrides,
  };
}
