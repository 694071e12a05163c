import type { DisplayCategory, Location } from '../model';
import { foldSearchText } from './foldSearchText';
import { getQueryWords, WORD_SEPARATORS } from './queryWords';
import { getSearchEntries, type SearchEntry } from './searchEntries';

/** Where a query word was found. Lower is better, and a location's rank is the sum for all words. */
const RANKS = {
  nameFirstWord: 1,
  nameStart: 2,
  nameWordStart: 3,
  categoryWordStart: 4,
  insideName: 5,
  addressWordStart: 6,
  noteWordStart: 7,
  elsewhere: 8,
  absent: Infinity,
};

const SEPARATORS = new Set(WORD_SEPARATORS);

/** The index of an occurrence of `word` that starts a word of `text`, or -1. */
function findWordStart(text: string, word: string, firstIndex: number): number {
  return firstIndex === 0 || SEPARATORS.has(text.charAt(firstIndex - 1))
    ? firstIndex
    : text.indexOf(` ${word}`, firstIndex);
}

function rankInEntry({ text, nameEnd, addressEnd }: SearchEntry, word: string): number {
  const firstIndex = text.indexOf(word);
  if (firstIndex === -1) {
    return RANKS.absent;
  }
  if (firstIndex === 0) {
    return SEPARATORS.has(text.charAt(word.length)) ? RANKS.nameFirstWord : RANKS.nameStart;
  }
  const wordIndex = findWordStart(text, word, firstIndex);
  if (firstIndex < nameEnd) {
    return wordIndex !== -1 && wordIndex < nameEnd ? RANKS.nameWordStart : RANKS.insideName;
  }
  if (wordIndex === -1) {
    return RANKS.elsewhere;
  }
  return wordIndex < addressEnd ? RANKS.addressWordStart : RANKS.noteWordStart;
}

function rankInCategory({ name }: DisplayCategory, word: string): number {
  const text = foldSearchText(name);
  const firstIndex = text.indexOf(word);
  if (firstIndex === -1) {
    return RANKS.absent;
  }
  return findWordStart(text, word, firstIndex) === -1 ? RANKS.elsewhere : RANKS.categoryWordStart;
}

/** `buckets[rank]` holds the entries of that rank, which orders them without a comparison sort. */
type RankBuckets = SearchEntry[][];

/** Drops the entries that lack `word`, and adds its rank to that of the others. */
function applyWord(
  buckets: RankBuckets,
  word: string,
  categories: readonly DisplayCategory[],
): RankBuckets {
  const rankByCategoryId = new Map(
    categories.map((category) => [category.id, rankInCategory(category, word)]),
  );
  const uncategorizedRank = rankByCategoryId.get(null) ?? RANKS.absent;
  const nextBuckets: RankBuckets = [];

  buckets.forEach((entries, previousRank) => {
    entries.forEach((entry) => {
      const categoryRank = rankByCategoryId.get(entry.location.categoryId) ?? uncategorizedRank;
      const entryRank = rankInEntry(entry, word);
      const rank = entryRank < categoryRank ? entryRank : categoryRank;
      if (rank !== RANKS.absent) {
        (nextBuckets[previousRank + rank] ??= []).push(entry);
      }
    });
  });
  return nextBuckets;
}

/**
 * Returns the locations that have every word of `query` in their name, address, info text or
 * category, best match first. Equal matches keep the order of `locations`.
 */
export function searchLocations(
  locations: readonly Location[],
  categories: readonly DisplayCategory[],
  query: string,
): Location[] {
  const words = getQueryWords(query);
  let buckets = words.length > 0 ? [getSearchEntries(locations)] : [];
  for (const word of words) {
    if (buckets.length > 0) {
      buckets = applyWord(buckets, word, categories);
    }
  }

  const foldedQuery = foldSearchText(query).trim();
  const wholeNameMatches: Location[] = [];
  const otherMatches: Location[] = [];
  buckets.forEach((entries) => {
    entries.forEach(({ location, text, nameEnd }) => {
      const isWholeName = nameEnd === foldedQuery.length && text.startsWith(foldedQuery);
      (isWholeName ? wholeNameMatches : otherMatches).push(location);
    });
  });
  return wholeNameMatches.concat(otherMatches);
}
