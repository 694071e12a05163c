import { formatCoordinate, formatCoordinates } from './formatCoordinates';

it('pads decimal degrees to six decimals', () => {
  expect(formatCoordinates({ latitude: 38.7063, longitude: -9.1447 }, 'decimal')).toBe(
    '38.706300, -9.144700',
  );
});

it('keeps the hemisphere at zero degrees', () => {
  expect(formatCoordinate(-0.3, 'longitude', 'dms')).toBe(`0°18'0"W`);
});

it('never writes 60 seconds', () => {
  expect(formatCoordinate(10.9999999, 'latitude', 'dms')).toBe(`11°0'0"N`);
});
