import { COORDINATE_DECIMAL_COUNT } from '../geometry';
import { splitLink } from './linkParts';
import { MAP_PROVIDERS, SHORT_LINK } from './mapProviders';
import { cleanInput } from './normalizeNotation';
import { parsePlainPair } from './parsePlainPair';
import { createFailure, type CoordinatePairResult } from './parseResult';

// A typed link may have a space after the comma of its pair.
const SPACE_INSIDE_PAIR = /([=:]-?[\d.]+,) (?=[-\d])/g;
const LINK_PREFIX = /^(?:.*?https?:\/\/|[([<"'“‘]*)(?:www\.)?/i;
const TRAILING_PUNCTUATION = /[.,;:!?)\]>"'”’]{1,4}$/;
// A link that was shortened for display can end in the middle of a number.
const ELLIPSIS = /\d[.,]?(?:…|\.{3})/;
// Java and JavaScript write a coordinate near 0 as 5.0E-4 or 9e-7.
const NUMBER_WITH_EXPONENT = /\d(?:\.\d+)?e-\d{1,2}(?![\d.])/gi;
// As in "loc:1.5,2.5", "Name@1.5,2.5" and "1.5,2.5(Name)".
const POSITION_LABEL = /^loc:|^[^(]*@|\(.+$/gi;

/** Returns null for a `candidate` that is a name or an address. */
function parseCandidate(candidate = ''): CoordinatePairResult | null {
  const text = cleanInput(candidate.replace(/^\(|\)$/g, '').replace(POSITION_LABEL, ''));
  // In a link, the comma between two integers is never a decimal comma.
  const result = parsePlainPair(text.replace(/^(-?\d+),(\d+)$/, '$1, $2'));
  const isPair = result.ok || !['unrecognized', 'incompletePair'].includes(result.errorCode);
  // A search for "24/7" is not a position.
  return isPair && /[.,°]/.test(text) ? result : null;
}

function parseWord(word: string): CoordinatePairResult | null {
  const link = word.replace(LINK_PREFIX, '').replace(TRAILING_PUNCTUATION, '');
  if (SHORT_LINK.test(link)) {
    return createFailure('shortLink');
  }
  const provider = MAP_PROVIDERS.find(({ pattern }) => pattern.test(link));
  if (provider === undefined) {
    return null;
  }
  if (ELLIPSIS.test(word)) {
    return createFailure('truncatedLink');
  }
  const decimalLink = link.replace(NUMBER_WITH_EXPONENT, (number) =>
    Number(number).toFixed(COORDINATE_DECIMAL_COUNT),
  );
  const results = provider.listCandidates(splitLink(decimalLink)).map(parseCandidate);
  return results.find((result) => result !== null) ?? createFailure('linkWithoutPosition');
}

/** Parses the map link anywhere in clean `input`. Returns null if there is none. */
export function parseMapLink(input: string): CoordinatePairResult | null {
  const words = input.replace(SPACE_INSIDE_PAIR, '$1').split(' ');
  const results = words.flatMap((word) => parseWord(word) ?? []);
  // Mail programs repeat a link after its text, so only links that disagree are an error.
  const distinctResults = new Set(results.map((result) => JSON.stringify(result)));
  return distinctResults.size > 1 ? createFailure('multipleLinks') : (results[0] ?? null);
}
