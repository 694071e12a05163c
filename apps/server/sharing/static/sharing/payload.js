// Reads version 1 of the format in docs/sharing.md, as libs/domain/src/sharing does in the app.

const PAYLOAD_VERSION = 1;
const LINE_WRAP_CHARACTERS = /[\s>=\p{Cf}]/gu;

/** Text that breaks one of these rules is dropped; the location is still useful without it. */
const PATTERN_BY_DROPPABLE_FIELD = {
  homepage: /^https?:\/\/[^\s/?#@\\]+(?:[/?#]\S*)?$/i,
  phone: /^[ +()-]*(?:\d[ +()-]*){4,20}$/,
  email: /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  categoryName: /./,
};

function extractBase64Url(fragment) {
  return decodeURIComponent(fragment)
    .replace(LINE_WRAP_CHARACTERS, '')
    .split(/[^\w-]/, 1)[0];
}

function decodeJson(fragment, maxLength) {
  try {
    const base64url = extractBase64Url(fragment).slice(0, maxLength);
    const binary = atob(base64url.replaceAll('-', '+').replaceAll('_', '/'));
    const bytes = Uint8Array.from(binary, (character) => character.charCodeAt(0));
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

/** Returns '' for an absent or dropped field, and null for one that makes the link unreadable. */
function readTextField(payload, fieldName, maxLength) {
  const value = payload[fieldName] ?? '';
  if (typeof value !== 'string') {
    return null;
  }
  // encodeURIComponent throws on a lone surrogate.
  const text = value.replace(/\p{Cs}/gu, '').trim();
  const isWithinLimit = [...text].length <= maxLength;
  const pattern = PATTERN_BY_DROPPABLE_FIELD[fieldName];
  if (pattern) {
    return isWithinLimit && pattern.test(text) ? text : '';
  }
  return isWithinLimit ? text : null;
}

function isCoordinate(value, maxDegrees) {
  return typeof value === 'number' && Math.abs(value) <= maxDegrees;
}

/** Returns `{ location }`, or `{ errorCode }` with 'unreadable' or 'newerVersion'. */
export function parseFragment(fragment, { maxLinkLength, maxLengthByField }) {
  const payload = decodeJson(fragment, maxLinkLength) ?? {};
  const { version, lat, lng } = payload;
  if (Number.isInteger(version) && version > PAYLOAD_VERSION) {
    return { errorCode: 'newerVersion' };
  }
  const textFields = Object.fromEntries(
    Object.entries(maxLengthByField).map(([fieldName, maxLength]) => [
      fieldName,
      readTextField(payload, fieldName, maxLength),
    ]),
  );
  const isValid =
    version === PAYLOAD_VERSION &&
    isCoordinate(lat, 90) &&
    isCoordinate(lng, 180) &&
    textFields.name !== '' &&
    !Object.values(textFields).includes(null);
  return isValid ? { location: { ...textFields, lat, lng } } : { errorCode: 'unreadable' };
}
