export const SIGN_IN_CODE_LENGTH = 6;

// The number pad types these in Arabic and Persian locales. Both ranges start at a multiple of 16.
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/**
 * Returns the code after its input changed from `previousCode` to `text`. Digits that do not fit
 * after `previousCode` replace it, so that a paste or a second attempt needs no deleting first.
 */
export function parseSignInCode(text: string, previousCode: string): string {
  const digits = text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
  const isReplacement = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isReplacement ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
