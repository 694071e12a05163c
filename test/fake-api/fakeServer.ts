import type {
  CategoryWrite,
  DeletionWrite,
  LocationWrite,
  Session,
  VerifyRequest,
} from '@pinfold/api-client';
import { v4 as createUuid } from 'uuid';
import { createFakeAccount, type FakeAccount } from './fakeAccount';
import { createFakeSignInCodes } from './fakeSignInCodes';
import { validateJpeg } from './fakeValidation';
import { buildErrorResponse, NO_CONTENT, type FakeRequest, type FakeResponse } from './messages';

export const TEST_EMAIL = 'owner@example.com';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** The server's routes in memory. `test/contract` checks them against the real ones. */
export function createFakeServer() {
  const accountsByEmail = new Map<string, FakeAccount>();
  const codes = createFakeSignInCodes();

  const findAccountByToken = (token: string | undefined) =>
    [...accountsByEmail.values()].find((account) => account.token === token);

  /** Creates the account on first use, as the first sign-in does. */
  function getAccount(email = TEST_EMAIL) {
    const account = accountsByEmail.get(email) ?? createFakeAccount(email);
    accountsByEmail.set(email, account);
    return account;
  }

  function createSession(email = TEST_EMAIL): Session {
    const { token, accountId } = getAccount(email);
    return { token, accountId, email };
  }

  function revokeToken(account: FakeAccount) {
    account.token = createUuid();
    account.revocations.emit();
    return NO_CONTENT;
  }

  function handleSignInRequest({ path, body }: FakeRequest): FakeResponse {
    const { email: typedEmail, code } = body as VerifyRequest;
    const email = typedEmail.trim().toLowerCase();
    return path === '/auth/code'
      ? codes.requestCode(email)
      : (codes.redeemCode(email, code) ?? { status: 200, body: createSession(email) });
  }

  function handleAccountRequest(account: FakeAccount, request: FakeRequest): FakeResponse {
    const { method, path, query, body } = request;
    const [, resource, id = ''] = path.split('/');
    switch (`${method} ${resource}`) {
      case 'GET sync':
        return { status: 200, body: account.readSyncPage(Number(query.since)) };
      case 'PUT locations':
        return account.putLocation(id, body as LocationWrite);
      case 'PUT categories':
        return account.putCategory(id, body as CategoryWrite);
      case 'DELETE locations':
        return account.deleteRecord('location', id, query as DeletionWrite);
      case 'DELETE categories':
        return account.deleteRecord('category', id, query as DeletionWrite);
      case 'PUT photos': {
        const bytes = new Uint8Array(body as ArrayBuffer);
        return validateJpeg(bytes) ?? account.putPhoto(id, bytes);
      }
      case 'GET photos':
        return account.photoBytes.has(id)
          ? { status: 200, body: account.photoBytes.get(id) }
          : buildErrorResponse(404, 'not_found');
      case 'DELETE auth':
        return revokeToken(account);
      case 'DELETE account':
        accountsByEmail.delete(account.email);
        return revokeToken(account);
      default:
        return buildErrorResponse(404, 'not_found');
    }
  }

  function handleRequest(request: FakeRequest): FakeResponse {
    if (request.method === 'POST') {
      return handleSignInRequest(request);
    }
    const account = findAccountByToken(request.token);
    return account
      ? handleAccountRequest(account, request)
      : buildErrorResponse(401, 'unauthorized');
  }

  return {
    accountsByEmail,
    getAccount,
    findAccountByToken,
    createSession,
    revokeToken,
    readMailedCode: codes.readMailedCode,
    handleRequest,
  };
}
