import type { Coordinates, MapCamera } from '../geometry';
import { getBounds } from './bounds';
import { clamp, getZoomForLength } from './projection';
import { filterByViewport, getScreenOffset, panCamera, type MapSize } from './viewport';

/** Google Maps on a phone zooms out no further. */
export const MIN_ZOOM = 3;
export const STREET_ZOOM = 15;
export const WORLD_CAMERA: MapCamera = { center: { latitude: 35, longitude: 10 }, zoom: MIN_ZOOM };

/** Room for a marker between a position and the edge of the clear area, in screen points. */
const MARKER_MARGIN = { top: 72, bottom: 32, side: 48 };
const SAMPLE_COUNT = 12;

/** The map's size, and the heights of the overlays along its top and bottom edges. */
export interface MapFrame extends MapSize {
  topInset: number;
  bottomInset: number;
  /** The buttons in the right corner above `bottomInset`. */
  controlsSize: MapSize;
}

/** `offsetY` is the distance of the area's center below the map's. */
function getClearArea(frame: MapFrame): MapSize & { offsetY: number } {
  const top = frame.topInset + MARKER_MARGIN.top;
  const bottom = frame.bottomInset + MARKER_MARGIN.bottom;
  return {
    width: Math.max(1, frame.width - 2 * MARKER_MARGIN.side),
    height: Math.max(1, frame.height - top - bottom),
    offsetY: (top - bottom) / 2,
  };
}

/** Puts `position` in the middle of the area that no overlay covers. */
export function centerCamera(position: Coordinates, zoom: number, frame: MapFrame): MapCamera {
  return panCamera({ center: position, zoom }, { x: 0, y: -getClearArea(frame).offsetY });
}

/** Tries a sample of `positions` as centers, and returns the most that one view at `MIN_ZOOM` holds. */
function findDensestGroup(positions: readonly Coordinates[], size: MapSize): Coordinates[] {
  const step = Math.ceil(positions.length / SAMPLE_COUNT);
  return positions
    .filter((_position, index) => index % step === 0)
    .map((center) => filterByViewport(positions, { ...size, center, zoom: MIN_ZOOM }))
    .reduce((largest, group) => (group.length > largest.length ? group : largest));
}

function getTightestCamera(positions: readonly Coordinates[], size: MapSize): MapCamera {
  const { center, width, height } = getBounds(positions);
  const zoom = Math.min(getZoomForLength(width, size.width), getZoomForLength(height, size.height));
  return { center, zoom };
}

/**
 * Shows all of `positions` clear of the overlays. If they lie too far apart for one view, it shows
 * the largest group instead of the ocean between them.
 */
export function fitCamera(
  positions: readonly Coordinates[],
  frame: MapFrame,
  maxZoom = STREET_ZOOM,
): MapCamera {
  if (positions.length === 0) {
    return WORLD_CAMERA;
  }
  const fitFrame = { ...frame, bottomInset: frame.bottomInset + frame.controlsSize.height };
  const area = getClearArea(fitFrame);
  let camera = getTightestCamera(positions, area);
  if (camera.zoom < MIN_ZOOM) {
    camera = getTightestCamera(findDensestGroup(positions, area), area);
  }
  return centerCamera(camera.center, clamp(camera.zoom, MIN_ZOOM, maxZoom), fitFrame);
}

/** Pans as little as it takes to bring `position` clear of the overlays; null if it already is. */
export function revealPosition(
  camera: MapCamera,
  position: Coordinates,
  frame: MapFrame,
): MapCamera | null {
  const { width, height, offsetY } = getClearArea(frame);
  const offset = getScreenOffset(camera, position);
  const bottom = offsetY + height / 2;
  const clearY = clamp(offset.y, bottom - height, bottom);
  const isBesideControls = clearY > bottom - frame.controlsSize.height;
  const right = width / 2 - (isBesideControls ? frame.controlsSize.width : 0);
  const pan = { x: offset.x - clamp(offset.x, -width / 2, right), y: offset.y - clearY };
  return Math.hypot(pan.x, pan.y) < 1 ? null : panCamera(camera, pan);
}
