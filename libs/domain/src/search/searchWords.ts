import { foldSearchText } from './foldSearchText';

// "&", "+" and "#" are absent on purpose: "B&B" is one word.
export const WORD_SEPARATORS = ' \n\t\r,.;:!?/()"“”„«»、。・「」،‐–—-';

const SEPARATOR_RUN = new RegExp(`[${WORD_SEPARATORS}]+`);

/** The distinct, folded words of `text`. */
export function getSearchWords(text: string): string[] {
  return [...new Set(foldSearchText(text).split(SEPARATOR_RUN))].filter((word) => word !== '');
}
