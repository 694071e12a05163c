import { normalizeCoordinates, type Coordinates, type MapCamera } from '@pinfold/domain';
import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

// MapLibre's world is 512 points wide at zoom 0, and the app's is 256.
const ZOOM_OFFSET = 1;

export function toCoordinates({ lat, lng }: Pick<LngLat, 'lat' | 'lng'>): Coordinates {
  return normalizeCoordinates({ latitude: lat, longitude: lng });
}

export function toCameraOptions({ center, zoom }: MapCamera): {
  center: [number, number];
  zoom: number;
} {
  return { center: [center.longitude, center.latitude], zoom: zoom - ZOOM_OFFSET };
}

export function getCamera(map: MapLibreMap): MapCamera {
  return { center: toCoordinates(map.getCenter()), zoom: map.getZoom() + ZOOM_OFFSET };
}
