import { decode, encodeURL } from 'js-base64';
import { z } from 'zod';
import {
  addressSchema,
  categoryNameSchema,
  emailSchema,
  homepageSchema,
  infoTextSchema,
  latitudeSchema,
  locationNameSchema,
  longitudeSchema,
  phoneSchema,
} from '../fields';
import type { LocationFields } from '../model';

const PAYLOAD_VERSION = 1;

/** What an import link carries. */
export interface SharedLocation extends Omit<
  LocationFields,
  'categoryId' | 'coverPhotoId' | 'isFavorite'
> {
  categoryName: string | null;
}

export type PayloadErrorCode = 'unreadable' | 'newerVersion';

export type PayloadResult =
  { ok: true; location: SharedLocation } | { ok: false; errorCode: PayloadErrorCode };

const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

const payloadSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  name: locationNameSchema.min(1),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: optionalTextSchema.pipe(addressSchema),
  infoText: optionalTextSchema.pipe(infoTextSchema),
  // The location is still useful without these, so text that breaks their rules is dropped.
  homepage: optionalTextSchema.pipe(homepageSchema.catch(null)),
  phone: optionalTextSchema.pipe(phoneSchema.catch(null)),
  email: optionalTextSchema.pipe(emailSchema.catch(null)),
  categoryName: optionalTextSchema.transform(
    (name) => categoryNameSchema.safeParse(name).data ?? null,
  ),
});

const newerPayloadSchema = z.object({ version: z.int().gt(PAYLOAD_VERSION) });

/** Returns the base64url of the payload's JSON. */
export function encodePayload(location: SharedLocation): string {
  const payload: z.input<typeof payloadSchema> = {
    version: PAYLOAD_VERSION,
    name: location.name,
    lat: location.latitude,
    lng: location.longitude,
    address: location.address,
    homepage: location.homepage,
    phone: location.phone,
    email: location.email,
    infoText: location.infoText,
    categoryName: location.categoryName,
  };
  return encodeURL(JSON.stringify(payload, (_key, value: unknown) => value ?? undefined));
}

function decodeJson(base64url: string): unknown {
  try {
    return JSON.parse(decode(base64url));
  } catch {
    return undefined;
  }
}

export function decodePayload(base64url: string): PayloadResult {
  const json = decodeJson(base64url);
  const payload = payloadSchema.safeParse(json).data;
  if (payload === undefined) {
    const isNewer = newerPayloadSchema.safeParse(json).success;
    return { ok: false, errorCode: isNewer ? 'newerVersion' : 'unreadable' };
  }
  const { name, lat, lng, address, homepage, phone, email, infoText, categoryName } = payload;
  const details = { address, homepage, phone, email, infoText, categoryName };
  return { ok: true, location: { name, latitude: lat, longitude: lng, ...details } };
}
