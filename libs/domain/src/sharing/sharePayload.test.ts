import { buildLocation, buildSharedLocation, encodeTestPayload } from '@pinfold/test/builders';
import { decodePayload, encodePayload } from './sharePayload';

it('encodes neither absent fields nor private ones', () => {
  const location = { ...buildLocation({ isFavorite: true }), categoryName: null };

  const json = Buffer.from(encodePayload(location), 'base64url').toString();

  expect(Object.keys(JSON.parse(json))).toEqual(['version', 'name', 'lat', 'lng']);
});

it.each([
  { version: 0 },
  { version: '1' },
  { version: 1.5 },
  { name: ' ' },
  { name: 'a'.repeat(121) },
  { lat: 90.1 },
  { lng: -180.1 },
  { lat: '38.7' },
  { lng: null },
  { address: ['Rua do Cais'] },
  { homepage: 5 },
])('rejects a payload with %j', (fields) => {
  expect(decodePayload(encodeTestPayload(fields))).toEqual({ ok: false, errorCode: 'unreadable' });
});

it('reports a newer version whatever its fields are', () => {
  expect(decodePayload(encodeTestPayload({ version: 2, name: null }))).toEqual({
    ok: false,
    errorCode: 'newerVersion',
  });
});

it.each([
  { homepage: 'javascript:alert(1)' },
  { homepage: 'file:///etc/hosts' },
  { phone: '*#06#' },
  { email: 'not an address' },
  { categoryName: 'Uncategorised' },
  { address: null },
  { unknownField: true },
])('drops %j and keeps the location', (fields) => {
  expect(decodePayload(encodeTestPayload(fields))).toEqual({
    ok: true,
    location: buildSharedLocation(),
  });
});

it('cleans values as the editor does', () => {
  const fragment = encodeTestPayload({ name: ' Pier\n7\u0000', lat: 1.23456789 });

  expect(decodePayload(fragment)).toMatchObject({
    location: { name: 'Pier 7', latitude: 1.234568 },
  });
});
