import Geolocation from 'react-native-geolocation-service';
import { positionProvider } from './positionProvider';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  PositionError: { PERMISSION_DENIED: 1, TIMEOUT: 3 },
}));

function startRequest() {
  const result = positionProvider.getCurrentPosition({ timeoutMs: 15_000 });
  const [reportPosition, reportError, options] = jest.mocked(Geolocation.getCurrentPosition).mock
    .lastCall;
  return { result, reportPosition, reportError, options };
}

it('requests a recent, accurate position within the timeout', () => {
  expect(startRequest().options).toEqual({
    accuracy: { android: 'high', ios: 'nearestTenMeters' },
    maximumAge: 10_000,
    timeout: 15_000,
    showLocationDialog: false,
    forceRequestLocation: true,
  });
});

it('resolves with normalized coordinates', async () => {
  const { result, reportPosition } = startRequest();

  reportPosition({ coords: { latitude: 41.12345678, longitude: -87.6, accuracy: 5 } });

  expect(await result).toEqual({
    ok: true,
    coordinates: { latitude: 41.123457, longitude: -87.6 },
  });
});

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [5, 'unavailable'],
])('converts error code %i to %s', async (code, errorCode) => {
  const { result, reportError } = startRequest();

  reportError({ code });

  expect(await result).toEqual({ ok: false, errorCode });
});

it('times out if the library never calls back', async () => {
  const { result } = startRequest();

  jest.advanceTimersByTime(15_000);

  expect(await result).toEqual({ ok: false, errorCode: 'timeout' });
});
