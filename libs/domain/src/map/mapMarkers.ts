import { compareStrings } from '../lists';
import type { Location } from '../model';
import { CLUSTER_RADIUS, type Cluster } from './clusters';
import { getDistanceOutside, type Viewport } from './viewport';

/** With fewer markers on screen, the nearest others are mounted too, ready for a pan. */
const PRELOAD_MARKER_COUNT = 40;
const PRELOAD_DISTANCE = 120;

/** A cluster to draw. Its first location identifies it, and is the only one of a pin. */
export interface MarkerCluster extends Cluster {
  locations: readonly [Location, ...Location[]];
}

function limitClusters(clusters: readonly Cluster[], viewport: Viewport): Cluster[] {
  return clusters
    .map((cluster) => ({ cluster, distance: getDistanceOutside(viewport, cluster.coordinates) }))
    .filter(({ distance }) => distance <= PRELOAD_DISTANCE)
    .sort((first, second) => first.distance - second.distance)
    .filter(({ distance }, index) => index < PRELOAD_MARKER_COUNT || distance <= CLUSTER_RADIUS / 2)
    .map(({ cluster }) => cluster);
}

function separateLocation(clusters: readonly Cluster[], location: Location): Cluster[] {
  const otherClusters = clusters.map((cluster) =>
    cluster.locations.includes(location)
      ? { ...cluster, locations: cluster.locations.filter((member) => member !== location) }
      : cluster,
  );
  return [...otherClusters, { coordinates: location, locations: [location] }];
}

/**
 * The clusters to mount, with `selectedLocation` in one of its own. They are in id order, because
 * a native map removes and adds a marker that changes its index.
 */
export function selectMarkerClusters(
  clusters: readonly Cluster[],
  viewport: Viewport,
  selectedLocation?: Location,
): MarkerCluster[] {
  const nearClusters = limitClusters(clusters, viewport);
  return (selectedLocation ? separateLocation(nearClusters, selectedLocation) : nearClusters)
    .filter((cluster): cluster is MarkerCluster => cluster.locations.length > 0)
    .sort((first, second) => compareStrings(first.locations[0].id, second.locations[0].id));
}
