import {
  cleanSingleLineText,
  MAX_LENGTHS,
  normalizeCoordinates,
  truncateText,
  type Coordinates,
  type LocationFormFields,
  type LocationFormValues,
} from '@pinfold/domain';

/** The editor's initial values, for a stored location or for a draft with unvalidated text. */
export function buildFormValues(
  fields: Partial<LocationFormFields> & Coordinates,
): LocationFormValues {
  return {
    ...normalizeCoordinates(fields),
    name: truncateText(cleanSingleLineText(fields.name ?? ''), MAX_LENGTHS.locationName),
    address: fields.address ?? '',
    categoryId: fields.categoryId ?? null,
    homepage: fields.homepage ?? '',
    phone: fields.phone ?? '',
    email: fields.email ?? '',
    infoText: fields.infoText ?? '',
    isFavorite: fields.isFavorite ?? false,
  };
}
