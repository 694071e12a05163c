import { normalizeCoordinates, type MapCamera } from '@pinfold/domain';
import type { MapViewProps } from '@pinfold/services';
import { useImperativeHandle, useRef, type RefAttributes } from 'react';
import type NativeMapView from 'react-native-maps';
import type { Details, MapViewProps as NativeMapViewProps, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapProvider } from './MapProvider';

const ANIMATION_DURATION_MS = 250;

interface MapCameraOptions extends Pick<MapViewProps, 'ref' | 'onCameraChange'> {
  provider: MapProvider;
  width: number;
}

/** Implements `moveCamera` and `onCameraChange`, and returns the native map's props for them. */
export function useMapCamera({
  ref,
  onCameraChange,
  provider,
  width,
}: MapCameraOptions): NativeMapViewProps & RefAttributes<NativeMapView> {
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  const isReadyRef = useRef(false);
  /** The last requested camera, until a gesture supersedes it. */
  const requestedCameraRef = useRef<MapCamera | null>(null);

  function applyRequestedCamera(durationMs: number): void {
    if (isReadyRef.current && mapRef.current && requestedCameraRef.current) {
      provider.moveCamera(mapRef.current, requestedCameraRef.current, { width, durationMs });
    }
  }

  // Android restores a saved camera, and calls this again, whenever the screen is re-attached.
  function handleMapReady(): void {
    isReadyRef.current = true;
    applyRequestedCamera(0);
  }

  function handleRegionChangeStart(_region: Region, { isGesture }: Details): void {
    if (isGesture) {
      requestedCameraRef.current = null;
    }
  }

  async function reportCamera(region: Region): Promise<void> {
    if (!onCameraChange || !isReadyRef.current || !mapRef.current) {
      return;
    }
    // It rejects if the map has been unmounted meanwhile, which leaves nothing to report.
    const camera = await provider.readCamera(mapRef.current, region, width).catch(() => null);
    if (camera) {
      onCameraChange({ center: normalizeCoordinates(camera.center), zoom: camera.zoom });
    }
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => {
      requestedCameraRef.current = camera;
      applyRequestedCamera(isMotionReduced ? 0 : ANIMATION_DURATION_MS);
    },
  }));

  return {
    ref: mapRef,
    onMapReady: handleMapReady,
    onRegionChangeStart: handleRegionChangeStart,
    onRegionChangeComplete: reportCamera,
  };
}
