import {
  fitCamera,
  MIN_ZOOM,
  type MapCamera,
  type MapCatalog,
  type MapFrame,
} from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { tryWrite } from '@pinfold/features/storage';
import type { MapViewHandle, MapViewProps } from '@pinfold/services';
import { useRef, useState } from 'react';

export interface CameraControl {
  /** Where the map rests, or where a `moveCamera` in progress will end. */
  camera: MapCamera;
  moveCamera: (camera: MapCamera) => void;
  mapProps: Pick<MapViewProps, 'ref' | 'initialCamera' | 'onCameraChange'>;
}

/** Starts where the map was left or, the first time, on the user's locations. */
export function useMapCamera(catalog: MapCatalog, frame: MapFrame): CameraControl {
  const { settings } = useFeatures();
  const map = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(
    () => settings.store.getState().mapCamera ?? fitCamera(catalog.visibleLocations, frame),
  );
  const [camera, setCamera] = useState(initialCamera);

  function moveCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    map.current?.moveCamera(nextCamera);
  }

  function onCameraChange(mapCamera: MapCamera): void {
    setCamera(mapCamera);
    // A map also reports its initial overview. Stored, that would prevent the first fit.
    const isEmptyOverview = catalog.locations.length === 0 && mapCamera.zoom < MIN_ZOOM + 1;
    if (!isEmptyOverview) {
      // A failure is not reported, because it would be on every pan and loses nothing of the user's.
      tryWrite(() => settings.updateValues({ mapCamera }));
    }
  }

  return { camera, moveCamera, mapProps: { ref: map, initialCamera, onCameraChange } };
}
