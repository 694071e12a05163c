import type { CategoryWrite, DeletionWrite, LocationWrite } from '@pinfold/api-client';
import {
  CATEGORY_FIELD_NAMES,
  LOCATION_FIELD_NAMES,
  pickFields,
  type Category,
  type Location,
  type SyncedRecord,
} from '@pinfold/domain';

const VERSION_FIELD_NAMES = ['createdAt', 'updatedAt', 'baseRevision'] as const;
const LOCATION_WRITE_NAMES = [...LOCATION_FIELD_NAMES, 'source', ...VERSION_FIELD_NAMES] as const;
const CATEGORY_WRITE_NAMES = [...CATEGORY_FIELD_NAMES, ...VERSION_FIELD_NAMES] as const;

export function buildLocationWrite(location: Location, deviceId: string): LocationWrite {
  return { ...pickFields(location, LOCATION_WRITE_NAMES), deviceId };
}

export function buildCategoryWrite(category: Category, deviceId: string): CategoryWrite {
  return { ...pickFields(category, CATEGORY_WRITE_NAMES), deviceId };
}

export function buildDeletionWrite(record: SyncedRecord, deviceId: string): DeletionWrite {
  return { updatedAt: record.updatedAt, deviceId, baseRevision: record.baseRevision ?? undefined };
}
