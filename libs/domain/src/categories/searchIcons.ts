import {
  getIconTerms,
  isPrefixOfWordOrPlural,
  isWordOrPlural,
  splitWords,
  type IconTerm,
  type SearchableIcon,
} from './iconTerms';

// Each score outweighs all those after it. A term's index, which is subtracted, breaks ties.
const WHOLE_WORD_SCORE = 200;
const PREFIX_SCORE = 100;
const SINGLE_WORD_TERM_SCORE = 20;

function scoreTerm({ words, index }: IconTerm, queryWord: string): number {
  if (!words.some((word) => isPrefixOfWordOrPlural(queryWord, word))) {
    return 0;
  }
  const isWholeWord = words.some((word) => isWordOrPlural(queryWord, word));
  const matchScore = isWholeWord ? WHOLE_WORD_SCORE : PREFIX_SCORE;
  return matchScore + (words.length === 1 ? SINGLE_WORD_TERM_SCORE : 0) - index;
}

/** Returns one score for each of `queryWords` that `icon` matches. */
function scoreWords(icon: SearchableIcon, queryWords: readonly string[]): number[] {
  return queryWords
    .map((queryWord) => Math.max(...getIconTerms(icon).map((term) => scoreTerm(term, queryWord))))
    .filter((score) => score > 0);
}

/** Returns the icons that match the most words of `query`, best first. */
export function searchIcons<Icon extends SearchableIcon>(
  icons: readonly Icon[],
  query: string,
): Icon[] {
  const queryWords = splitWords(query);
  const matches = icons.map((icon) => ({ icon, scores: scoreWords(icon, queryWords) }));
  const requiredWordCount = Math.max(1, ...matches.map(({ scores }) => scores.length));
  return matches
    .filter(({ scores }) => scores.length === requiredWordCount)
    .map(({ icon, scores }) => ({ icon, totalScore: scores.reduce((sum, score) => sum + score) }))
    .sort((first, second) => second.totalScore - first.totalScore)
    .map(({ icon }) => icon);
}
