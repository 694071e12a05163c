import {
  getRingSegments,
  memoizeByIdentity,
  selectMarkerClusters,
  UNCATEGORIZED,
  type Location,
  type MapCamera,
  type MapCatalog,
  type MapSize,
  type MarkerCluster,
} from '@pinfold/domain';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useStableCallback } from '../hooks/useStableCallback';
import { ClusterMarker, LocationMarker } from './markers';
import { useClusters } from './useClusters';

interface LocationMarkersProps extends MapSize {
  catalog: MapCatalog;
  camera: MapCamera;
  selectedLocation: Location | undefined;
  onClusterPress: (cluster: MarkerCluster) => void;
}

/**
 * The pins and clusters in and near the view. They render at low priority, so that a chip, the card
 * or the camera responds before a screenful of markers has been rebuilt.
 */
export function LocationMarkers(props: LocationMarkersProps): ReactElement {
  return <ClusteredMarkers {...useDeferredValue(props)} />;
}

const ClusteredMarkers = memo(function ClusteredMarkers({
  catalog: { visibleLocations, categoriesById },
  camera,
  width,
  height,
  selectedLocation,
  onClusterPress,
}: LocationMarkersProps): ReactElement[] {
  const viewport = { ...camera, width, height };
  const clusters = useClusters(visibleLocations, viewport);
  const getSegments = useMemo(
    () =>
      memoizeByIdentity((members: readonly Location[]) => getRingSegments(members, categoriesById)),
    [categoriesById],
  );
  const markerClusters = selectMarkerClusters(clusters, viewport, selectedLocation);

  const handlePress = useStableCallback((pressedId: string) => {
    const cluster = markerClusters.find(({ markerId }) => markerId === pressedId);
    if (cluster) {
      onClusterPress(cluster);
    }
  });

  return markerClusters.map(({ markerId, coordinates, locations }) => {
    const [location] = locations;
    return locations.length === 1 ? (
      <LocationMarker
        key={markerId}
        location={location}
        category={categoriesById.get(location.categoryId) ?? UNCATEGORIZED}
        isSelected={location === selectedLocation}
        onPress={handlePress}
      />
    ) : (
      <ClusterMarker
        key={markerId}
        markerId={markerId}
        coordinates={coordinates}
        count={locations.length}
        segments={getSegments(locations)}
        onPress={handlePress}
      />
    );
  });
});
