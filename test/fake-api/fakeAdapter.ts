import { AxiosError, type AxiosAdapter } from 'axios';
import type { FakeRequest, FakeResponse } from './messages';

/** An axios adapter over `sendRequest`, which resolves with null when no response arrives. */
export function createFakeAdapter(
  sendRequest: (request: FakeRequest) => Promise<FakeResponse | null>,
): AxiosAdapter {
  return async (config) => {
    const fakeResponse = await sendRequest({
      method: config.method!.toUpperCase(),
      path: config.url!,
      query: config.params ?? {},
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      timeoutMs: config.timeout!,
    });
    if (fakeResponse === null) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const { status, body, headers = {} } = fakeResponse;
    const data = body instanceof Uint8Array ? body.slice().buffer : (JSON.stringify(body) ?? '');
    const response = { status, statusText: '', data, headers, config };
    if (!config.validateStatus!(status)) {
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
