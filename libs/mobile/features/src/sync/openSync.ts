import type { Unsubscribe } from '@pinfold/services';
import { createStore, type StoreApi } from 'zustand';
import { startSyncSession, type SyncSession } from './startSyncSession';
import { IDLE_ACTIVITY, type SyncActivity } from './syncActivity';
import type { SyncDependencies } from './SyncContext';

export interface Sync {
  activity: StoreApi<SyncActivity>;
  /** Syncs records, rejected ones included, then photos. A failure shows in `activity`. */
  syncNow: () => Promise<void>;
  /** Downloads a cover ahead of the others, on any connection, until the request is withdrawn. */
  requestCover: (photoId: string) => Unsubscribe;
  acknowledgeConflictCopies: () => void;
  close: () => void;
}

/** Syncs from each sign-in of `dependencies.account`, which must still be loading. */
export function openSync(dependencies: SyncDependencies): Sync {
  const activity = createStore(() => IDLE_ACTIVITY);
  const coverRequests = new Set<{ photoId: string }>();
  let session: SyncSession | null = null;

  function stopSession(): void {
    session?.stop();
    session = null;
  }

  const stopWatchingAccount = dependencies.account.store.subscribe((accountState) => {
    stopSession();
    activity.setState(IDLE_ACTIVITY);
    if (accountState.status === 'signedIn') {
      session = startSyncSession({ ...dependencies, activity, coverRequests }, accountState);
    }
  });

  function requestCover(photoId: string): Unsubscribe {
    const request = { photoId };
    coverRequests.add(request);
    session?.downloadRequestedCovers();
    return () => void coverRequests.delete(request);
  }

  return {
    activity,
    syncNow: async () => session?.syncNow(),
    requestCover,
    acknowledgeConflictCopies: () => activity.setState({ conflictCopyIds: [] }),
    close: () => {
      stopWatchingAccount();
      stopSession();
    },
  };
}
