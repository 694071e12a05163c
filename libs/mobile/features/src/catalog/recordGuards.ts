import type { Category, Location, Photo, SyncedRecord } from '@pinfold/domain';
import type { SyncCheckpoint } from './Catalog';

// Plain checks instead of zod schemas: they run on every record at start-up, without a JIT.

type Unchecked<Shape> = Partial<Record<keyof Shape, unknown>> | null | undefined;

function isNullableString(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

function isSyncedRecord(value: unknown): boolean {
  const record = value as Unchecked<SyncedRecord>;
  return (
    typeof record?.id === 'string' &&
    typeof record.createdAt === 'string' &&
    typeof record.updatedAt === 'string' &&
    typeof record.syncState === 'string' &&
    isNullableString(record.deletedAt) &&
    (record.baseRevision === null || typeof record.baseRevision === 'number')
  );
}

export function isLocation(value: unknown): value is Location {
  const location = value as Unchecked<Location>;
  return (
    typeof location?.name === 'string' &&
    typeof location.latitude === 'number' &&
    typeof location.longitude === 'number' &&
    typeof location.isFavorite === 'boolean' &&
    typeof location.source === 'string' &&
    isNullableString(location.address) &&
    isNullableString(location.categoryId) &&
    isNullableString(location.homepage) &&
    isNullableString(location.phone) &&
    isNullableString(location.email) &&
    isNullableString(location.infoText) &&
    isNullableString(location.coverPhotoId) &&
    isSyncedRecord(value)
  );
}

export function isCategory(value: unknown): value is Category {
  const category = value as Unchecked<Category>;
  return (
    typeof category?.name === 'string' &&
    typeof category.iconKey === 'string' &&
    typeof category.colorHex === 'string' &&
    typeof category.isVisibleOnMap === 'boolean' &&
    typeof category.sortOrder === 'number' &&
    typeof category.baseFields === 'object' &&
    category.baseFields !== null &&
    isSyncedRecord(value)
  );
}

export function isPhoto(value: unknown): value is Photo {
  const photo = value as Unchecked<Photo>;
  return (
    typeof photo?.id === 'string' &&
    typeof photo.locationId === 'string' &&
    typeof photo.width === 'number' &&
    typeof photo.height === 'number' &&
    typeof photo.byteSize === 'number' &&
    typeof photo.syncState === 'string' &&
    isNullableString(photo.localUri) &&
    isNullableString(photo.remoteRecordName)
  );
}

export function isSyncCheckpoint(value: unknown): value is SyncCheckpoint {
  const checkpoint = value as Unchecked<SyncCheckpoint>;
  return typeof checkpoint?.cursor === 'number' && isNullableString(checkpoint.accountId);
}
