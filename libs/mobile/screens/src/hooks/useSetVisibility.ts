import type { DisplayCategory } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { updateCategories } from '@pinfold/features/catalog';
import { useCallback } from 'react';
import { useWrite } from './useWrite';

type SetVisibility = (categories: readonly DisplayCategory[], isVisibleOnMap: boolean) => void;

/** Shows or hides categories on the map. For Uncategorised that is a setting of this device. */
export function useSetVisibility(): SetVisibility {
  const { catalog, settings } = useFeatures();
  const runWrite = useWrite();

  return useCallback(
    (categories, isVisibleOnMap) => {
      runWrite(() => {
        const categoryIds = categories.flatMap(({ id }) => id ?? []);
        updateCategories(catalog, categoryIds, { isVisibleOnMap });
        if (categories.some(({ id }) => id === null)) {
          settings.updateValues({ isUncategorizedVisible: isVisibleOnMap });
        }
      });
    },
    [catalog, settings, runWrite],
  );
}
