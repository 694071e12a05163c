import {
  getConflictCopyName,
  getCoverFileName,
  LOCATION_FIELD_NAMES,
  pickFields,
  type CoverFile,
  type Location,
  type LocationFields,
  type LocationSource,
  type Photo,
} from '@pinfold/domain';
import type { Catalog } from './Catalog';
import {
  buildDeletedRecord,
  buildEditedRecords,
  buildNewRecord,
  getUnsyncedState,
} from './recordEdits';
import { findLiveRecords, resolveCategoryId } from './selectors';
import { commitWithUndo } from './undo';

/** A location's editable fields, with the cover as its file, which must already be written. */
export interface LocationInput extends Omit<LocationFields, 'coverPhotoId'> {
  cover: CoverFile | null;
}

export interface NewLocationRecords {
  location: Location;
  photos: Photo[];
}

function buildCoverPhotos(catalog: Catalog, locationId: string, cover?: CoverFile | null): Photo[] {
  if (!cover) {
    return [];
  }
  const localUri = getCoverFileName(cover.id);
  const syncState = getUnsyncedState(catalog);
  return [{ ...cover, locationId, localUri, remoteRecordName: null, syncState }];
}

export function buildNewLocation(
  catalog: Catalog,
  input: LocationInput,
  source: LocationSource,
): NewLocationRecords {
  const categoryId = resolveCategoryId(catalog.store.getState(), input.categoryId);
  const fields = pickFields(
    { ...input, categoryId, coverPhotoId: input.cover?.id ?? null },
    LOCATION_FIELD_NAMES,
  );
  const location = { ...buildNewRecord(catalog), ...fields, source };
  return { location, photos: buildCoverPhotos(catalog, location.id, input.cover) };
}

/** Builds "NAME (conflict copy)" without committing it. `input.cover` must be the copy's own file. */
export function buildConflictCopy(
  catalog: Catalog,
  input: LocationInput,
  source: LocationSource,
): NewLocationRecords {
  const name = getConflictCopyName(input.name);
  const { location, photos } = buildNewLocation(catalog, { ...input, name }, source);
  const syncState = location.syncState === 'local' ? 'local' : 'conflict';
  return { location: { ...location, syncState }, photos };
}

export function createLocation(
  catalog: Catalog,
  input: LocationInput,
  source: LocationSource,
): Location {
  const { location, photos } = buildNewLocation(catalog, input, source);
  catalog.commit({ locations: [location], photos });
  return location;
}

/** Changes only the fields that are present in `input`. */
export function updateLocation(
  catalog: Catalog,
  locationId: string,
  input: Partial<LocationInput>,
): void {
  const locations = findLiveRecords(catalog.store.getState().locations, [locationId]);
  if (locations.length === 0) {
    throw new Error(`locationId must name a live location, got ${locationId}`);
  }
  const { cover, ...fields } = input;
  const coverFields = cover === undefined ? {} : { coverPhotoId: cover?.id ?? null };
  catalog.commit({
    locations: buildEditedRecords(catalog, locations, { ...fields, ...coverFields }),
    photos: buildCoverPhotos(catalog, locationId, cover),
  });
}

/** Moves or marks several locations at once, and offers Undo. */
export function updateLocations(
  catalog: Catalog,
  locationIds: readonly string[],
  fields: Partial<Pick<LocationFields, 'categoryId' | 'isFavorite'>>,
): void {
  const locations = findLiveRecords(catalog.store.getState().locations, locationIds);
  commitWithUndo(catalog, { locations: buildEditedRecords(catalog, locations, fields) });
}

/** Soft-deletes, and offers Undo. */
export function deleteLocations(catalog: Catalog, locationIds: readonly string[]): void {
  const locations = findLiveRecords(catalog.store.getState().locations, locationIds);
  commitWithUndo(catalog, {
    locations: locations.map((location) => buildDeletedRecord(catalog, location)),
  });
}
