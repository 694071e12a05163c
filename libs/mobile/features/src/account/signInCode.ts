import { convertArabicDigits } from '@pinfold/domain';

export const SIGN_IN_CODE_LENGTH = 6;

/**
 * Returns the code after its input changed from `previousCode` to `text`. Digits that do not fit
 * after `previousCode` replace it, so that a paste or a second attempt needs no deleting first.
 */
export function parseSignInCode(text: string, previousCode: string): string {
  const digits = convertArabicDigits(text.normalize('NFKC')).replace(/\D/g, '');
  const isReplacement = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isReplacement ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
