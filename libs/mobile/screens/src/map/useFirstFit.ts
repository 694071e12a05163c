import {
  fitCamera,
  getDistanceOutside,
  type Location,
  type MapCatalog,
  type MapFrame,
} from '@pinfold/domain';
import { useEffect, useRef } from 'react';
import type { CameraControl } from './useMapCamera';

/** Fits the map when an empty catalog gets its first locations, as from a sync. */
export function useFirstFit(
  { locations, visibleLocations }: MapCatalog,
  { camera, moveCamera }: CameraControl,
  frame: MapFrame,
): void {
  const wasEmpty = useRef(locations.length === 0);

  // A pin that the user has just dropped stays where the finger was.
  function isPickedInView(location: Location): boolean {
    return (
      (location.source === 'longPress' || location.source === 'mapPlace') &&
      getDistanceOutside({ ...camera, ...frame }, location) <= 0
    );
  }

  useEffect(() => {
    const hasFirstLocations = wasEmpty.current && visibleLocations.length > 0;
    wasEmpty.current = locations.length === 0;
    if (hasFirstLocations && !(locations.length === 1 && locations.every(isPickedInView))) {
      moveCamera(fitCamera(visibleLocations, frame));
    }
  });
}
