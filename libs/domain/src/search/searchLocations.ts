import type { DisplayCategory, Location } from '../model';
import { foldSearchText } from './foldSearchText';
import { buildSearchTerm, sortByRank } from './ranking';
import { getSearchEntries } from './searchEntries';
import { getSearchWords } from './searchWords';

/** Bounds the work for a pasted page of text. */
const MAX_WORD_COUNT = 32;

/**
 * Returns the locations that have every word of `query` in their name, address, info text or
 * category, best match first. Equal matches keep the order of `locations`.
 */
export function searchLocations(
  locations: readonly Location[],
  categories: readonly DisplayCategory[],
  query: string,
): Location[] {
  // The longest word is the likeliest to be absent, which ends the work on an entry.
  const terms = getSearchWords(query)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => buildSearchTerm(word, categories));
  if (terms.length === 0) {
    return [];
  }
  return sortByRank(getSearchEntries(locations), terms, foldSearchText(query).trim());
}
