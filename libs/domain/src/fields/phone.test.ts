import { phoneSchema } from './phone';

function getErrorMessage(input) {
  return phoneSchema.safeParse(input).error.issues[0].message;
}

it.each([
  ['no-break spaces', '+351\u00A021\u202F000', '+351 21 000'],
  ['direction marks', '\u202A+1 312 555 0100\u202C', '+1 312 555 0100'],
  ['typographic dashes', '312\u2011555\u20130100', '312-555-0100'],
  ['full-width characters', '（０３）１２３４', '(03)1234'],
  ['Arabic-Indic digits', '٠١٢٣ ۴۵۶', '0123 456'],
  ['a tel: prefix', 'tel:+13125550100', '+13125550100'],
])('cleans a number with %s', (_description, input, expected) => {
  expect(phoneSchema.parse(input)).toBe(expected);
});

it.each(['555 0100 ext. 12', '555 0100 x12', '+13125550100;ext=12', '555 0100 (ext 12)'])(
  'names the extension in %j',
  (input) => {
    expect(getErrorMessage(input)).toMatch(/extension/);
  },
);

it('names the allowed characters for letters', () => {
  expect(getErrorMessage('1-800-FLOWERS')).toBe('Use only digits, spaces and + ( ) -');
});

it('names the digit count for a short number', () => {
  expect(getErrorMessage('+12')).toBe('A phone number has 4 to 20 digits');
});
