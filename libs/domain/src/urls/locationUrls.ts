import { formatCoordinate, type Coordinates } from '../geometry';

const CHARACTERS_ILLEGAL_IN_URL = /[^\w\-.~:/?#[\]@!$&'()*+,;=%]+|%(?![\da-f]{2})/gi;

export function buildRouteUrl(destination: Coordinates): string {
  const latitude = formatCoordinate(destination.latitude, 'latitude', 'decimal');
  const longitude = formatCoordinate(destination.longitude, 'longitude', 'decimal');
  return `https://www.google.com/maps/dir/?api=1&destination=${latitude},${longitude}`;
}

/** Returns `homepage` with its path percent-encoded, or null unless it is http or https. */
export function buildHomepageUrl(homepage: string): string | null {
  const [, scheme, host, path = ''] = /^(https?):\/\/([^/?#]+)(.*)$/i.exec(homepage) ?? [];
  if (scheme === undefined) {
    return null;
  }
  const encodedPath = path.replace(CHARACTERS_ILLEGAL_IN_URL, (text) => encodeURIComponent(text));
  // Android matches an intent's scheme case-sensitively.
  return `${scheme.toLowerCase()}://${host}${encodedPath}`;
}

export function buildPhoneUrl(phone: string): string {
  // In "+44 (0)20 …" the trunk prefix is not dialed after the country code.
  const dialedNumber = phone.replace(/(\d[ )-]*)\(0\)/, '$1');
  return `tel:${dialedNumber.replace(/[^\d+]/g, '')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

/** The homepage as people say it: without the scheme or a final slash. */
export function formatHomepage(homepage: string): string {
  return homepage.replace(/^https?:\/\//i, '').replace(/\/$/, '');
}
