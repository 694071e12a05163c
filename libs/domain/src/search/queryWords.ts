import { foldSearchText } from './foldSearchText';

// "&", "+" and "#" are absent on purpose: "B&B" is one word.
export const WORD_SEPARATORS = ' \n\t\r,.;:!?/()"“”„«»、。・「」،‐–—-';

const SEPARATOR_RUN = new RegExp(`[${WORD_SEPARATORS}]+`);

/** The distinct, folded words of `query`. */
export function getQueryWords(query: string): string[] {
  return [...new Set(foldSearchText(query).split(SEPARATOR_RUN))].filter((word) => word !== '');
}
