import { useFeatures } from '@pinfold/features/app';
import { undoLastChange } from '@pinfold/features/catalog';
import { tryWrite } from '@pinfold/features/storage';
import { useShowSnackbar } from '@pinfold/ui';
import { useCallback } from 'react';

/**
 * Returns a function that runs a catalog or settings write, reports a failure in the snackbar, and
 * returns whether it was stored. Editors use `WriteErrorNotice`, which the keyboard cannot cover.
 */
export function useWrite(): (write: () => void) => boolean {
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (write) => {
      const isStored = tryWrite(write);
      if (!isStored) {
        showSnackbar('Couldn’t save that. Free up some storage and try again.');
      }
      return isStored;
    },
    [showSnackbar],
  );
}

/** Like `useWrite`, for a command that offers Undo: it shows `message` while the offer lasts. */
export function useUndoableWrite(): (message: string, write: () => void) => boolean {
  const { catalog } = useFeatures();
  const showSnackbar = useShowSnackbar();
  const runWrite = useWrite();

  return (message, write) => {
    if (!runWrite(write)) {
      return false;
    }
    const hideSnackbar = showSnackbar(message, {
      label: 'Undo',
      onPress: () => runWrite(() => undoLastChange(catalog)),
    });
    const unsubscribe = catalog.store.subscribe((state, previousState) => {
      if (state.undoChange !== previousState.undoChange) {
        unsubscribe();
        hideSnackbar();
      }
    });
    return true;
  };
}
