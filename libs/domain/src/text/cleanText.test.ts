import { cleanMultilineText, cleanSingleLineText } from './cleanText';

it('removes NUL and lone surrogates', () => {
  expect(cleanSingleLineText('a\0b\uD83Cc\uDF55 🍕')).toBe('abc 🍕');
});

it('joins pasted lines with one space', () => {
  expect(cleanSingleLineText('Rua do Cais 14\r\n\tLisbon')).toBe('Rua do Cais 14 Lisbon');
});

it('keeps the zero-width non-joiner in Persian text', () => {
  expect(cleanSingleLineText('کتاب\u200Cفروشی')).toBe('کتاب\u200Cفروشی');
});

it('converts Windows line endings in multiline text', () => {
  expect(cleanMultilineText('first\r\nsecond\r\n')).toBe('first\nsecond');
});
