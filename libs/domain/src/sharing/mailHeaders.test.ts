import { buildSubject, createFileNameGenerator } from './mailHeaders';

it.each([
  [['Pier 7'], 'Pier 7'],
  [['Pier 7', 'Kiosk'], 'Pier 7 and Kiosk'],
  [['Pier 7', 'Kiosk', 'Cove'], 'Pier 7 and 2 more places'],
])('gives %j the subject %j', (names, expectedSubject) => {
  expect(buildSubject(names)).toBe(expectedSubject);
});

it('keeps line breaks and control characters out of the subject', () => {
  expect(buildSubject(['Pier\r\nBcc: a@example.com\u001B\u2028'])).toBe('Pier Bcc: a@example.com');
});

it.each([
  ['Harbour Café', 'Harbour Café.jpg'],
  ['寿司 🍣', '寿司 🍣.jpg'],
  ['Trip: 24/7 "bar" #1?', 'Trip 24 7 bar 1.jpg'],
  ['../../notes', 'notes.jpg'],
  ['photo\u202Egpj', 'photo gpj.jpg'],
  ['???', 'Photo.jpg'],
  ['Aux', 'Photo Aux.jpg'],
])('names the cover of %j %j', (name, expectedFileName) => {
  expect(createFileNameGenerator()(name)).toBe(expectedFileName);
});

it('keeps the file name of the longest name within 255 bytes', () => {
  const fileName = createFileNameGenerator()('🍕'.repeat(120));

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

it('numbers file names that differ only in case or Unicode form', () => {
  const names = ['Café', 'CAFÉ', 'Café 2', 'Cafe\u0301'];

  expect(names.map(createFileNameGenerator())).toEqual([
    'Café.jpg',
    'CAFÉ 2.jpg',
    'Café 2 2.jpg',
    'Café 3.jpg',
  ]);
});
