import type { Catalog } from '../../catalog';
import type { SyncContext } from '../SyncContext';

function waitForStateChange({ store }: Catalog): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Every request and commit of sync passes here. `action` starts while Undo is not on offer, and
 * never after the session has ended.
 */
export async function runAfterUndo<Result>(
  { catalog, signal }: SyncContext,
  action: () => Result | Promise<Result>,
): Promise<Result> {
  while (catalog.store.getState().undoChange !== null) {
    await waitForStateChange(catalog);
  }
  if (signal.aborted) {
    throw new Error('the sync session has ended');
  }
  return action();
}
