import type { ApiClient } from '@pinfold/api-client';
import { randomUUID } from 'node:crypto';

/** An implementation of the API, with the runner that tests it: Jest or Playwright. */
export interface ContractTarget {
  client: ApiClient;
  readMailedCode: (email: string) => string | Promise<string>;
  test: (name: string, body: () => Promise<void>) => void;
  expect: jest.Expect;
}

export async function requestCode({ client, readMailedCode }: ContractTarget) {
  const email = `${randomUUID()}@example.com`;
  await client.requestCode({ email });
  return { email, code: await readMailedCode(email) };
}

export async function createAccount(target: ContractTarget) {
  const { token } = await target.client.verifyCode(await requestCode(target));
  return { token, ...target.client.createAccountApi(token) };
}
