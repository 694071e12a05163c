import { centerCamera, getDistanceOutside, type Location, type MapFrame } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { watchCreatedLocations } from '@pinfold/features/catalog';
import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStableCallback } from '../hooks/useStableCallback';
import type { CameraControl } from './useMapCamera';

/** On returning to the map, centers the location that was just added if it is out of view. */
export function useRevealNewLocation({ camera, moveCamera }: CameraControl, frame: MapFrame): void {
  const { catalog } = useFeatures();
  const newLocation = useRef<Location | null>(null);

  useEffect(
    () =>
      watchCreatedLocations(catalog, (location) => {
        newLocation.current = location;
      }),
    [catalog],
  );

  const revealNewLocation = useStableCallback(() => {
    const location = newLocation.current;
    newLocation.current = null;
    if (location && getDistanceOutside({ ...camera, ...frame }, location) > 0) {
      moveCamera(centerCamera(location, camera.zoom, frame));
    }
  });
  useFocusEffect(revealNewLocation);
}
