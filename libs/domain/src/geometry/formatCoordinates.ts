import { COORDINATE_DECIMAL_COUNT, roundDegrees, type Axis, type Coordinates } from './coordinates';

export const COORDINATE_FORMATS = ['decimal', 'dms'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

// Three decimals of a second are the fewest that parse back to the same six-decimal value.
const MILLIARCSECONDS_PER_SECOND = 1000;
const MILLIARCSECONDS_PER_MINUTE = 60 * MILLIARCSECONDS_PER_SECOND;
const MILLIARCSECONDS_PER_DEGREE = 60 * MILLIARCSECONDS_PER_MINUTE;

const HEMISPHERES_BY_AXIS = {
  latitude: { positive: 'N', negative: 'S' },
  longitude: { positive: 'E', negative: 'W' },
};

function formatDms(value: number, axis: Axis): string {
  const total = Math.round(Math.abs(value) * MILLIARCSECONDS_PER_DEGREE);
  const degrees = Math.floor(total / MILLIARCSECONDS_PER_DEGREE);
  const minutes = Math.floor((total % MILLIARCSECONDS_PER_DEGREE) / MILLIARCSECONDS_PER_MINUTE);
  const seconds = (total % MILLIARCSECONDS_PER_MINUTE) / MILLIARCSECONDS_PER_SECOND;
  const hemisphere = HEMISPHERES_BY_AXIS[axis][value < 0 ? 'negative' : 'positive'];
  return `${degrees}°${minutes}'${seconds}"${hemisphere}`;
}

export function formatCoordinate(value: number, axis: Axis, format: CoordinateFormat): string {
  const degrees = roundDegrees(value);
  return format === 'dms' ? formatDms(degrees, axis) : degrees.toFixed(COORDINATE_DECIMAL_COUNT);
}

export function formatCoordinates(coordinates: Coordinates, format: CoordinateFormat): string {
  const latitude = formatCoordinate(coordinates.latitude, 'latitude', format);
  const longitude = formatCoordinate(coordinates.longitude, 'longitude', format);
  return `${latitude}, ${longitude}`;
}
