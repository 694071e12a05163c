import { WORLD_CAMERA, type Coordinates, type MapCamera } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import type { MapViewHandle } from '@pinfold/services';
import { useRef, useState, type RefObject } from 'react';

interface PlacementCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialCamera: MapCamera;
  /** Its center is the pin's position. */
  camera: MapCamera;
  setCamera: (camera: MapCamera) => void;
  movePin: (position: Coordinates, zoom?: number) => void;
}

/** Starts where the user left the home map. */
export function usePlacementCamera(): PlacementCamera {
  const { settings } = useFeatures();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(() => settings.store.getState().mapCamera ?? WORLD_CAMERA);
  const [camera, setCamera] = useState(initialCamera);

  function movePin(center: Coordinates, zoom = camera.zoom): void {
    // The map reports the camera only after its animation, and the user may confirm before that.
    setCamera({ center, zoom });
    mapRef.current?.moveCamera({ center, zoom });
  }

  return { mapRef, initialCamera, camera, setCamera, movePin };
}
