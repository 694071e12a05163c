export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type Axis = keyof Coordinates;

/** A north-up Web Mercator view. At `zoom` z the world is 256 × 2^z points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export const MAX_DEGREES_BY_AXIS: Record<Axis, number> = { latitude: 90, longitude: 180 };
export const COORDINATE_DECIMAL_COUNT = 6;

export function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)) + 0;
}

export function wrapLongitude(longitude: number): number {
  return Math.abs(longitude) <= 180 ? longitude : ((((longitude + 180) % 360) + 360) % 360) - 180;
}

/** Converts a position from a map or a sensor to its stored form. Typed values are never wrapped. */
export function normalizeCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: roundDegrees(latitude), longitude: roundDegrees(wrapLongitude(longitude)) };
}
