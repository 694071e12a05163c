import fc from 'fast-check';
import { countCodePoints } from '../text';
import { getConflictCopyName, locationFormSchema } from './locationFields';

function parseForm(values) {
  const emptyText = { name: '', address: '', homepage: '', phone: '', email: '', infoText: '' };
  return locationFormSchema.safeParse({
    ...emptyText,
    latitude: 45.5,
    longitude: -10,
    categoryId: null,
    isFavorite: false,
    ...values,
  });
}

it('defaults a blank name to the address', () => {
  expect(parseForm({ name: ' ', address: 'Rua do Cais 14' }).data.name).toBe('Rua do Cais 14');
});

it('defaults a blank name to the coordinates without an address', () => {
  expect(parseForm({}).data.name).toBe('Place at 45.500000, -10.000000');
});

it('shortens a default name to 120 code points', () => {
  expect(parseForm({ address: '🏠'.repeat(200) }).data.name).toBe(`${'🏠'.repeat(119)}…`);
});

it('stores absent text as null', () => {
  expect(parseForm({}).data).toMatchObject({
    address: null,
    homepage: null,
    phone: null,
    email: null,
    infoText: null,
  });
});

it('rounds coordinates to six decimals', () => {
  expect(parseForm({ latitude: 27.17514479831206 }).data.latitude).toBe(27.175145);
});

it.each([{ latitude: 90.000001 }, { longitude: -182.55 }, { latitude: NaN }])(
  'rejects %o',
  (values) => {
    expect(parseForm(values).success).toBe(false);
  },
);

it('states the limit and the length of oversized text', () => {
  expect(parseForm({ infoText: 'a'.repeat(5001) }).error.issues).toMatchObject([
    { message: 'Use at most 5,000 characters. This has 5,001.' },
  ]);
});

it.each(['name', 'address', 'homepage', 'phone', 'email', 'infoText'])(
  'leaves a stored %s unchanged when it is saved again',
  (fieldName) => {
    const schema = locationFormSchema.shape[fieldName];
    const fragments = fc.constantFrom(
      'a',
      '12',
      '.',
      '@',
      ' ',
      '\n',
      '\u200E',
      '\0',
      '\uD83C',
      '<',
      '>',
      'tel:',
      'a@b.co',
    );

    fc.assert(
      fc.property(fc.string({ unit: fragments }), (text) => {
        const storedValue = schema.safeParse(text).data ?? null;

        expect(schema.parse(storedValue ?? '')).toBe(storedValue);
      }),
      { seed: 1, numRuns: 1000 },
    );
  },
);

it('fits a conflict copy name into 120 code points', () => {
  const name = getConflictCopyName('🍕'.repeat(120));

  expect(countCodePoints(name)).toBe(120);
  expect(name).toMatch(/ \(conflict copy\)$/);
});
