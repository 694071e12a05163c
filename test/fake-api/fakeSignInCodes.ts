import { buildErrorResponse, buildRetryResponse, NO_CONTENT } from './messages';

const CODE_LIFETIME_MS = 10 * 60_000;
const LOCK_DURATION_MS = 15 * 60_000;
const MAX_FAILURE_COUNT = 5;

export function createFakeSignInCodes() {
  const challenges = new Map<string, { code: string; expiresAt: number }>();
  const failures = new Map<string, { count: number; expiresAt: number }>();
  let issuedCodeCount = 0;

  function getRecentFailures(email: string) {
    const recentFailures = failures.get(email);
    return recentFailures && recentFailures.expiresAt > Date.now() ? recentFailures : undefined;
  }

  function getLockResponse(email: string) {
    const recentFailures = getRecentFailures(email);
    return recentFailures && recentFailures.count >= MAX_FAILURE_COUNT
      ? buildRetryResponse('address_locked', recentFailures.expiresAt - Date.now())
      : null;
  }

  function issueCode(email: string) {
    issuedCodeCount += 1;
    const code = String(480_000 + issuedCodeCount);
    challenges.set(email, { code, expiresAt: Date.now() + CODE_LIFETIME_MS });
    return NO_CONTENT;
  }

  function checkCode(email: string, code: string) {
    const challenge = challenges.get(email);
    if (!challenge || challenge.expiresAt <= Date.now()) {
      return buildErrorResponse(400, 'code_expired');
    }
    if (challenge.code !== code) {
      const count = (getRecentFailures(email)?.count ?? 0) + 1;
      failures.set(email, { count, expiresAt: Date.now() + LOCK_DURATION_MS });
      return getLockResponse(email) ?? buildErrorResponse(400, 'code_incorrect');
    }
    challenges.delete(email);
    failures.delete(email);
    return null;
  }

  return {
    requestCode: (email: string) => getLockResponse(email) ?? issueCode(email),
    /** Returns the error response, or null if `code` is accepted. */
    redeemCode: (email: string, code: string) => getLockResponse(email) ?? checkCode(email, code),
    readMailedCode: (email: string) => challenges.get(email)!.code,
  };
}
