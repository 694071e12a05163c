import type { DisplayCategory, Location } from '../model';
import { getSearchWords, WORD_SEPARATORS } from './searchWords';
import type { SearchEntry } from './searchEntries';

// Where a query word was found. Lower is better.
const NAME_FIRST_WORD_RANK = 1;
const NAME_START_RANK = 2;
const NAME_WORD_RANK = 3;
const CATEGORY_WORD_RANK = 4;
const INSIDE_NAME_RANK = 5;
const ADDRESS_WORD_RANK = 6;
const INFO_TEXT_WORD_RANK = 7;
const ELSEWHERE_RANK = 8;
const ABSENT_RANK = 9;

// Without a JIT, a property lookup is faster than `Set.has`.
const IS_SEPARATOR = Object.fromEntries(
  Array.from(WORD_SEPARATORS, (character) => [character, true]),
);

/** A query word, with everything about it that is the same for all entries. */
export interface SearchTerm {
  word: string;
  /** Finds a later occurrence that starts a word. Null for one letter, which is in nearly all text. */
  spacedWord: string | null;
  /** Null if no category has the word, which saves a lookup for each entry. */
  rankByCategoryId: ReadonlyMap<string | null, number> | null;
}

function rankCategory({ name }: DisplayCategory, word: string): number {
  const nameWords = getSearchWords(name);
  if (nameWords.some((nameWord) => nameWord.startsWith(word))) {
    return CATEGORY_WORD_RANK;
  }
  return nameWords.some((nameWord) => nameWord.includes(word)) ? ELSEWHERE_RANK : ABSENT_RANK;
}

export function buildSearchTerm(word: string, categories: readonly DisplayCategory[]): SearchTerm {
  const ranks = new Map(categories.map((category) => [category.id, rankCategory(category, word)]));
  const isInCategory = [...ranks.values()].some((rank) => rank !== ABSENT_RANK);
  return {
    word,
    spacedWord: word.length > 1 ? ` ${word}` : null,
    rankByCategoryId: isInCategory ? ranks : null,
  };
}

/** `index` is that of the term's first occurrence in the entry's text. */
function rankText(entry: SearchEntry, term: SearchTerm, index: number): number {
  const { text, nameEnd } = entry;
  if (index === 0) {
    return IS_SEPARATOR[text[term.word.length] ?? ''] ? NAME_FIRST_WORD_RANK : NAME_START_RANK;
  }
  let wordIndex = index;
  if (!IS_SEPARATOR[text[index - 1] ?? '']) {
    wordIndex = term.spacedWord === null ? -1 : text.indexOf(term.spacedWord, index);
  }
  if (index < nameEnd) {
    return wordIndex !== -1 && wordIndex < nameEnd ? NAME_WORD_RANK : INSIDE_NAME_RANK;
  }
  if (wordIndex === -1) {
    return ELSEWHERE_RANK;
  }
  return wordIndex < entry.addressEnd ? ADDRESS_WORD_RANK : INFO_TEXT_WORD_RANK;
}

/** The sum of the ranks of `terms`, at least 1; null if `entry` lacks one of them. */
function rankEntry(entry: SearchEntry, terms: readonly SearchTerm[]): number | null {
  let rankSum = 0;
  // Without a JIT, `for…of` would allocate an iterator for each entry.
  for (let termIndex = 0; termIndex < terms.length; termIndex += 1) {
    const term = terms[termIndex] as SearchTerm;
    const index = entry.text.indexOf(term.word);
    let rank = index === -1 ? ABSENT_RANK : rankText(entry, term, index);
    if (rank > CATEGORY_WORD_RANK && term.rankByCategoryId) {
      const ranks = term.rankByCategoryId;
      const categoryRank = ranks.get(entry.categoryId) ?? ranks.get(null) ?? rank;
      rank = categoryRank < rank ? categoryRank : rank;
    }
    if (rank === ABSENT_RANK) {
      return null;
    }
    rankSum += rank;
  }
  return rankSum;
}

/** The locations that have all of `terms`, best first. A name that equals the query is the best. */
export function sortByRank(
  entries: readonly SearchEntry[],
  terms: readonly SearchTerm[],
  foldedQuery: string,
): Location[] {
  const queryLength = foldedQuery.length;
  // A bucket for each rank orders the matches without a comparison sort.
  const locationsByRank: Location[][] = [];
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex += 1) {
    const entry = entries[entryIndex] as SearchEntry;
    const rank = rankEntry(entry, terms);
    if (rank !== null) {
      const isWholeName = entry.nameEnd === queryLength && entry.text.startsWith(foldedQuery);
      (locationsByRank[isWholeName ? 0 : rank] ??= []).push(entry.location);
    }
  }
  // `flat` copies one element at a time, which is several times slower.
  return new Array<Location>().concat(...Object.values(locationsByRank));
}
