import { compareStrings } from '../lists';
import { UNCATEGORIZED, type Location } from '../model';
import { CLUSTER_RADIUS, type Cluster } from './clusters';
import type { MapCatalog } from './mapCatalog';
import { getDistanceOutside, type Viewport } from './viewport';

const MAX_MARKER_COUNT = 100;

/** A cluster to draw. Its first location identifies it, and is the only one of a pin. */
export interface MarkerCluster extends Cluster {
  locations: readonly [Location, ...Location[]];
}

export interface RingSegment {
  colorHex: string;
  count: number;
}

/** Keeps every cluster on screen, and the nearest others so that a pan starts with pins in place. */
function limitClusters(clusters: readonly Cluster[], viewport: Viewport): Cluster[] {
  return clusters
    .map((cluster) => ({ cluster, distance: getDistanceOutside(viewport, cluster.coordinates) }))
    .filter(({ distance }) => distance <= viewport.width)
    .sort((first, second) => first.distance - second.distance)
    .filter(({ distance }, index) => index < MAX_MARKER_COUNT || distance <= CLUSTER_RADIUS / 2)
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

/** Counts `locations` by their categories' colors, most frequent first. */
export function getRingSegments(
  locations: readonly Location[],
  categoriesById: MapCatalog['categoriesById'],
): RingSegment[] {
  const countByColor = new Map<string, number>();
  for (const { categoryId } of locations) {
    const { colorHex } = categoriesById.get(categoryId) ?? UNCATEGORIZED;
    countByColor.set(colorHex, (countByColor.get(colorHex) ?? 0) + 1);
  }
  return Array.from(countByColor, ([colorHex, count]) => ({ colorHex, count })).sort(
    (first, second) =>
      second.count - first.count || compareStrings(first.colorHex, second.colorHex),
  );
}
