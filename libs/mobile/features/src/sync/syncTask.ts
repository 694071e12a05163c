import { ApiError, getBackoffDelayMs, hasStatus, isNetworkError } from '@pinfold/api-client';
import { StorageWriteError } from '../storage';
import type { SyncFailure, TaskName, TaskState } from './syncActivity';
import type { SyncContext } from './SyncContext';

/** Resolves when the task is idle again. Never rejects. */
export type StartTask = () => Promise<void>;

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof StorageWriteError) {
    return 'storage';
  }
  return isNetworkError(error) ? 'network' : 'server';
}

function getRetryDelayMs(error: unknown, failureCount: number): number {
  const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.max(getBackoffDelayMs(failureCount), retryAfterSeconds * 1000);
}

/** Runs `work` one at a time, once more if it was started meanwhile, and again after a failure. */
export function createSyncTask(
  { activity, account, signal }: SyncContext,
  taskName: TaskName,
  work: () => Promise<void>,
): StartTask {
  let currentRun: Promise<void> | null = null;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function publishState(state: TaskState): void {
    if (!signal.aborted) {
      activity.setState({ [taskName]: state });
    }
  }

  function handleFailure(error: unknown): void {
    if (signal.aborted) {
      return;
    }
    if (hasStatus(error, 401)) {
      account.signOut();
      return;
    }
    failureCount += 1;
    retryTimer = setTimeout(requestRun, getRetryDelayMs(error, failureCount));
    publishState({ isRunning: false, failure: classifyFailure(error) });
  }

  async function runWhileRequested(): Promise<void> {
    publishState({ isRunning: true, failure: null });
    try {
      while (isRequested) {
        isRequested = false;
        await work();
      }
      publishState({ isRunning: false, failure: null });
    } catch (error) {
      handleFailure(error);
    } finally {
      currentRun = null;
    }
  }

  function requestRun(): Promise<void> {
    clearTimeout(retryTimer);
    isRequested = true;
    currentRun ??= runWhileRequested();
    return currentRun;
  }

  return function startTask() {
    failureCount = 0;
    return requestRun();
  };
}
