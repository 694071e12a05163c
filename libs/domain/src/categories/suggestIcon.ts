import {
  getIconTerms,
  isWordOrPlural,
  splitWords,
  type IconTerm,
  type SearchableIcon,
} from './iconTerms';

// These qualify the subject of a name, as in "Best pizza in town", so any other match wins.
const GENERIC_WORDS = new Set(
  `area bar best cheap city club family favorite favourite food hidden hot late local night other
  outdoor quick secret shop special station store street summer top town trip weekend`.split(/\s+/),
);

interface TermMatch {
  term: IconTerm;
  /** The index of the name's word at which the term starts. */
  wordIndex: number;
}

function findWordIndex(nameWords: readonly string[], { words }: IconTerm): number {
  return nameWords.findIndex((_nameWord, startIndex) =>
    words.every((word, offset) => isWordOrPlural(nameWords[startIndex + offset] ?? '', word)),
  );
}

function getSpecificity({ words }: IconTerm): number {
  return GENERIC_WORDS.has(words.join(' ')) ? 0 : words.length;
}

function compareMatches(first: TermMatch, second: TermMatch): number {
  return (
    getSpecificity(second.term) - getSpecificity(first.term) ||
    first.wordIndex - second.wordIndex ||
    first.term.index - second.term.index
  );
}

/** Only whole words count, so that "Paris" and "Barcelona" suggest neither a park nor a bar. */
export function suggestIcon<Icon extends SearchableIcon>(
  icons: readonly Icon[],
  categoryName: string,
): Icon | undefined {
  const nameWords = splitWords(categoryName);
  if (nameWords.length === 0) {
    return undefined;
  }
  return icons
    .flatMap((icon) =>
      getIconTerms(icon).map((term) => ({ icon, term, wordIndex: findWordIndex(nameWords, term) })),
    )
    .filter(({ wordIndex }) => wordIndex >= 0)
    .sort(compareMatches)[0]?.icon;
}
