import {
  convertFormValues,
  distributePair,
  getFieldError,
  getFormCoordinates,
  type CoordinateFormValues,
} from './coordinateForm';

function buildValues(overrides: Partial<CoordinateFormValues>): CoordinateFormValues {
  return { format: 'decimal', latitude: '', longitude: '', ...overrides };
}

it.each(['-38.5', '-38,5', '.5', `38° 41' 29.7" S`, 'N 38 41.495', '38:41:29', '38.5, -9.25'])(
  'reports no error at any point while %j is typed',
  (text) => {
    const errors = [...text].map((_character, index) =>
      getFieldError(buildValues({ latitude: text.slice(0, index + 1) }), 'latitude', false),
    );

    expect(errors.filter(Boolean)).toEqual([]);
  },
);

it.each([
  ['91', /between −90 and 90/],
  ['38 61', /Minutes/],
  ['38 41 61', /Seconds/],
  ['38 41 W', /N or S/],
  ['abc', /like 38 41 29.7 N/],
  ['139.7, 35.6', /wrong way round/],
  ['https://maps.app.goo.gl/Example', /short link/],
])('names the cause for %j without waiting for blur', (latitude, expectedMessage) => {
  const values = buildValues({ format: 'dms', latitude });

  expect(getFieldError(values, 'latitude', false)).toMatch(expectedMessage);
});

it('reports an unfinished number once the field is touched', () => {
  expect(getFieldError(buildValues({ latitude: '-' }), 'latitude', true)).toMatch(/like 38.6916/);
});

it('asks for a touched empty field only when the other has text', () => {
  expect(getFieldError(buildValues({}), 'latitude', true)).toBeUndefined();
  expect(getFieldError(buildValues({ longitude: '10' }), 'latitude', true)).toMatch(/latitude/);
});

it('keeps invalid text when the format changes', () => {
  expect(convertFormValues(buildValues({ latitude: '91', longitude: '-0.3' }), 'dms')).toEqual({
    format: 'dms',
    latitude: '91',
    longitude: `0°18'0"W`,
  });
});

it.each([
  ['the DMS format', { format: 'dms' }],
  ['a typed longitude', { longitude: '7' }],
] as const)('reads "45 10" as degrees and minutes with %s', (_name, overrides) => {
  const values = buildValues({ latitude: '45 10', ...overrides });

  expect(distributePair(values, 'latitude')).toBe(values);
});

it('takes both coordinates from a pair that is still in one field', () => {
  expect(getFormCoordinates(buildValues({ longitude: '45 10' }))).toEqual({
    latitude: 45,
    longitude: 10,
  });
});
