import { getDistanceMeters, normalizeCoordinates, type MapCamera } from '@pinfold/domain';
import type { MapViewProps } from '@pinfold/services';
import { useImperativeHandle, useRef, type RefAttributes } from 'react';
import { Platform } from 'react-native';
import type NativeMapView from 'react-native-maps';
import type { Details, MapViewProps as NativeMapViewProps, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapProvider } from './MapProvider';

const ANIMATION_DURATION_MS = 250;
/**
 * On Android, each change of `mapPadding` cancels the running animation. The limit ends the retries
 * of a camera that the map clamps, and so never reaches.
 */
const MAX_RETRY_COUNT = Platform.OS === 'android' ? 2 : 0;

interface MapCameraOptions extends Pick<MapViewProps, 'ref' | 'onCameraChange'> {
  provider: MapProvider;
  width: number;
}

function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  return (
    getDistanceMeters(first.center, second.center) < 1 && Math.abs(first.zoom - second.zoom) < 0.01
  );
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
  const remainingRetryCountRef = useRef(0);
  const moveDurationMs = isMotionReduced ? 0 : ANIMATION_DURATION_MS;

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

  function isMoveInterrupted(camera: MapCamera): boolean {
    return (
      remainingRetryCountRef.current > 0 &&
      requestedCameraRef.current !== null &&
      !isSameCamera(camera, requestedCameraRef.current)
    );
  }

  async function handleRegionChangeComplete(region: Region): Promise<void> {
    if (!isReadyRef.current || !mapRef.current) {
      return;
    }
    // It rejects if the map has been unmounted meanwhile, which leaves nothing to report.
    const camera = await provider.readCamera(mapRef.current, region, width).catch(() => null);
    if (camera === null) {
      return;
    }
    if (isMoveInterrupted(camera)) {
      remainingRetryCountRef.current -= 1;
      applyRequestedCamera(moveDurationMs);
    } else {
      remainingRetryCountRef.current = 0;
      onCameraChange?.({ center: normalizeCoordinates(camera.center), zoom: camera.zoom });
    }
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => {
      requestedCameraRef.current = camera;
      remainingRetryCountRef.current = MAX_RETRY_COUNT;
      applyRequestedCamera(moveDurationMs);
    },
  }));

  return {
    ref: mapRef,
    onMapReady: handleMapReady,
    onRegionChangeStart: handleRegionChangeStart,
    onRegionChangeComplete: handleRegionChangeComplete,
  };
}
