import { ApiError, isNetworkError } from '@pinfold/api-client';
import { formatCount } from '@pinfold/domain';
import { StorageWriteError } from '@pinfold/features/storage';

export interface SignInFailure {
  /** `input` is shown under the field; the others are not the fault of what was typed. */
  kind: 'input' | 'expired' | 'locked' | 'throttled' | 'offline' | 'other';
  title: string;
  advice: string;
  retryAfterSeconds?: number;
}

function describeDelay(
  kind: 'locked' | 'throttled',
  title: string,
  error: ApiError,
): SignInFailure {
  const retryAfterSeconds = error.retryAfterSeconds ?? 60;
  const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
  return { kind, title, advice: `Try again in ${delay}.`, retryAfterSeconds };
}

function describeApiError(error: ApiError): SignInFailure | undefined {
  switch (error.code) {
    case 'code_incorrect':
      return { kind: 'input', title: 'That code isn’t right', advice: 'Try again.' };
    case 'code_expired':
      return { kind: 'expired', title: 'That code has expired', advice: 'Send a new one.' };
    case 'invalid_request':
      return {
        kind: 'input',
        title: 'We can’t write to this address',
        advice: 'Check it for typos.',
      };
    case 'address_locked':
      return describeDelay('locked', 'Too many wrong codes', error);
    case 'rate_limited':
      return describeDelay('throttled', 'Too many codes requested', error);
    default:
      return undefined;
  }
}

export function describeSignInFailure(error: unknown): SignInFailure {
  if (isNetworkError(error)) {
    return {
      kind: 'offline',
      title: 'Signing in needs a connection',
      advice: 'Check yours and try again.',
    };
  }
  if (error instanceof StorageWriteError) {
    return {
      kind: 'other',
      title: 'Couldn’t sign in',
      advice: 'Free up some storage and try again.',
    };
  }
  const apiFailure = error instanceof ApiError ? describeApiError(error) : undefined;
  return (
    apiFailure ?? {
      kind: 'other',
      title: 'Signing in isn’t working right now',
      advice: 'Try again in a moment.',
    }
  );
}

/** The message to show under the field, if the failure concerns what was typed. */
export function getFieldErrorMessage(failure: SignInFailure | null): string | undefined {
  const isFieldError = failure?.kind === 'input' || failure?.kind === 'expired';
  return isFieldError ? `${failure.title}. ${failure.advice}` : undefined;
}
