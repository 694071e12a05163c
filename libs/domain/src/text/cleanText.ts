const SURROGATE_PAIR_OR_INVALID_UNIT = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// After a Persian or Indic letter, a zero-width joiner or non-joiner is part of the spelling.
const JOINERS_OUTSIDE_WORDS = /(?<![\u0620-\u064A\u0671-\u06D3\u0904-\u0DFF])[\u200C-\u200D]/g;

/** Removes NUL and lone surrogates, which PostgreSQL and UTF-8 cannot hold. */
function removeInvalidCharacters(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_INVALID_UNIT, '$1');
}

/** Removes zero-width characters and direction marks. Not for prose, which needs them. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(JOINERS_OUTSIDE_WORDS, '');
}

function trimText(text: string): string {
  return removeInvisibleCharacters(text).trim() === '' ? '' : text.trim();
}

export function cleanMultilineText(text: string): string {
  return trimText(removeInvalidCharacters(text).replace(/\r\n?/g, '\n'));
}

export function cleanSingleLineText(text: string): string {
  return trimText(removeInvalidCharacters(text).replace(/[\s\u0085]+/g, ' '));
}
