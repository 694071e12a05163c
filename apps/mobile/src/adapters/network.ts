import type { NetworkMonitor, NetworkState } from '@pinfold/services';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

/** Small requests are worth trying on an unknown network, and bulk downloads are not. */
const UNKNOWN_STATE: NetworkState = { isOnline: true, isMetered: true };

function convertState({ isConnected, details }: NetInfoState): NetworkState {
  return {
    isOnline: isConnected ?? UNKNOWN_STATE.isOnline,
    isMetered: details?.isConnectionExpensive ?? UNKNOWN_STATE.isMetered,
  };
}

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<(state: NetworkState) => void>();
  let state = UNKNOWN_STATE;

  // On iOS, NetInfo would otherwise poll a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((netInfoState) => {
    const nextState = convertState(netInfoState);
    if (nextState.isOnline !== state.isOnline || nextState.isMetered !== state.isMetered) {
      state = nextState;
      listeners.forEach((listener) => listener(nextState));
    }
  });

  return {
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
