import {
  buildGpsExif,
  buildHeic,
  buildJpeg,
  buildPng,
  buildPositionExif,
  buildWebp,
} from '@pinfold/test/images';
import fc from 'fast-check';
import { readPhotoCoordinates } from './readPhotoCoordinates';

const POSITION = { latitude: 38.7063, longitude: -9.1447 };
const BUILDERS = { JPEG: buildJpeg, HEIC: buildHeic, PNG: buildPng, WebP: buildWebp };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

/** `text` is three fractions and a hemisphere, such as "45/1 30/1 0/1 N". */
function parseAngle(text: string) {
  const parts = text.split(' ');
  const hemisphere = parts.pop() ?? '';
  return { hemisphere, rationals: parts.map((part) => part.split('/').map(Number)) };
}

function readAngles(latitude: string, longitude = '10/1 0/1 0/1 E', isLittleEndian = false) {
  const exif = buildGpsExif(parseAngle(latitude), parseAngle(longitude), isLittleEndian);
  return readPhotoCoordinates(buildJpeg(exif));
}

it.each(Object.entries(BUILDERS))('reads the position of a %s file', (_format, buildFile) => {
  expect(readPhotoCoordinates(buildFile(buildPositionExif(POSITION)))).toEqual(POSITION);
});

it('reads an EXIF item that follows the image data of a HEIC file', () => {
  expect(readPhotoCoordinates(buildHeic(buildPositionExif(POSITION), 200_000))).toEqual(POSITION);
});

it('reads little-endian tags', () => {
  expect(readAngles('45/1 30/1 0/1 N', '10/1 15/1 0/1 E', true)).toEqual({
    latitude: 45.5,
    longitude: 10.25,
  });
});

it('reads bytes that are a view into a larger buffer', () => {
  const paddedBytes = Uint8Array.of(0, 0, 0, ...buildJpeg(buildPositionExif(POSITION)));

  expect(readPhotoCoordinates(paddedBytes.subarray(3))).toEqual(POSITION);
});

it('keeps the sign of a longitude with zero degrees', () => {
  expect(readAngles('51/1 28/1 0/1 N', '0/1 18/1 0/1 W')).toEqual({
    latitude: 51.466667,
    longitude: -0.3,
  });
});

it('counts seconds of 0/0 as zero', () => {
  expect(readAngles('48/1 5332358/100000 0/0 N')?.latitude).toBe(48.888726);
});

it('accepts a position on the equator', () => {
  expect(readAngles('0/1 0/1 0/1 S')).toEqual({ latitude: 0, longitude: 10 });
});

it.each(['0/1 0/1 0/1', '0/0 0/0 0/0'])('returns null when both angles are %s', (angle) => {
  expect(readAngles(`${angle} S`, `${angle} W`)).toBeNull();
});

it.each([
  ['exceeds 90', '90/1 0/1 1/1 N'],
  ['has no hemisphere', '45/1 0/1 0/1 '],
  ['has degrees of 0/0', '0/0 30/1 0/1 N'],
  ['divides by zero', '45/1 30/1 5/0 N'],
  ['has fewer than three parts', '45/1 N'],
])('returns null when the latitude %s', (_description, latitude) => {
  expect(readAngles(latitude)).toBeNull();
});

it.each([
  ['an empty file', []],
  ['a JPEG without metadata', [0xff, 0xd8, 0xff, 0xd9]],
  ['an unknown format', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]],
])('returns null for %s', (_description, bytes) => {
  expect(readPhotoCoordinates(Uint8Array.from(bytes))).toBeNull();
});

it('returns any written position to six decimals', () => {
  const generateDegrees = (max: number) =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
  const positions = fc
    .record({ latitude: generateDegrees(90), longitude: generateDegrees(180) })
    .filter(({ latitude, longitude }) => latitude !== 0 || longitude !== 0);

  fc.assert(
    fc.property(positions, (position) => {
      expect(readPhotoCoordinates(buildJpeg(buildPositionExif(position)))).toEqual(position);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns null or a valid position for any corrupted file', () => {
  const files = Object.values(BUILDERS).map((buildFile) => buildFile(buildPositionExif(POSITION)));

  fc.assert(
    fc.property(fc.constantFrom(...files), fc.nat(), fc.nat(255), (file, index, value) => {
      const corruptedFile = file.slice();
      corruptedFile[index % file.length] = value;

      const { latitude, longitude } = readPhotoCoordinates(corruptedFile) ?? POSITION;

      expect(Math.abs(latitude)).toBeLessThanOrEqual(90);
      expect(Math.abs(longitude)).toBeLessThanOrEqual(180);
    }),
    PROPERTY_OPTIONS,
  );
});
