import { memoizeByIdentity } from '../lists';
import { foldSearchText } from '../search';

export interface SearchableIcon {
  label: string;
  /** Singular English words or phrases, the most typical first. */
  keywords: readonly string[];
}

/** The label or one keyword of an icon. */
export interface IconTerm {
  words: string[];
  /** 0 for the label; keywords count from 1. */
  index: number;
}

export function splitWords(text: string): string[] {
  return foldSearchText(text).match(/[a-z]+/g) ?? [];
}

export const getIconTerms = memoizeByIdentity(({ label, keywords }: SearchableIcon): IconTerm[] =>
  [label, ...keywords].map((text, index) => ({ words: splitWords(text), index })),
);

function getPlural(word: string): string {
  if (/[^aeiou]y$/.test(word)) {
    return `${word.slice(0, -1)}ies`;
  }
  return /(s|x|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
}

// Stemming `inputWord` instead would equate "parking" with "park", and "news" with "new".
export function isWordOrPlural(inputWord: string, termWord: string): boolean {
  return (
    inputWord[0] === termWord[0] && (inputWord === termWord || inputWord === getPlural(termWord))
  );
}

export function isPrefixOfWordOrPlural(inputWord: string, termWord: string): boolean {
  return (
    inputWord[0] === termWord[0] &&
    (termWord.startsWith(inputWord) || getPlural(termWord).startsWith(inputWord))
  );
}
