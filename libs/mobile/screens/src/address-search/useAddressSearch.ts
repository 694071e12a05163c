import { hasStatus, isNetworkError, type AddressResult } from '@pinfold/api-client';
import { cleanSingleLineText, countCodePoints, MAX_LENGTHS } from '@pinfold/domain';
import { useFeatures, useNetworkState } from '@pinfold/features/app';
import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 350;

export type AddressSearchError = 'offline' | 'rateLimited' | 'unavailable' | 'tooLong';

/** Each attempt is its own object, so that a response applies only to its own attempt. */
interface Attempt {
  query: string;
  delayMs: number;
}

interface SearchResponse {
  attempt: Attempt;
  results: readonly AddressResult[];
  error: AddressSearchError | null;
}

export type AddressSearchState =
  | { status: 'idle' }
  | { status: 'failed'; error: AddressSearchError }
  /** While loading, `results` are those of the previous query. */
  | { status: 'loading' | 'loaded'; results: readonly AddressResult[] };

interface AddressSearch {
  text: string;
  state: AddressSearchState;
  changeText: (text: string) => void;
  searchNow: () => void;
}

function classifyError(error: unknown): AddressSearchError {
  if (isNetworkError(error)) {
    return 'offline';
  }
  return hasStatus(error, 429) ? 'rateLimited' : 'unavailable';
}

/** The state of a query that is not sent; null for one that is. */
function getLocalState(query: string, isOnline: boolean): AddressSearchState | null {
  if (!isOnline) {
    return { status: 'failed', error: 'offline' };
  }
  if (countCodePoints(query) > MAX_LENGTHS.address) {
    return { status: 'failed', error: 'tooLong' };
  }
  return query === '' ? { status: 'idle' } : null;
}

function getRequestState(attempt: Attempt, response: SearchResponse | null): AddressSearchState {
  if (response?.attempt !== attempt) {
    return { status: 'loading', results: response?.results ?? [] };
  }
  return response.error
    ? { status: 'failed', error: response.error }
    : { status: 'loaded', results: response.results };
}

/** Searches at once for `initialText`, after a pause in typing, and when the connection returns. */
export function useAddressSearch(initialText: string): AddressSearch {
  const { geocoder } = useFeatures().apiClient;
  const { isOnline } = useNetworkState();
  const [text, setText] = useState(initialText);
  const [attempt, setAttempt] = useState({ query: cleanSingleLineText(initialText), delayMs: 0 });
  const [response, setResponse] = useState<SearchResponse | null>(null);
  const localState = getLocalState(attempt.query, isOnline);
  const canSend = localState === null;

  useEffect(() => {
    if (!canSend) {
      setResponse(null);
      return undefined;
    }
    const controller = new AbortController();

    async function sendQuery(): Promise<void> {
      const outcome = await geocoder.searchAddresses(attempt.query, controller.signal).then(
        (results) => ({ results, error: null }),
        (error: unknown) => ({ results: [], error: classifyError(error) }),
      );
      if (!controller.signal.aborted) {
        setResponse({ attempt, ...outcome });
      }
    }

    const timer = setTimeout(() => void sendQuery(), attempt.delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [geocoder, attempt, canSend]);

  function changeText(nextText: string): void {
    setText(nextText);
    const query = cleanSingleLineText(nextText);
    if (query !== attempt.query) {
      setAttempt({ query, delayMs: DEBOUNCE_DELAY_MS });
    }
  }

  return {
    text,
    state: localState ?? getRequestState(attempt, response),
    changeText,
    searchNow: () => setAttempt({ query: attempt.query, delayMs: 0 }),
  };
}
