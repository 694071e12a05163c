import { normalizeCoordinates } from '@pinfold/domain';
import type { PositionErrorCode, PositionProvider, PositionResult } from '@pinfold/services';
import Geolocation, { PositionError, type GeoOptions } from 'react-native-geolocation-service';

const REQUEST_OPTIONS: GeoOptions = {
  // With `best`, iOS keeps refining a usable fix for about ten seconds.
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  // The default accepts a cached position of any age.
  maximumAge: 10_000,
  // Android then uses GPS alone, without asking to enable Google's location service.
  showLocationDialog: false,
  forceRequestLocation: true,
};

function convertErrorCode(code: PositionError): PositionErrorCode {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'denied';
    case PositionError.TIMEOUT:
      return 'timeout';
    default:
      return 'unavailable';
  }
}

function getCurrentPosition({ timeoutMs }: { timeoutMs: number }): Promise<PositionResult> {
  return new Promise((resolve) => {
    // Android starts its own timer only after Play services has answered.
    const timer = setTimeout(() => resolve({ ok: false, errorCode: 'timeout' }), timeoutMs);

    function finishRequest(result: PositionResult): void {
      clearTimeout(timer);
      resolve(result);
    }

    Geolocation.getCurrentPosition(
      ({ coords }) => finishRequest({ ok: true, coordinates: normalizeCoordinates(coords) }),
      ({ code }) => finishRequest({ ok: false, errorCode: convertErrorCode(code) }),
      { ...REQUEST_OPTIONS, timeout: timeoutMs },
    );
  });
}

export const positionProvider: PositionProvider = { getCurrentPosition };
