import fc from 'fast-check';
import { COORDINATE_FORMATS, formatCoordinates } from '../geometry';
import { buildRouteUrl } from '../urls';
import { parseCoordinatePair } from './parseCoordinatePair';
import { COORDINATE_ERROR_MESSAGES } from './parseResult';

const PARAMETERS = { seed: 1, numRuns: 1000 };

const coordinatesArbitrary = fc.record({
  latitude: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
  longitude: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

const TOKENS = [
  ...`0 1 45 91 180 . , - ° ' " : ; / ( ) % @ # & N S E W lat lon geo: ?q= !3d !4d`.split(' '),
  ...['https://', 'google.com/maps/', 'dir/', 'maps.apple.com/', 'osm.org/', ' ', '\uD800'],
];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...TOKENS) }),
);

it.each(COORDINATE_FORMATS)('round-trips any coordinates through the %s format', (format) => {
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      const text = formatCoordinates(coordinates, format);

      expect(parseCoordinatePair(text)).toEqual({ ok: true, coordinates });
    }),
    PARAMETERS,
  );
});

it('round-trips any coordinates through a route link', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      expect(parseCoordinatePair(buildRouteUrl(coordinates))).toEqual({ ok: true, coordinates });
    }),
    PARAMETERS,
  );
});

it('returns coordinates in range or a known error for any text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseCoordinatePair(text);

      return result.ok
        ? Math.abs(result.coordinates.latitude) <= 90 &&
            Math.abs(result.coordinates.longitude) <= 180
        : result.errorCode in COORDINATE_ERROR_MESSAGES;
    }),
    { ...PARAMETERS, numRuns: 10_000 },
  );
});

it.each(['', ' \n', '\u200E'])('rejects %j as empty', (text) => {
  expect(parseCoordinatePair(text)).toEqual({ ok: false, errorCode: 'empty' });
});

it('rejects huge input', () => {
  expect(parseCoordinatePair('1 '.repeat(5_000_000))).toEqual({ ok: false, errorCode: 'tooLong' });
});
