const SURROGATE_PAIR_OR_INVALID_UNIT = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Removes NUL and lone surrogates, which PostgreSQL and UTF-8 cannot hold. */
function removeInvalidCharacters(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_INVALID_UNIT, '$1');
}

/** Removes zero-width characters and direction marks. Not for prose: emoji and Persian need them. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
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
