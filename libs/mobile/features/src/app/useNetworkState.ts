import { useServices, type NetworkState } from '@pinfold/services';
import { useSyncExternalStore } from 'react';

export function useNetworkState(): NetworkState {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getState);
}
