import { createFakeApi } from '@pinfold/test/fake-api';
import { inspect } from 'node:util';

function openAccountApi(signal?) {
  const api = createFakeApi();
  api.intercept = () => ({ status: 200, body: {} });
  return { api, accountApi: api.client.createAccountApi('secret-token', signal) };
}

it('allows 15 seconds for a record and 120 for a photo', async () => {
  const { api, accountApi } = openAccountApi();

  await accountApi.getSyncPage(0);
  await accountApi.uploadPhoto('id', Uint8Array.of(1));
  await accountApi.downloadPhoto('id');

  expect(api.requests.map(({ timeoutMs }) => timeoutMs)).toEqual([15_000, 120_000, 120_000]);
});

it('uploads only the bytes that a typed array views', async () => {
  const { api, accountApi } = openAccountApi();

  await accountApi.uploadPhoto('id', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

  expect([...new Uint8Array(api.requests[0].body)]).toEqual([2, 3]);
});

it('sends no token to the geocoder', async () => {
  const { api } = openAccountApi();

  await api.client.geocoder.searchAddresses('harbour');

  expect(api.requests).toMatchObject([{ query: { q: 'harbour' }, token: undefined }]);
});

it('sends only the coordinates of the object to look up', async () => {
  const { api } = openAccountApi();

  await api.client.geocoder.findAddresses({ latitude: 1, longitude: 2, name: 'Home' });

  expect(api.requests[0].query).toEqual({ latitude: 1, longitude: 2 });
});

it.each([
  [null, { status: null, code: null }],
  [
    { status: 502, body: '<html>' },
    { status: 502, code: null },
  ],
  [
    { status: 429, body: { code: 'rate_limited' }, headers: { 'retry-after': '42' } },
    { status: 429, code: 'rate_limited', retryAfterSeconds: 42 },
  ],
])('turns the response %j into an ApiError with %j', async (response, expectedError) => {
  const { api, accountApi } = openAccountApi();
  api.intercept = () => response;

  await expect(accountApi.getSyncPage(0)).rejects.toMatchObject(expectedError);
});

it('keeps the token out of an error', async () => {
  const { api, accountApi } = openAccountApi();
  api.isOffline = true;

  const error = await accountApi.getSyncPage(0).catch((reason) => reason);

  expect(inspect(error, { depth: null })).not.toContain('secret-token');
});

it('sends nothing once the signal has aborted', async () => {
  const { api, accountApi } = openAccountApi(AbortSignal.abort());

  await expect(accountApi.getSyncPage(0)).rejects.toMatchObject({ status: null });

  expect(api.requests).toEqual([]);
});
