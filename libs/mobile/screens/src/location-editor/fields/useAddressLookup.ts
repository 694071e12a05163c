import { isNetworkError } from '@pinfold/api-client';
import { getAddressFields, type Coordinates } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { useEffect, useRef, useState } from 'react';

export type AddressLookupStatus = 'idle' | 'loading' | 'notFound' | 'offline' | 'unavailable';

interface AddressLookupState {
  status: AddressLookupStatus;
  foundAddress?: string;
}

interface AddressLookup extends AddressLookupState {
  /** Resolves with null if there is no address, the request failed, or the pin has moved since. */
  findAddress: () => Promise<string | null>;
  resetLookup: () => void;
}

const IDLE_STATE: AddressLookupState = { status: 'idle' };

/** The position leaves the device only when `findAddress` is called. */
export function useAddressLookup({ latitude, longitude }: Coordinates): AddressLookup {
  const { geocoder } = useFeatures().apiClient;
  const [state, setState] = useState(IDLE_STATE);
  const abortController = useRef<AbortController | null>(null);

  useEffect(
    () => () => {
      abortController.current?.abort();
      setState(IDLE_STATE);
    },
    [latitude, longitude],
  );

  async function requestAddress(signal: AbortSignal): Promise<AddressLookupState> {
    try {
      const [nearest] = await geocoder.findAddresses({ latitude, longitude }, signal);
      if (nearest === undefined) {
        return { status: 'notFound' };
      }
      const { address } = getAddressFields(nearest.title, nearest.subtitle);
      return { status: 'idle', foundAddress: address };
    } catch (error) {
      return { status: isNetworkError(error) ? 'offline' : 'unavailable' };
    }
  }

  async function findAddress(): Promise<string | null> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setState({ status: 'loading' });
    const result = await requestAddress(signal);
    if (signal.aborted) {
      return null;
    }
    setState(result);
    return result.foundAddress ?? null;
  }

  return { ...state, findAddress, resetLookup: () => setState(IDLE_STATE) };
}
