import { addRecentCategoryId } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { findLiveRecord, useCatalogState } from '@pinfold/features/catalog';
import { tryWrite } from '@pinfold/features/storage';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppNavigation } from '../navigation/routes';

interface CategorySelection {
  selectCategory: (categoryId: string | null) => void;
  /** Opens the Category Editor above the current screen, and selects the category once it is saved. */
  selectNewCategory: (name?: string) => void;
}

/** Passes each selection to `onSelect`, and records it among the recent categories. */
export function useCategorySelection(
  onSelect: (categoryId: string | null) => void,
): CategorySelection {
  const navigation = useAppNavigation();
  const { catalog, settings } = useFeatures();
  const [pendingId, setPendingId] = useState<string | null>(null);
  const createdId = useCatalogState((state) => findLiveRecord(state.categories, pendingId)?.id);

  function selectCategory(categoryId: string | null): void {
    if (categoryId !== null) {
      const previousIds = settings.store.getState().recentCategoryIds;
      const recentCategoryIds = addRecentCategoryId(previousIds, categoryId);
      // The order is only a convenience, so a failed write is not reported.
      tryWrite(() => settings.updateValues({ recentCategoryIds }));
    }
    onSelect(categoryId);
  }

  function selectNewCategory(name?: string): void {
    const newCategoryId = catalog.createId();
    setPendingId(newCategoryId);
    navigation.navigate('CategoryEditor', { newCategoryId, name });
  }

  const handleCreated = useEffectEvent((categoryId: string) => {
    setPendingId(null);
    selectCategory(categoryId);
  });

  useEffect(() => {
    if (createdId !== undefined) {
      handleCreated(createdId);
    }
  }, [createdId]);

  return { selectCategory, selectNewCategory };
}
