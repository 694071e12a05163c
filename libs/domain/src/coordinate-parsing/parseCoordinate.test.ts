import { parseCoordinate } from './parseCoordinate';

it.each([
  [`51° 28'`, 'latitude', 51.466667],
  [`-0° 18'`, 'longitude', -0.3],
  ['45,5', 'latitude', 45.5],
  ['45.', 'latitude', 45],
  ['9 12 57.5 w', 'longitude', -9.215972],
  ['-180', 'longitude', -180],
] as const)('parses %j as a %s', (text, axis, degrees) => {
  expect(parseCoordinate(text, axis)).toEqual({ ok: true, degrees });
});

it.each([
  [' ', 'latitude', 'empty'],
  ['91', 'latitude', 'latitudeOutOfRange'],
  ['-182.55', 'longitude', 'longitudeOutOfRange'],
  ['45 E', 'latitude', 'wrongAxis'],
  ['45.5 30', 'latitude', 'unrecognized'],
] as const)('rejects %j as a %s with %s', (text, axis, errorCode) => {
  expect(parseCoordinate(text, axis)).toEqual({ ok: false, errorCode });
});

it('rejects a final S that can mean seconds or south', () => {
  expect(parseCoordinate('33d52m04S', 'latitude').ok).toBe(false);
});
