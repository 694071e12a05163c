import type { Session } from '@pinfold/api-client';
import { SIGN_IN_CODE_LENGTH } from '@pinfold/features/account';
import { useFeatures } from '@pinfold/features/app';
import { useRef, useState } from 'react';
import { describeSignInFailure, type SignInFailure } from './signInFailure';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeForm {
  code: string;
  failure: SignInFailure | null;
  pendingRequest: 'verify' | 'resend' | null;
  canSubmit: boolean;
  hasResent: boolean;
  secondsUntilResend: number;
  /** Submits once `code` is complete. */
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
  reportError: (error: unknown) => void;
}

export function useCodeForm(email: string, onVerified: (session: Session) => void): CodeForm {
  const { apiClient } = useFeatures();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [lastFailure, setLastFailure] = useState<SignInFailure | null>(null);
  const [pendingRequest, setPendingRequest] = useState<CodeForm['pendingRequest']>(null);
  const [hasResent, setHasResent] = useState(false);
  // A code works once, so a repeated submit reuses the session that it returned.
  const verifiedSession = useRef<Session | null>(null);

  const isDelayOver = Boolean(lastFailure?.retryAfterSeconds) && countdown.remainingSeconds === 0;
  const failure = isDelayOver ? null : lastFailure;
  const isLocked = failure?.kind === 'locked';

  function reportError(error: unknown): void {
    const newFailure = describeSignInFailure(error);
    setLastFailure(newFailure);
    if (newFailure.retryAfterSeconds || newFailure.kind === 'expired') {
      countdown.restart(newFailure.retryAfterSeconds ?? 0);
    }
  }

  function startRequest(name: CodeForm['pendingRequest'], sendRequest: () => Promise<void>): void {
    setLastFailure(null);
    setPendingRequest(name);
    void sendRequest()
      .catch(reportError)
      .finally(() => setPendingRequest(null));
  }

  function canVerify(enteredCode: string): boolean {
    return enteredCode.length === SIGN_IN_CODE_LENGTH && !isLocked && pendingRequest === null;
  }

  function verifyCode(enteredCode: string): void {
    startRequest('verify', async () => {
      verifiedSession.current ??= await apiClient.verifyCode({ email, code: enteredCode });
      onVerified(verifiedSession.current);
    });
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode !== code && canVerify(newCode)) {
      verifyCode(newCode);
    } else if (!isLocked) {
      setLastFailure(null);
    }
  }

  function resendCode(): void {
    startRequest('resend', async () => {
      await apiClient.requestCode({ email });
      setCode('');
      setHasResent(true);
      countdown.restart(RESEND_DELAY_SECONDS);
    });
  }

  return {
    code,
    failure,
    pendingRequest,
    canSubmit: canVerify(code),
    hasResent,
    secondsUntilResend: countdown.remainingSeconds,
    changeCode,
    submitCode: () => verifyCode(code),
    resendCode,
    reportError,
  };
}
