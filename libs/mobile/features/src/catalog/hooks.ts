import {
  groupByCategory,
  UNCATEGORIZED,
  type Category,
  type DisplayCategory,
  type Location,
  type LocationsByCategory,
} from '@pinfold/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFeatures } from '../app/FeaturesContext';
import { useSetting } from '../settings';
import type { CatalogState } from './Catalog';
import { findLiveRecord, resolveCategoryId, selectCategories, selectLocations } from './selectors';

export function useCatalogState<Selection>(
  selector: (state: CatalogState) => Selection,
): Selection {
  return useStore(useFeatures().catalog.store, selector);
}

export function useLocations(): readonly Location[] {
  return useCatalogState(selectLocations);
}

/** Undefined once the location has been deleted. */
export function useLocation(locationId: string | null): Location | undefined {
  return useCatalogState((state) => findLiveRecord(state.locations, locationId));
}

export function useCategories(): readonly Category[] {
  return useCatalogState(selectCategories);
}

function useUncategorized(): DisplayCategory {
  const isVisibleOnMap = useSetting('isUncategorizedVisible');
  return useMemo(() => ({ ...UNCATEGORIZED, isVisibleOnMap }), [isVisibleOnMap]);
}

/** The live categories in the user's order, then Uncategorised. */
export function useDisplayCategories(): readonly DisplayCategory[] {
  const categories = useCategories();
  const uncategorized = useUncategorized();
  return useMemo(() => [...categories, uncategorized], [categories, uncategorized]);
}

/** Uncategorised unless `categoryId` names a live category. */
export function useDisplayCategory(categoryId: string | null): DisplayCategory {
  const category = useCatalogState((state) =>
    findLiveRecord(state.categories, resolveCategoryId(state, categoryId)),
  );
  const uncategorized = useUncategorized();
  return category ?? uncategorized;
}

/** The category that a new location starts in. */
export function useDefaultCategory(): DisplayCategory {
  return useDisplayCategory(useSetting('defaultCategoryId'));
}

export function useLocationsByCategory(): LocationsByCategory {
  const locations = useLocations();
  const categories = useCategories();
  return useMemo(() => groupByCategory(locations, categories), [locations, categories]);
}
