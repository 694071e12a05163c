import type { Coordinates, CoverFile, LocationSource } from '@pinfold/domain';
import type { PositionErrorCode } from '@pinfold/services';
import { createStore, type StoreApi } from 'zustand';
import type { CaptureDependencies } from './CaptureDependencies';
import { discardImport, importPickedImage, type ImageErrorCode } from './imageImport';
import { locateDevice } from './locateDevice';

export type CaptureSource = Extract<LocationSource, 'photo' | 'camera' | 'currentPosition'>;

export interface Capture {
  source: CaptureSource;
  cover: CoverFile | null;
}

export type LocatedCapture = Capture & Coordinates;

export type CaptureState =
  | { step: 'idle'; errorCode: ImageErrorCode | null }
  | { step: 'importing'; source: CaptureSource }
  | ({ step: 'locating' } & Capture)
  | ({ step: 'unlocated'; errorCode: PositionErrorCode | 'noPhotoPosition' } & Capture);

/** Gets a new location's position and cover from the device. It owns the cover until released. */
export interface CaptureSession {
  store: StoreApi<CaptureState>;
  /** Replaces any earlier capture. Resolves with null unless it found a position; see `store`. */
  startCapture: (source: CaptureSource) => Promise<LocatedCapture | null>;
  /** Requests the device's position for the current capture again. */
  retryPosition: (capture: Capture) => Promise<LocatedCapture | null>;
  /** The cover that `cancelCapture` would delete. */
  getOwnedCover: () => CoverFile | null;
  /** Ends the capture and passes its cover to the caller. */
  releaseCapture: () => void;
  /** Ends the capture, and deletes its cover unless it was released. */
  cancelCapture: () => void;
  resetState: () => void;
}

const IDLE_STATE: CaptureState = { step: 'idle', errorCode: null };

export function createCaptureSession(dependencies: CaptureDependencies): CaptureSession {
  const store = createStore<CaptureState>(() => IDLE_STATE);
  const setState = (state: CaptureState): void => store.setState(state, true);
  let ownedCover: CoverFile | null = null;
  // A result is ignored unless it belongs to this request.
  let latestRequest: Promise<unknown> | null = null;

  function releaseCapture(): void {
    ownedCover = null;
    latestRequest = null;
  }

  function cancelCapture(): void {
    if (ownedCover !== null) {
      void dependencies.coverFiles.deleteCover(ownedCover.id);
    }
    releaseCapture();
  }

  async function locateCapture({ source, cover }: Capture): Promise<LocatedCapture | null> {
    const request = locateDevice(dependencies.services);
    latestRequest = request;
    setState({ step: 'locating', source, cover });
    const result = await request;
    if (latestRequest !== request) {
      return null;
    }
    if (!result.ok) {
      setState({ step: 'unlocated', source, cover, errorCode: result.errorCode });
      return null;
    }
    return { source, cover, ...result.coordinates };
  }

  async function captureImage(source: 'photo' | 'camera'): Promise<LocatedCapture | null> {
    const pickerMethod = source === 'camera' ? 'takePhoto' : 'pickOriginalImage';
    const request = importPickedImage(dependencies, pickerMethod);
    latestRequest = request;
    setState({ step: 'importing', source });
    const result = await request;
    if (latestRequest !== request) {
      await discardImport(dependencies, result);
      return null;
    }
    if (result.status !== 'imported') {
      setState({ step: 'idle', errorCode: result.status === 'failed' ? result.errorCode : null });
      return null;
    }
    const { cover, coordinates } = result;
    ownedCover = cover;
    if (source === 'camera') {
      return locateCapture({ source, cover });
    }
    if (coordinates === null) {
      setState({ step: 'unlocated', source, cover, errorCode: 'noPhotoPosition' });
      return null;
    }
    return { source, cover, ...coordinates };
  }

  function startCapture(source: CaptureSource): Promise<LocatedCapture | null> {
    cancelCapture();
    return source === 'currentPosition'
      ? locateCapture({ source, cover: null })
      : captureImage(source);
  }

  return {
    store,
    startCapture,
    retryPosition: locateCapture,
    getOwnedCover: () => ownedCover,
    releaseCapture,
    cancelCapture,
    resetState: () => setState(IDLE_STATE),
  };
}
