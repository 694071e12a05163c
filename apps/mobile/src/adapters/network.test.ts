import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

// With the reachability probe off, iOS always reports `isInternetReachable: false`.
const WIFI = {
  isConnected: true,
  isInternetReachable: false,
  details: { isConnectionExpensive: false },
};
const CELLULAR = { isConnected: true, details: { isConnectionExpensive: true } };

function emitState(state) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);
}

it('disables the reachability probe', () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  ['Wi-Fi', WIFI, { isOnline: true, isMetered: false }],
  ['cellular', CELLULAR, { isOnline: true, isMetered: true }],
  ['disconnected', { isConnected: false, details: null }, { isOnline: false, isMetered: true }],
  ['unknown', { isConnected: null, details: null }, { isOnline: true, isMetered: true }],
])('converts the %s state', (_name, state, expectedState) => {
  const network = createNetworkMonitor();

  emitState(state);

  expect(network.getState()).toEqual(expectedState);
});

it('notifies once for a repeated state', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  emitState(WIFI);
  emitState(WIFI);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('returns the same object until the state changes', () => {
  const network = createNetworkMonitor();
  const initialState = network.getState();

  emitState(CELLULAR);

  expect(network.getState()).toBe(initialState);
});

it('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().subscribe(listener);

  unsubscribe();
  emitState(WIFI);

  expect(listener).not.toHaveBeenCalled();
});
