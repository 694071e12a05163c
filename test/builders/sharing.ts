import type { SharedLocation } from '@pinfold/domain';
import { encodeURL } from 'js-base64';

export function buildSharedLocation(overrides: Partial<SharedLocation> = {}): SharedLocation {
  return {
    name: 'Harbour Café',
    latitude: 38.7063,
    longitude: -9.1447,
    address: null,
    homepage: null,
    phone: null,
    email: null,
    infoText: null,
    categoryName: null,
    ...overrides,
  };
}

/** The fragment of an import link. Unlike the app's encoder, it accepts invalid `overrides`. */
export function encodeTestPayload(overrides: object = {}): string {
  const { name, latitude, longitude } = buildSharedLocation();
  return encodeURL(
    JSON.stringify({ version: 1, name, lat: latitude, lng: longitude, ...overrides }),
  );
}
