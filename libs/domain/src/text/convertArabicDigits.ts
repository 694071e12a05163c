// Both ranges start at a multiple of 16, so the low four bits are the digit's value.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Replaces the digits of Arabic and Persian keyboards with ASCII ones. */
export function convertArabicDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
