import { hasStatus, isNetworkError } from '@pinfold/api-client';
import { useFeatures } from '@pinfold/features/app';
import { useShowSnackbar } from '@pinfold/ui';
import { useState } from 'react';
import type { AccountAction } from './accountActions';

interface AccountActionRunner {
  runningAction: AccountAction | null;
  runAction: (action: AccountAction) => Promise<void>;
}

function getFailureAdvice(error: unknown): string {
  if (hasStatus(error, 401)) {
    return 'Sign in again first.';
  }
  return isNetworkError(error) ? 'Check your connection and try again.' : 'Try again in a moment.';
}

/** Reports each outcome in the snackbar, which outlives the screen that a sign-out closes. */
export function useAccountAction(): AccountActionRunner {
  const { account } = useFeatures();
  const showSnackbar = useShowSnackbar();
  const [runningAction, setRunningAction] = useState<AccountAction | null>(null);

  async function runAction(action: AccountAction): Promise<void> {
    setRunningAction(action);
    try {
      await action.run(account);
      showSnackbar(action.successMessage);
    } catch (error) {
      showSnackbar(`${action.failureTitle}. ${getFailureAdvice(error)}`);
    }
    setRunningAction(null);
  }

  return { runningAction, runAction };
}
