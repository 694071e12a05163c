import type { Coordinates, MapCamera } from '../geometry';
import { getBounds } from './bounds';
import { centerCamera, fitCamera, type MapFrame } from './cameraFitting';
import { CLUSTER_RADIUS, getIndexZoom } from './clusters';
import { getZoomForLength } from './projection';

const BLOCK_ZOOM = 17;
/** The deepest zoom that every map provider reaches. */
export const MAX_ZOOM = 19;

/** The camera at which a cluster's `positions` separate; null if they coincide. */
export function getExpansionCamera(
  positions: readonly Coordinates[],
  currentZoom: number,
  frame: MapFrame,
): MapCamera | null {
  const { center, width, height } = getBounds(positions);
  const separationZoom = Math.ceil(getZoomForLength(Math.max(width, height), CLUSTER_RADIUS));
  const minZoom = Math.max(separationZoom, getIndexZoom(currentZoom) + 1);
  if (minZoom > MAX_ZOOM) {
    return null;
  }
  const fittedCamera = fitCamera(positions, frame, BLOCK_ZOOM);
  return fittedCamera.zoom >= minZoom ? fittedCamera : centerCamera(center, minZoom, frame);
}
