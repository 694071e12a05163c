import { wrapLongitude, type Coordinates } from '../geometry';

const TILE_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85.051129;

/** A Web Mercator position as a fraction of the world: x grows eastward, y southward. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The zoom at which `worldFraction` of the world is `pointCount` screen points long. */
export function getZoomForLength(worldFraction: number, pointCount: number): number {
  return Math.log2(pointCount / (worldFraction * TILE_SIZE));
}

export function projectCoordinates({ latitude, longitude }: Coordinates): WorldPoint {
  const radians = (clamp(latitude, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * Math.PI) / 180;
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  const radians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { latitude: (radians * 180) / Math.PI, longitude: wrapLongitude((x - 0.5) * 360) };
}
