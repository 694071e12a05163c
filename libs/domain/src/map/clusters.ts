import Supercluster from 'supercluster';
import { wrapLongitude, type Coordinates } from '../geometry';
import type { Location } from '../model';
import { clamp, getWorldSize } from './projection';
import { filterByViewport, getScreenOffset, type Viewport } from './viewport';

/** In screen points. At this spacing a phone's screen holds fewer than 100 markers. */
export const CLUSTER_RADIUS = 52;
/** A dense area gets fewer, larger clusters, which are easier to read and faster to draw. */
const DENSE_CLUSTER_RADIUS = 88;
const DENSE_LOCATION_COUNT = 300;
const MAX_INDEX_ZOOM = 21;
// A map that was moved to zoom 15 can report 14.9999.
const ZOOM_TOLERANCE = 0.02;
const INDEX_AREA_SCALE = 5;

/** One or more locations that share a marker. */
export interface Cluster {
  /** The location that started the cluster. It still identifies it after it has left. */
  anchor: Location;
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
  radius: DENSE_CLUSTER_RADIUS,
  extent: getWorldSize(0),
  reduce: (cluster: ClusterProperties, { location, members }: ClusterProperties): void => {
    cluster.members ??= [cluster.location];
    if (members === null) {
      cluster.members.push(location);
    } else {
      cluster.members = cluster.members.concat(members);
    }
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
export function buildFeature(
  location: Location,
  originLongitude: number,
  members: Location[] | null = null,
): LocationFeature {
  const longitude = wrapLongitude(location.longitude - originLongitude);
  return {
    type: 'Feature',
    properties: { location, members },
    geometry: { type: 'Point', coordinates: [longitude, location.latitude] },
  };
}

function buildCluster({ location: anchor, members }: ClusterProperties): Cluster {
  const locations = members ?? [anchor];
  let latitudeSum = 0;
  let longitudeOffsetSum = 0;
  locations.forEach(({ latitude, longitude }) => {
    latitudeSum += latitude;
    longitudeOffsetSum += wrapLongitude(longitude - anchor.longitude);
  });
  const latitude = latitudeSum / locations.length;
  const longitude = wrapLongitude(anchor.longitude + longitudeOffsetSum / locations.length);
  return { anchor, coordinates: { latitude, longitude }, locations };
}

/** A point for each previous cluster with its remaining members, then one for each new location. */
function buildFeatures(
  locations: readonly Location[],
  previousClusters: readonly Cluster[],
  originLongitude: number,
): LocationFeature[] {
  if (previousClusters.length === 0) {
    return locations.map((location) => buildFeature(location, originLongitude));
  }
  const newLocations = new Set(locations);
  const features = previousClusters.flatMap((cluster) => {
    const members = cluster.locations.filter((location) => newLocations.delete(location));
    return members.length > 0 ? [buildFeature(cluster.anchor, originLongitude, members)] : [];
  });
  newLocations.forEach((location) => features.push(buildFeature(location, originLongitude)));
  return features;
}

/**
 * Indexes one zoom level of one area, because a full index takes too long without a JIT. A dense
 * area starts from its `previousClusters`, so that an edit or a toggle regroups no other marker.
 */
export function clusterLocations(
  locations: readonly Location[],
  area: Viewport,
  previousClusters: readonly Cluster[] = [],
): Cluster[] {
  const { center, zoom } = area;
  const areaLocations = filterByViewport(locations, area);
  const isDense = areaLocations.length > DENSE_LOCATION_COUNT;
  const features = buildFeatures(areaLocations, isDense ? previousClusters : [], center.longitude);
  const radius = isDense ? DENSE_CLUSTER_RADIUS : CLUSTER_RADIUS;
  const options = { ...CLUSTER_OPTIONS, radius, minZoom: zoom, maxZoom: zoom };

  return new Supercluster<ClusterProperties, ClusterProperties>(options)
    .load(features)
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ properties }) => buildCluster(properties));
}
