import { WORLD_CAMERA, type Coordinates, type MapCamera } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import type { MapViewHandle } from '@pinfold/services';
import { useRef, useState, type RefObject } from 'react';

// Below this zoom the pin covers a whole district, so it is not on a chosen position yet.
const MIN_PLACEMENT_ZOOM = 10;
const ZOOM_STEP = 3;

interface PlacementCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialCamera: MapCamera;
  /** Its center is the pin's position. */
  camera: MapCamera;
  isZoomedOut: boolean;
  setCamera: (camera: MapCamera) => void;
  /** Without `zoom`, it zooms in by one step while `isZoomedOut`. */
  movePin: (position: Coordinates, zoom?: number) => void;
}

/** Starts where the user left the home map. */
export function usePlacementCamera(): PlacementCamera {
  const { settings } = useFeatures();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(() => settings.store.getState().mapCamera ?? WORLD_CAMERA);
  const [camera, setCamera] = useState(initialCamera);
  const isZoomedOut = camera.zoom < MIN_PLACEMENT_ZOOM;
  const defaultZoom = isZoomedOut ? camera.zoom + ZOOM_STEP : camera.zoom;

  function movePin(center: Coordinates, zoom = defaultZoom): void {
    // The map reports the camera only after its animation, and the user may confirm before that.
    setCamera({ center, zoom });
    mapRef.current?.moveCamera({ center, zoom });
  }

  return { mapRef, initialCamera, camera, isZoomedOut, setCamera, movePin };
}
