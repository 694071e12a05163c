import { normalizeCoordinates, roundDegrees } from './coordinates';

it.each([
  [-182.55, 177.45],
  [190, -170],
  [725, 5],
  [180, 180],
  [-180, -180],
])('normalizes longitude %d to %d', (longitude, expected) => {
  expect(normalizeCoordinates({ latitude: 0, longitude }).longitude).toBe(expected);
});

it('rounds a tiny negative value to positive zero', () => {
  expect(roundDegrees(-0.0000001)).toBe(0);
});
