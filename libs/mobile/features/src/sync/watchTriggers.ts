import type { Unsubscribe } from '@pinfold/services';
import { hasRecordChanges } from './selectors';
import type { SyncContext } from './SyncContext';

const EDIT_DEBOUNCE_MS = 300;

function watchEdits({ catalog, activity }: SyncContext, onEdit: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = catalog.store.subscribe((state, previousState) => {
    // A running sync picks up new edits itself, and its own commits are not edits.
    if (hasRecordChanges(state, previousState) && !activity.getState().recordSync.isRunning) {
      clearTimeout(timer);
      timer = setTimeout(onEdit, EDIT_DEBOUNCE_MS);
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Calls `onTrigger` after an edit, on reconnect, on foreground and on a change notice. */
export function watchTriggers(
  context: SyncContext,
  token: string,
  onTrigger: () => void,
): Unsubscribe {
  const { apiClient, account, catalog, services } = context;
  const socket = apiClient.openChangeSocket(token, {
    onCursor: (cursor) => {
      if (cursor > catalog.store.getState().checkpoint.cursor) {
        onTrigger();
      }
    },
    onUnauthorized: account.signOut,
  });

  function resumeSync(): void {
    if (services.network.getState().isOnline) {
      socket.reconnect();
      onTrigger();
    }
  }

  const subscriptions = [
    socket.close,
    watchEdits(context, onTrigger),
    services.network.subscribe(resumeSync),
    services.lifecycle.subscribeToForeground(resumeSync),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
