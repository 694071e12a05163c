import type { Coordinates } from '../geometry';
import { projectCoordinates, unprojectPoint } from './projection';

/** `width` and `height` are fractions of the projected world. */
export interface Bounds {
  center: Coordinates;
  width: number;
  height: number;
}

/** The narrowest range is the complement of the widest gap between neighboring longitudes. */
function getLongitudeRange(positions: readonly Coordinates[]): { west: number; span: number } {
  const longitudes = new Float64Array(positions.map(({ longitude }) => longitude)).sort();
  let previous = (longitudes[longitudes.length - 1] ?? 0) - 360;
  let widestGap = 0;
  let west = 0;
  for (const longitude of longitudes) {
    if (longitude - previous > widestGap) {
      widestGap = longitude - previous;
      west = longitude;
    }
    previous = longitude;
  }
  return { west, span: Math.max(0, 360 - widestGap) };
}

/** The smallest box around one or more positions. It may cross the antimeridian. */
export function getBounds(positions: readonly Coordinates[]): Bounds {
  const { west, span } = getLongitudeRange(positions);
  const north = positions.reduce((max, { latitude }) => Math.max(max, latitude), -90);
  const south = positions.reduce((min, { latitude }) => Math.min(min, latitude), 90);
  const topLeft = projectCoordinates({ latitude: north, longitude: west });
  const width = span / 360;
  const height = projectCoordinates({ latitude: south, longitude: west }).y - topLeft.y;

  return {
    center: unprojectPoint({ x: topLeft.x + width / 2, y: topLeft.y + height / 2 }),
    width,
    height,
  };
}
