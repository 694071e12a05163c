import type { MapViewProps, PointOfInterest } from '@pinfold/services';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import { getCamera, toCoordinates } from './conversions';
import { POINT_OF_INTEREST_LAYER_ID } from './mapStyle';

const LONG_PRESS_MS = 500;

type GetProps = () => MapViewProps;

function findPointOfInterest({ target: map, point }: MapMouseEvent): PointOfInterest | null {
  const feature = map
    .queryRenderedFeatures(point)
    .find(({ layer }) => layer.id === POINT_OF_INTEREST_LAYER_ID);
  if (feature?.geometry.type !== 'Point') {
    return null;
  }
  const [lng = 0, lat = 0] = feature.geometry.coordinates;
  return { name: feature.properties.name, coordinates: toCoordinates({ lat, lng }) };
}

export function reportPresses(map: MapLibreMap, getProps: GetProps): void {
  let longPressTimer: number | undefined;
  let hasLongPressed = false;

  function isOnMarker({ originalEvent }: MapMouseEvent | MapTouchEvent): boolean {
    return originalEvent.target !== map.getCanvas();
  }

  function reportLongPress(event: MapMouseEvent | MapTouchEvent): void {
    if (!hasLongPressed && !isOnMarker(event)) {
      hasLongPressed = true;
      getProps().onLongPress?.(toCoordinates(event.lngLat));
    }
  }

  function cancelLongPress(): void {
    clearTimeout(longPressTimer);
  }

  function startPress(event: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    hasLongPressed = false;
    longPressTimer = window.setTimeout(() => reportLongPress(event), LONG_PRESS_MS);
  }

  function reportPress(event: MapMouseEvent): void {
    const { onPress, onLongPress, onPointOfInterestPress } = getProps();
    if ((hasLongPressed && onLongPress) || isOnMarker(event)) {
      return;
    }
    const pointOfInterest = findPointOfInterest(event);
    if (pointOfInterest && onPointOfInterestPress) {
      onPointOfInterestPress(pointOfInterest);
    } else {
      onPress?.(toCoordinates(event.lngLat));
    }
  }

  map.on('mousedown', startPress);
  map.on('touchstart', startPress);
  for (const eventName of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'dragstart',
  ] as const) {
    map.on(eventName, cancelLongPress);
  }
  map.on('contextmenu', reportLongPress);
  map.on('click', reportPress);
}

export function reportCameraChanges(map: MapLibreMap, getProps: GetProps): void {
  let previousCamera = getCamera(map);

  // MapLibre also fires `moveend` after a resize, such as when another screen covers the map.
  map.on('moveend', (event) => {
    const camera = getCamera(map);
    if ('isRequested' in event || JSON.stringify(camera) !== JSON.stringify(previousCamera)) {
      previousCamera = camera;
      getProps().onCameraChange?.(camera);
    }
  });
}

/** Mirrors the camera and the drawing state in data attributes, which browser tests read. */
export function exposeMapState(map: MapLibreMap): void {
  const { dataset } = map.getContainer();
  for (const eventName of ['dataloading', 'movestart', 'moveend', 'idle'] as const) {
    map.on(eventName, () => {
      dataset.camera = JSON.stringify(getCamera(map));
      dataset.idle = String(eventName === 'idle');
    });
  }
}
