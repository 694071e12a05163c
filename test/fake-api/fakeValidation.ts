import type { LocationWrite } from '@pinfold/api-client';
import { latitudeSchema, locationNameSchema, longitudeSchema } from '@pinfold/domain';
import { z } from 'zod';
import { hasJpegStartMarker } from '../images';
import { buildErrorResponse } from './messages';

const locationSchema = z.object({
  name: locationNameSchema.min(1),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
});

export function validateLocation(write: LocationWrite) {
  const { error } = locationSchema.safeParse(write);
  return (
    error &&
    buildErrorResponse(400, 'invalid_request', { fieldErrors: z.flattenError(error).fieldErrors })
  );
}

export function validateJpeg(bytes: Uint8Array) {
  return hasJpegStartMarker(bytes) ? undefined : buildErrorResponse(400, 'invalid_photo');
}
