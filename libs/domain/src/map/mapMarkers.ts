import { compareStrings } from '../lists';
import type { Location } from '../model';
import { CLUSTER_RADIUS, type Cluster } from './clusters';
import { getDistanceOutside, type Viewport } from './viewport';

/** With fewer markers on screen, the nearest others are mounted too, ready for a pan. */
const PRELOAD_MARKER_COUNT = 24;
const PRELOAD_DISTANCE = 120;

/** A cluster to draw: a pin if it has one location, or else a ring. */
export interface MarkerCluster extends Cluster {
  /** A pin's is its location's id. */
  markerId: string;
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
  return [...otherClusters, { anchor: location, coordinates: location, locations: [location] }];
}

function hasLocations(cluster: Cluster): cluster is Omit<MarkerCluster, 'markerId'> {
  return cluster.locations.length > 0;
}

function addMarkerId(cluster: Omit<MarkerCluster, 'markerId'>): MarkerCluster {
  const { anchor, locations } = cluster;
  return { ...cluster, markerId: locations.length === 1 ? locations[0].id : `${anchor.id}/ring` };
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
    .filter(hasLocations)
    .map(addMarkerId)
    .sort((first, second) => compareStrings(first.markerId, second.markerId));
}
