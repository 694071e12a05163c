import { homepageSchema } from './homepage';

it.each([
  ['example.com', 'https://example.com'],
  ['  www.example.com\n', 'https://www.example.com'],
  ['example.com/кафе', 'https://example.com/кафе'],
  ['Example.com:8080/menu', 'https://Example.com:8080/menu'],
  ['Http://example.com', 'http://example.com'],
  ['//example.com', 'https://example.com'],
  ['\u200Eexample.com\u200B', 'https://example.com'],
  ['example.com/wine list.pdf', 'https://example.com/wine%20list.pdf'],
  ['example.com/?next=https://other.example', 'https://example.com/?next=https://other.example'],
  ['example.com/کتاب\u200Cخانه', 'https://example.com/کتاب\u200Cخانه'],
  [' ', null],
])('stores %j as %j', (input, expected) => {
  expect(homepageSchema.parse(input)).toBe(expected);
});

it.each(['javascript:alert(1)', 'mailto:name@example.com', 'file:///notes.txt'])(
  'names the allowed schemes for %j',
  (input) => {
    expect(homepageSchema.safeParse(input).error.issues).toMatchObject([
      { message: 'A website starts with http:// or https://' },
    ]);
  },
);

it.each(['not a url', 'example', 'name@example.com', 'https:/example.com', 'tel:12345'])(
  'gives an example for %j',
  (input) => {
    expect(homepageSchema.safeParse(input).error.issues).toMatchObject([
      { message: 'Enter a website like example.com' },
    ]);
  },
);

it.each(['“example.com”', '«example.com»', 'example.com…', '「example.com」'])(
  'rejects the punctuation in the host of %j',
  (input) => {
    expect(homepageSchema.safeParse(input).success).toBe(false);
  },
);
