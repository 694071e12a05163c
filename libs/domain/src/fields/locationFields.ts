import { z } from 'zod';
import { formatCoordinates, MAX_DEGREES_BY_AXIS, roundDegrees, type Axis } from '../geometry';
import type { LocationFields } from '../model';
import { appendSuffix, cleanMultilineText, cleanSingleLineText, truncateText } from '../text';
import { emailSchema } from './email';
import { homepageSchema } from './homepage';
import { MAX_LENGTHS } from './maxLengths';
import { phoneSchema } from './phone';
import { convertEmptyToNull, createTextSchema } from './textSchema';

export const RANGE_MESSAGE_BY_AXIS: Record<Axis, string> = {
  latitude: 'Latitude must be between −90 and 90',
  longitude: 'Longitude must be between −180 and 180',
};

function createCoordinateSchema(axis: Axis): z.ZodNumber {
  const maxDegrees = MAX_DEGREES_BY_AXIS[axis];
  return z
    .number()
    .refine((degrees) => Math.abs(degrees) <= maxDegrees, RANGE_MESSAGE_BY_AXIS[axis])
    .overwrite(roundDegrees);
}

export const latitudeSchema = createCoordinateSchema('latitude');
export const longitudeSchema = createCoordinateSchema('longitude');
export const locationNameSchema = createTextSchema(cleanSingleLineText, MAX_LENGTHS.locationName);
export const addressSchema = createTextSchema(cleanSingleLineText, MAX_LENGTHS.address).transform(
  convertEmptyToNull,
);
export const infoTextSchema = createTextSchema(cleanMultilineText, MAX_LENGTHS.infoText).transform(
  convertEmptyToNull,
);

export function getDefaultLocationName(
  location: Pick<LocationFields, 'address' | 'latitude' | 'longitude'>,
): string {
  return location.address === null
    ? `Place at ${formatCoordinates(location, 'decimal')}`
    : truncateText(location.address, MAX_LENGTHS.locationName);
}

export function getConflictCopyName(name: string): string {
  return appendSuffix(name, ' (conflict copy)', MAX_LENGTHS.locationName);
}

/** Turns the editor's values, in which absent text is '', into stored fields. */
export const locationFormSchema = z
  .object({
    name: locationNameSchema,
    latitude: latitudeSchema,
    longitude: longitudeSchema,
    address: addressSchema,
    categoryId: z.string().nullable(),
    homepage: homepageSchema,
    phone: phoneSchema,
    email: emailSchema,
    infoText: infoTextSchema,
    isFavorite: z.boolean(),
  })
  .overwrite((fields) => ({ ...fields, name: fields.name || getDefaultLocationName(fields) }));

export type LocationFormValues = z.input<typeof locationFormSchema>;
export type LocationFormFields = z.output<typeof locationFormSchema>;
