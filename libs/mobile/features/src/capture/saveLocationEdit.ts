import {
  getChangedFieldNames,
  LOCATION_FIELD_NAMES,
  locationFormSchema,
  pickFields,
  type CoverFile,
  type Location,
  type LocationFields,
  type LocationFormFields,
} from '@pinfold/domain';
import {
  buildConflictCopy,
  findLiveRecord,
  resolveCategoryId,
  updateLocation,
  type Catalog,
} from '../catalog';
import type { CoverFiles } from '../photos';
import { buildFormValues } from './formValues';

interface EditDependencies {
  catalog: Catalog;
  coverFiles: CoverFiles;
}

/** An editor's values. Without `cover`, the user left the cover as it was. */
export type LocationEdit = LocationFormFields & { cover?: CoverFile | null };

type FieldName = keyof LocationFields;

const COORDINATE_FIELD_NAMES: FieldName[] = ['latitude', 'longitude'];

function resolveCategory<Fields extends Pick<LocationFields, 'categoryId'>>(
  catalog: Catalog,
  fields: Fields,
): Fields {
  return { ...fields, categoryId: resolveCategoryId(catalog.store.getState(), fields.categoryId) };
}

function getEditedFieldNames(baseLocation: Location, editedFields: LocationFields): FieldName[] {
  // The form cleans every field, and cleaning what another API client stored is not an edit.
  const cleanedFields = locationFormSchema.safeParse(buildFormValues(baseLocation)).data;
  const baseFields = { ...baseLocation, ...cleanedFields };
  const names: FieldName[] = getChangedFieldNames(baseFields, editedFields, LOCATION_FIELD_NAMES);
  // One device's latitude with another's longitude would be a position that nobody chose.
  const isMoved = COORDINATE_FIELD_NAMES.some((name) => names.includes(name));
  return isMoved ? [...names, ...COORDINATE_FIELD_NAMES] : names;
}

/** Null if the location has no cover on this device, or if sync deletes it during the copy. */
async function copyStoredCover(
  { catalog, coverFiles }: EditDependencies,
  locationId: string,
): Promise<CoverFile | null> {
  const { locations, photos } = catalog.store.getState();
  const photoId = locations.get(locationId)?.coverPhotoId;
  const photo = photoId ? photos.get(photoId) : undefined;
  return photo?.localUri ? coverFiles.copyCover(photo).catch(() => null) : null;
}

async function saveConflictCopy(
  dependencies: EditDependencies,
  baseLocation: Location,
  edit: LocationEdit,
): Promise<Location> {
  const { catalog, coverFiles } = dependencies;
  const copiedCover =
    edit.cover === undefined ? await copyStoredCover(dependencies, baseLocation.id) : null;
  const input = { ...edit, cover: edit.cover ?? copiedCover };
  const { location, photos } = buildConflictCopy(catalog, input, baseLocation.source);
  try {
    catalog.commit({ locations: [location], photos });
  } catch (error) {
    if (copiedCover !== null) {
      await coverFiles.deleteCover(copiedCover.id);
    }
    throw error;
  }
  return location;
}

/**
 * Saves the fields in which `submittedEdit` differs from `openedLocation`. If one of them has been
 * given another value since the editor opened, or the location was deleted, it saves a conflict
 * copy instead. Rejects with `StorageWriteError`, with nothing saved.
 */
export async function saveLocationEdit(
  dependencies: EditDependencies,
  openedLocation: Location,
  submittedEdit: LocationEdit,
): Promise<{ conflictCopy: Location | null }> {
  const { catalog } = dependencies;
  const baseLocation = resolveCategory(catalog, openedLocation);
  const edit = resolveCategory(catalog, submittedEdit);
  const { cover } = edit;
  const coverPhotoId = cover === undefined ? baseLocation.coverPhotoId : (cover?.id ?? null);
  const editedFields = { ...edit, coverPhotoId };
  const editedNames = getEditedFieldNames(baseLocation, editedFields);
  if (editedNames.length === 0) {
    return { conflictCopy: null };
  }

  const stored = findLiveRecord(catalog.store.getState().locations, baseLocation.id);
  const hasConflict =
    stored === undefined ||
    getChangedFieldNames(baseLocation, stored, editedNames).some(
      (name) => stored[name] !== editedFields[name],
    );
  if (hasConflict) {
    return { conflictCopy: await saveConflictCopy(dependencies, baseLocation, edit) };
  }

  const formFieldNames = editedNames.filter((name) => name !== 'coverPhotoId');
  updateLocation(catalog, stored.id, {
    ...pickFields(edit, formFieldNames),
    cover: editedNames.includes('coverPhotoId') ? cover : undefined,
  });
  return { conflictCopy: null };
}
