import {
  centerCamera,
  fitCamera,
  getExpansionCamera,
  revealPosition,
  STREET_ZOOM,
  type Coordinates,
  type MapCatalog,
  type MapFrame,
  type MarkerCluster,
} from '@pinfold/domain';
import { useEffect } from 'react';
import { useStableCallback } from '../hooks/useStableCallback';
import type { MapTarget } from '../navigation/routes';
import type { CameraControl } from './useMapCamera';
import type { MapLayout } from './useMapLayout';
import type { MapSelection } from './useMapSelection';

interface MapActions {
  showTarget: (target: MapTarget) => void;
  showPosition: (position: Coordinates) => void;
  openCluster: (cluster: MarkerCluster) => void;
}

/** The actions that change the selection and the camera together. */
export function useMapActions(
  catalog: MapCatalog,
  selection: MapSelection,
  { camera, moveCamera }: CameraControl,
  { frame, frameWithCard }: MapLayout,
): MapActions {
  const { setSelection, clearSelection } = selection;

  function zoomToStreet(position: Coordinates, targetFrame: MapFrame): void {
    moveCamera(centerCamera(position, Math.max(camera.zoom, STREET_ZOOM + 1), targetFrame));
  }

  const showTarget = useStableCallback((target: MapTarget) => {
    setSelection(target);
    if (target.kind === 'location') {
      const location = catalog.locations.find(({ id }) => id === target.locationId);
      if (location) {
        zoomToStreet(location, frameWithCard);
      }
    } else {
      const locations = catalog.locationsByCategory.get(target.categoryId);
      if (locations?.length) {
        moveCamera(fitCamera(locations, frame));
      }
    }
  });

  function showPosition(position: Coordinates): void {
    clearSelection();
    zoomToStreet(position, frame);
  }

  const openCluster = useStableCallback(({ locations }: MarkerCluster) => {
    if (locations.length === 1) {
      setSelection({ kind: 'location', locationId: locations[0].id });
      return;
    }
    const expansionCamera = getExpansionCamera(locations, camera.zoom, frame);
    if (expansionCamera) {
      clearSelection();
      moveCamera(expansionCamera);
    } else {
      setSelection({ kind: 'coincident', locationIds: new Set(locations.map(({ id }) => id)) });
    }
  });

  const revealAboveCard = useStableCallback((position: Coordinates) => {
    const revealingCamera = revealPosition(camera, position, frameWithCard);
    if (revealingCamera) {
      moveCamera(revealingCamera);
    }
  });
  const { latitude, longitude } =
    selection.location ??
    selection.coincidentLocations?.[0] ??
    selection.pointOfInterest?.coordinates ??
    {};

  useEffect(() => {
    if (latitude !== undefined && longitude !== undefined) {
      revealAboveCard({ latitude, longitude });
    }
  }, [latitude, longitude, frameWithCard.topInset, frameWithCard.bottomInset, revealAboveCard]);

  return { showTarget, showPosition, openCluster };
}
