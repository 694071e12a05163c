import { emailSchema } from './email';

it.each([
  ' hello@example.com ',
  '\u200Ehello@example.com',
  'mailto:hello@example.com?subject=Table',
  'mailto:hello%40example.com',
  'Harbour Café <hello@example.com>',
])('extracts the address from %j', (input) => {
  expect(emailSchema.parse(input)).toBe('hello@example.com');
});

it.each([
  'hello',
  'hello@example..com',
  'a@example.com, b@example.com',
  'a@example.com?bcc=b',
  'https://example.com/@harbour.cafe',
  'E-mail:hello@example.com',
  '(hello@example.com)',
  '“hello@example.com”',
])('rejects %j', (input) => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});
