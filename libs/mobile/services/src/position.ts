import type { Coordinates } from '@pinfold/domain';

/** `unavailable`: location services are off, or the device has no provider. */
export type PositionErrorCode = 'denied' | 'unavailable' | 'timeout';

export type PositionResult =
  { ok: true; coordinates: Coordinates } | { ok: false; errorCode: PositionErrorCode };

export interface PositionProvider {
  /** Requires the location permission. Settles within `timeoutMs`, and never rejects. */
  getCurrentPosition: (options: { timeoutMs: number }) => Promise<PositionResult>;
}
