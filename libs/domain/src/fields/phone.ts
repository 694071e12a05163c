import { cleanSingleLineText, convertArabicDigits, removeInvisibleCharacters } from '../text';
import { MAX_LENGTHS } from './maxLengths';
import { convertEmptyToNull, createTextSchema } from './textSchema';

const MIN_DIGIT_COUNT = 4;
const MAX_DIGIT_COUNT = 20;
const UNICODE_DASHES = /[\u2010-\u2015\u2212\u30FC]/g;
const EXTENSION = /\d[ ,;(]*(?:x|ext|extension|#)[ .:=]*\d+\)?$/i;
const ALLOWED_CHARACTERS = /^[\d +()-]*$/;

function cleanPhone(text: string): string {
  return cleanSingleLineText(removeInvisibleCharacters(convertArabicDigits(text)))
    .normalize('NFKC')
    .replace(/^tel: ?/i, '')
    .replace(UNICODE_DASHES, '-');
}

function hasValidDigitCount(phone: string): boolean {
  const digitCount = phone.replace(/\D/g, '').length;
  return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
}

export const phoneSchema = createTextSchema(cleanPhone, MAX_LENGTHS.phone)
  .refine((phone) => !EXTENSION.test(phone), {
    abort: true,
    error: 'Leave out the extension. You can keep it in the notes.',
  })
  .regex(ALLOWED_CHARACTERS, { abort: true, error: 'Use only digits, spaces and + ( ) -' })
  .refine(
    (phone) => phone === '' || hasValidDigitCount(phone),
    `A phone number has ${MIN_DIGIT_COUNT} to ${MAX_DIGIT_COUNT} digits`,
  )
  .transform(convertEmptyToNull);
