import { wrapLongitude, type Coordinates, type MapCamera } from '../geometry';
import { getWorldSize, projectCoordinates, unprojectPoint } from './projection';

/** In screen points. */
export interface MapSize {
  width: number;
  height: number;
}

export interface Viewport extends MapCamera, MapSize {}

/** Screen points to the right of and below the camera's center. */
export interface ScreenOffset {
  x: number;
  y: number;
}

/** Measures the shorter way around the world. */
export function getScreenOffset({ center, zoom }: MapCamera, position: Coordinates): ScreenOffset {
  const worldSize = getWorldSize(zoom);
  return {
    x: (wrapLongitude(position.longitude - center.longitude) / 360) * worldSize,
    y: (projectCoordinates(position).y - projectCoordinates(center).y) * worldSize,
  };
}

export function panCamera({ center, zoom }: MapCamera, offset: ScreenOffset): MapCamera {
  const worldSize = getWorldSize(zoom);
  const { x, y } = projectCoordinates(center);
  return {
    center: unprojectPoint({ x: x + offset.x / worldSize, y: y + offset.y / worldSize }),
    zoom,
  };
}

/** In screen points; negative for a position inside `viewport`. */
export function getDistanceOutside(viewport: Viewport, position: Coordinates): number {
  const { x, y } = getScreenOffset(viewport, position);
  return Math.max(Math.abs(x) - viewport.width / 2, Math.abs(y) - viewport.height / 2);
}

/** Compares degrees, which is several times faster than projecting every position. */
export function filterByViewport<Position extends Coordinates>(
  positions: readonly Position[],
  { center, zoom, width, height }: Viewport,
): Position[] {
  const worldSize = getWorldSize(zoom);
  const { x, y } = projectCoordinates(center);
  const top = y - height / 2 / worldSize;
  const bottom = y + height / 2 / worldSize;
  // A position beyond the projection's range is drawn on the edge of the world.
  const north = top <= 0 ? 90 : unprojectPoint({ x, y: top }).latitude;
  const south = bottom >= 1 ? -90 : unprojectPoint({ x, y: bottom }).latitude;
  const maxLongitudeDelta = (180 * width) / worldSize;

  return positions.filter(
    ({ latitude, longitude }) =>
      latitude >= south &&
      latitude <= north &&
      Math.abs(wrapLongitude(longitude - center.longitude)) <= maxLongitudeDelta,
  );
}
