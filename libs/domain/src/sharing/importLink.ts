import { countCodePoints, removeInvisibleCharacters, truncateText } from '../text';
import { findMaxLength } from '../text/findMaxLength';
import { decodePercentEscapes } from '../urls/decodePercentEscapes';
import {
  decodePayload,
  encodePayload,
  type PayloadResult,
  type SharedLocation,
} from './sharePayload';

export const MAX_LINK_LENGTH = 8000;

// Mail programs add a final slash or a query, and some escape the #.
const LINK_PREFIX = /^(?:https?:\/\/[^/?#]+\/|pinfold:\/*)import\/?(?:\?[^#]*)?(?:#|%23)/i;
// Line breaks, the > of a quoted reply, and the = of padding or of a soft line break.
const LINE_WRAP_CHARACTERS = /[\s>=]/g;

export interface ImportLink {
  url: string;
  isInfoTextShortened: boolean;
  isHomepageOmitted: boolean;
}

export function buildLandingPageUrl(linkOrigin: string): string {
  return `${linkOrigin}/import`;
}

/** Finds the longest truncation of `text` that `isAccepted`. */
function findLongestText(text: string, isAccepted: (text: string) => boolean): string | null {
  const maxLength = findMaxLength(countCodePoints(text), (length) =>
    isAccepted(truncateText(text, length)),
  );
  return maxLength === 0 ? null : truncateText(text, maxLength);
}

/** At their limits, all fields but `homepage` and `infoText` fit `MAX_LINK_LENGTH` together. */
export function buildImportLink(linkOrigin: string, location: SharedLocation): ImportLink {
  function buildUrl(homepage: string | null, infoText: string | null): string {
    const fragment = encodePayload({ ...location, homepage, infoText });
    return `${buildLandingPageUrl(linkOrigin)}#${fragment}`;
  }

  function isWithinLimit(homepage: string | null, infoText: string | null): boolean {
    return buildUrl(homepage, infoText).length <= MAX_LINK_LENGTH;
  }

  // A shortened homepage would open the wrong page, so it is kept whole or not at all.
  const homepage = isWithinLimit(location.homepage, null) ? location.homepage : null;
  const infoText = isWithinLimit(homepage, location.infoText)
    ? location.infoText
    : findLongestText(location.infoText ?? '', (text) => isWithinLimit(homepage, text));

  return {
    url: buildUrl(homepage, infoText),
    isInfoTextShortened: infoText !== location.infoText,
    isHomepageOmitted: homepage !== location.homepage,
  };
}

/** Returns null unless `url` is an https or pinfold: import link with a fragment. */
export function getImportFragment(url: string): string | null {
  return LINK_PREFIX.test(url) ? url.replace(LINK_PREFIX, '') : null;
}

export function parseImportFragment(fragment: string): PayloadResult {
  // The bound keeps huge input cheap, and leaves room for escaped line breaks.
  const text = decodePercentEscapes(fragment.slice(0, 2 * MAX_LINK_LENGTH));
  const unwrappedText = removeInvisibleCharacters(text).replace(LINE_WRAP_CHARACTERS, '');
  // Punctuation or a tracking parameter may follow the payload.
  const [base64url = ''] = unwrappedText.split(/[^\w-]/, 1);
  return base64url.length > MAX_LINK_LENGTH
    ? { ok: false, errorCode: 'unreadable' }
    : decodePayload(base64url);
}
