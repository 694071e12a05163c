import Supercluster from 'supercluster';
import { wrapLongitude, type Coordinates } from '../geometry';
import type { Location } from '../model';
import { clamp, getWorldSize } from './projection';
import { filterByViewport, getScreenOffset, type Viewport } from './viewport';

/** In screen points. At this spacing a phone's screen holds fewer than 100 markers. */
export const CLUSTER_RADIUS = 52;
const MAX_INDEX_ZOOM = 21;
// A map that was moved to zoom 15 can report 14.9999.
const ZOOM_TOLERANCE = 0.02;
const INDEX_AREA_SCALE = 5;

/** One or more locations that share a marker. */
export interface Cluster {
  coordinates: Coordinates;
  locations: readonly Location[];
}

/** Supercluster starts a cluster's properties as a copy of its first point's. */
interface ClusterProperties {
  location: Location;
  members: Location[] | null;
}

interface LocationFeature {
  type: 'Feature';
  properties: ClusterProperties;
  geometry: { type: 'Point'; coordinates: [number, number] };
}

export const CLUSTER_OPTIONS = {
  radius: CLUSTER_RADIUS,
  extent: getWorldSize(0),
  reduce: (cluster: ClusterProperties, { location }: ClusterProperties): void => {
    (cluster.members ??= [cluster.location]).push(location);
  },
};

export function getIndexZoom(zoom: number): number {
  return clamp(Math.floor(zoom + ZOOM_TOLERANCE), 0, MAX_INDEX_ZOOM);
}

/** The area to cluster: `viewport` and two screens on each side, at an integer zoom. */
export function getIndexArea({ center, zoom, width, height }: Viewport): Viewport {
  return {
    center,
    zoom: getIndexZoom(zoom),
    width: width * INDEX_AREA_SCALE,
    height: height * INDEX_AREA_SCALE,
  };
}

/** True while `area` has the zoom of `viewport` and reaches half a screen beyond each of its edges. */
export function canReuseIndexArea(area: Viewport, viewport: Viewport): boolean {
  const { x, y } = getScreenOffset(area, viewport.center);
  return (
    area.zoom === getIndexZoom(viewport.zoom) &&
    Math.abs(x) + viewport.width <= area.width / 2 &&
    Math.abs(y) + viewport.height <= area.height / 2
  );
}

/** Supercluster never joins points across ±180°, so longitudes count from `originLongitude`. */
export function buildFeature(location: Location, originLongitude: number): LocationFeature {
  const longitude = wrapLongitude(location.longitude - originLongitude);
  return {
    type: 'Feature',
    properties: { location, members: null },
    geometry: { type: 'Point', coordinates: [longitude, location.latitude] },
  };
}

/** Indexes one zoom level of one area, because a full index takes too long without a JIT. */
export function clusterLocations(locations: readonly Location[], area: Viewport): Cluster[] {
  const { center, zoom } = area;
  const features = filterByViewport(locations, area).map((location) =>
    buildFeature(location, center.longitude),
  );

  const options = { ...CLUSTER_OPTIONS, minZoom: zoom, maxZoom: zoom };

  return new Supercluster<ClusterProperties, ClusterProperties>(options)
    .load(features)
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ geometry, properties }) => {
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      return {
        coordinates: { latitude, longitude: wrapLongitude(longitude + center.longitude) },
        locations: properties.members ?? [properties.location],
      };
    });
}
