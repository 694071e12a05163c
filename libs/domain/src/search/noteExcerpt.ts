import type { Location } from '../model';
import { cleanSingleLineText } from '../text';
import { foldSearchText } from './foldSearchText';
import { getSearchWords } from './searchWords';
import { getSearchEntry } from './searchEntries';

/** The characters before the match that leave room for it on a row's one line. */
const MAX_LEAD_LENGTH = 24;
const MAX_WIDE_LEAD_LENGTH = 8;
const WIDE_CHARACTER = /[\u2E80-\uFFFF]/;

/** Converts an index in the folded form of `text`, whose length differs, to one in `text`. */
function findUnfoldedIndex(text: string, foldedIndex: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldSearchText(text.slice(0, middle)).length <= foldedIndex) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function shortenLead(lead: string): string {
  const isWide = WIDE_CHARACTER.test(lead.slice(-MAX_WIDE_LEAD_LENGTH));
  const maxLength = isWide ? MAX_WIDE_LEAD_LENGTH : MAX_LEAD_LENGTH;
  if (lead.length <= maxLength) {
    return lead;
  }
  const shortenedLead = Array.from(lead)
    .slice(-Math.ceil((maxLength * 2) / 3))
    .join('');
  return `…${shortenedLead.slice(shortenedLead.indexOf(' ') + 1)}`;
}

/**
 * The info text from just before a word of `query` that the name and the address lack, on one line.
 * Null if those two explain the match.
 */
export function getNoteExcerpt(location: Location, query: string): string | null {
  const { text, addressEnd } = getSearchEntry(location);
  const noteWord = getSearchWords(query).find((word) => text.indexOf(word) > addressEnd);
  if (noteWord === undefined) {
    return null;
  }
  const note = cleanSingleLineText(location.infoText ?? '');
  const matchIndex = findUnfoldedIndex(note, foldSearchText(note).indexOf(noteWord));
  return shortenLead(note.slice(0, matchIndex)) + note.slice(matchIndex);
}
