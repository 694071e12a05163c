import { formatCount } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { findLiveRecords } from '@pinfold/features/catalog';
import { useNewConflictCopyIds } from '@pinfold/features/sync';
import { useShowSnackbar, useSnackbarHeight } from '@pinfold/ui';
import { useEffect } from 'react';
import { useAppNavigation } from '../navigation/routes';

/** Tells the user of new conflict copies, once no other snackbar is shown. */
export function useSyncNotices(): void {
  const { catalog, sync } = useFeatures();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();
  const isSnackbarVisible = useSnackbarHeight() > 0;
  const conflictCopyIds = useNewConflictCopyIds();

  useEffect(() => {
    if (conflictCopyIds.length === 0 || isSnackbarVisible) {
      return;
    }
    sync.acknowledgeConflictCopies();
    const copies = findLiveRecords(catalog.store.getState().locations, conflictCopyIds);
    const [copy] = copies;
    if (copies.length > 1) {
      showSnackbar(
        `${formatCount(copies.length, 'place')} also changed on another device. ` +
          'Your versions are in Last Added as conflict copies.',
      );
    } else if (copy) {
      showSnackbar(`Also changed on another device. Your version is saved as “${copy.name}”.`, {
        label: 'View',
        onPress: () => navigation.push('LocationDetail', { locationId: copy.id }),
      });
    }
  }, [conflictCopyIds, isSnackbarVisible, catalog, sync, showSnackbar, navigation]);
}
