import {
  canReuseIndexArea,
  clusterLocations,
  getIndexArea,
  type Cluster,
  type Location,
  type Viewport,
} from '@pinfold/domain';
import { useState } from 'react';

interface ClusterIndex {
  locations: readonly Location[];
  area: Viewport;
  clusters: Cluster[];
}

function buildIndex(
  locations: readonly Location[],
  area: Viewport,
  previousClusters?: Cluster[],
): ClusterIndex {
  return { locations, area, clusters: clusterLocations(locations, area, previousClusters) };
}

function updateIndex(
  index: ClusterIndex,
  locations: readonly Location[],
  viewport: Viewport,
): ClusterIndex {
  if (!canReuseIndexArea(index.area, viewport)) {
    return buildIndex(locations, getIndexArea(viewport));
  }
  return locations === index.locations ? index : buildIndex(locations, index.area, index.clusters);
}

/** The clusters around `viewport`. A pan reuses them, and a change of `locations` updates them. */
export function useClusters(locations: readonly Location[], viewport: Viewport): Cluster[] {
  const [lastIndex, setLastIndex] = useState(() => buildIndex(locations, getIndexArea(viewport)));
  const index = updateIndex(lastIndex, locations, viewport);

  if (index !== lastIndex) {
    setLastIndex(index);
  }
  return index.clusters;
}
