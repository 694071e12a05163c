import type { Coordinates } from '../geometry';
import type { SyncedRecord } from './syncedRecord';

export type LocationSource =
  | 'search'
  | 'coordinates'
  | 'photo'
  | 'longPress'
  | 'camera'
  | 'mapPlace'
  | 'currentPosition'
  | 'import';

/** The part of a location that its owner edits. */
export interface LocationFields extends Coordinates {
  name: string;
  address: string | null;
  /** An id that names no live category reads as Uncategorised. */
  categoryId: string | null;
  homepage: string | null;
  phone: string | null;
  email: string | null;
  infoText: string | null;
  coverPhotoId: string | null;
  isFavorite: boolean;
}

export interface Location extends LocationFields, SyncedRecord {
  source: LocationSource;
}

export const LOCATION_FIELD_NAMES = [
  'name',
  'latitude',
  'longitude',
  'address',
  'categoryId',
  'homepage',
  'phone',
  'email',
  'infoText',
  'coverPhotoId',
  'isFavorite',
] as const satisfies readonly (keyof LocationFields)[];
