import type { AxiosAdapter } from 'axios';
import { createAccountApi, type AccountApi } from './accountApi';
import type { CodeRequest, Session, VerifyRequest } from './apiTypes';
import {
  openChangeSocket,
  type ChangeListener,
  type ChangeSocket,
  type SocketFactory,
} from './changeSocket';
import { createGeocoder, type Geocoder } from './geocoder';
import { createHttpClient } from './http';

export interface ApiClientOptions {
  /** An absolute http or https URL without a trailing slash. */
  baseUrl: string;
  adapter?: AxiosAdapter;
  createSocket?: SocketFactory;
}

/** Every request rejects with `ApiError`. */
export interface ApiClient {
  geocoder: Geocoder;
  requestCode: (request: CodeRequest) => Promise<void>;
  verifyCode: (request: VerifyRequest) => Promise<Session>;
  /** Aborting `signal` fails the requests in flight and all later ones. */
  createAccountApi: (token: string, signal?: AbortSignal) => AccountApi;
  openChangeSocket: (token: string, listener: ChangeListener) => ChangeSocket;
}

export function createApiClient({
  baseUrl,
  adapter,
  createSocket = (url) => new WebSocket(url),
}: ApiClientOptions): ApiClient {
  const defaults = { baseURL: baseUrl, adapter };
  const http = createHttpClient(defaults);
  const socketUrl = `${baseUrl.replace(/^http/, 'ws')}/changes`;

  return {
    geocoder: createGeocoder(http),
    requestCode: (request) => http.post('/auth/code', request),
    verifyCode: async (request) => (await http.post<Session>('/auth/verify', request)).data,
    createAccountApi: (token, signal) =>
      createAccountApi(
        createHttpClient({ ...defaults, signal, headers: { Authorization: `Bearer ${token}` } }),
      ),
    openChangeSocket: (token, listener) =>
      openChangeSocket(() => createSocket(socketUrl), { token }, listener),
  };
}
