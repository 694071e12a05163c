import { createApiClient, type AddressResult, type Socket } from '@pinfold/api-client';
import { getNextTimestamp } from '@pinfold/domain';
import type { NetworkMonitor } from '@pinfold/services';
import { createFakeAdapter } from './fakeAdapter';
import { createFakeServer, type FakeServer } from './fakeServer';
import { createFakeSocket } from './fakeSocket';
import {
  buildErrorResponse,
  buildRetryResponse,
  type FakeRequest,
  type FakeResponse,
} from './messages';

const FORCED_RESPONSES = {
  400: buildErrorResponse(400, 'invalid_request'),
  401: buildErrorResponse(401, 'unauthorized'),
  429: buildRetryResponse('rate_limited', 60_000),
  500: buildErrorResponse(500, 'server_error'),
  503: buildErrorResponse(503, 'service_unavailable'),
};

export type FakeApi = ReturnType<typeof createFakeApi>;

/** `forward` hands the request to the server. A result of null is a network failure. */
export type Interceptor = (
  request: FakeRequest,
  forward: () => FakeResponse,
) => FakeResponse | null | Promise<FakeResponse | null>;

interface FakeApiOptions {
  /** Devices that share a server share its accounts. */
  server?: FakeServer;
  /** Requests fail while this monitor reports that the device is offline. */
  network?: NetworkMonitor;
}

/** Renames the location of `request` as another device, so that `request` gets a 409. */
function writeConcurrently(server: FakeServer, { token, path }: FakeRequest) {
  const account = server.findAccountByToken(token);
  const location = account?.locations.get(path.replace('/locations/', ''));
  if (account && location) {
    account.putLocation(location.id, {
      ...location,
      name: 'Renamed elsewhere',
      deviceId: 'concurrent-writer',
      baseRevision: location.revision,
      updatedAt: getNextTimestamp(location.updatedAt, Date.now()),
    });
  }
}

/** One device's connection to an in-memory server. Assign its switches to inject faults. */
export function createFakeApi({ server = createFakeServer(), network }: FakeApiOptions = {}) {
  const isReachable = (): boolean => !api.isOffline && network?.getState().isOnline !== false;

  const api = {
    server,
    client: createApiClient({
      baseUrl: 'https://api.pinfold.example',
      adapter: createFakeAdapter(sendRequest),
      createSocket: (): Socket =>
        createFakeSocket(server, () => isReachable() && api.hasLiveUpdates) as Socket,
    }),
    /** Every request that the client made, oldest first. */
    requests: [] as FakeRequest[],
    /** The answer to both geocoder routes. */
    geocoderResults: [] as AddressResult[],
    /** Delays each response. A delay of at least the request's timeout times it out. */
    delayMs: 0,
    isOffline: false,
    hasLiveUpdates: true,
    /** The server handles each request, but its response never arrives. */
    isLosingResponses: false,
    /** Another device renames a location just before each write of it, which causes a 409. */
    hasConcurrentWriter: false,
    forcedStatus: null as keyof typeof FORCED_RESPONSES | null,
    intercept: ((_request, forward) => forward()) as Interceptor,
  };

  function handleRequest(request: FakeRequest): FakeResponse {
    if (api.forcedStatus !== null) {
      return FORCED_RESPONSES[api.forcedStatus];
    }
    if (request.path.startsWith('/geocode')) {
      return { status: 200, body: { results: api.geocoderResults } };
    }
    if (api.hasConcurrentWriter) {
      writeConcurrently(server, request);
    }
    return server.handleRequest(request);
  }

  async function sendRequest(request: FakeRequest): Promise<FakeResponse | null> {
    api.requests.push(request);
    if (!isReachable()) {
      return null;
    }
    const { delayMs, isLosingResponses } = api;
    const response = await api.intercept(request, () => handleRequest(request));
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, request.timeoutMs)));
    }
    return isLosingResponses || delayMs >= request.timeoutMs ? null : response;
  }

  return api;
}
