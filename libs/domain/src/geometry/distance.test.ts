import { findSimilarLocation, formatDistance, getDistanceMeters } from './distance';

const ORIGIN = { latitude: 0, longitude: 0 };

function offsetNorth(distanceMeters) {
  return { latitude: distanceMeters / 111_195, longitude: 0 };
}

it('measures one degree of latitude as 111,195 m', () => {
  expect(getDistanceMeters(ORIGIN, { latitude: 1, longitude: 0 })).toBeCloseTo(111_195, 0);
});

it('finds the nearest candidate within 10 m', () => {
  expect(findSimilarLocation([offsetNorth(9.9), offsetNorth(6)], ORIGIN).location).toEqual(
    offsetNorth(6),
  );
});

it('ignores a candidate beyond 10 m', () => {
  expect(findSimilarLocation([offsetNorth(10.1)], ORIGIN)).toBeUndefined();
});

it('finds a candidate across the antimeridian', () => {
  const candidate = { latitude: 0, longitude: 179.99998 };

  expect(findSimilarLocation([candidate], { latitude: 0, longitude: -179.99998 }).location).toBe(
    candidate,
  );
});

it.each([
  [6.4, '6 m'],
  [999.6, '1 km'],
  [1540, '1.5 km'],
  [25_400, '25 km'],
])('formats %d m as %j', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});
