import type { Location } from '../model';
import { cleanSingleLineText } from '../text';
import { findMaxLength } from '../text/findMaxLength';
import { foldSearchText } from './foldSearchText';
import { getSearchWords } from './searchWords';
import { getSearchEntry } from './searchEntries';

/** The characters before the match that leave room for it on a row's one line. */
const MAX_PREFIX_LENGTH = 24;
const MAX_WIDE_PREFIX_LENGTH = 8;
const WIDE_CHARACTER = /[\u2E80-\uFFFF]/;

/** Converts an index in the folded form of `text`, whose length differs, to one in `text`. */
function findUnfoldedIndex(text: string, foldedIndex: number): number {
  return findMaxLength(
    text.length,
    (length) => foldSearchText(text.slice(0, length)).length <= foldedIndex,
  );
}

function shortenPrefix(prefix: string): string {
  const isWide = WIDE_CHARACTER.test(prefix.slice(-MAX_WIDE_PREFIX_LENGTH));
  const maxLength = isWide ? MAX_WIDE_PREFIX_LENGTH : MAX_PREFIX_LENGTH;
  if (prefix.length <= maxLength) {
    return prefix;
  }
  const shortenedPrefix = Array.from(prefix)
    .slice(-Math.ceil((maxLength * 2) / 3))
    .join('');
  return `…${shortenedPrefix.slice(shortenedPrefix.indexOf(' ') + 1)}`;
}

/**
 * The info text from just before a word of `query` that the name and the address lack, on one line.
 * Null if those two explain the match.
 */
export function getInfoTextExcerpt(location: Location, query: string): string | null {
  const { text, addressEnd } = getSearchEntry(location);
  const matchedWord = getSearchWords(query).find((word) => text.indexOf(word) > addressEnd);
  if (matchedWord === undefined) {
    return null;
  }
  const infoText = cleanSingleLineText(location.infoText ?? '');
  const matchIndex = findUnfoldedIndex(infoText, foldSearchText(infoText).indexOf(matchedWord));
  return shortenPrefix(infoText.slice(0, matchIndex)) + infoText.slice(matchIndex);
}
