import { useStore } from 'zustand';
import { useFeatures } from '../app/FeaturesContext';
import { useNetworkState } from '../app/useNetworkState';
import {
  countUnsyncedChanges,
  getSyncStatus,
  listRejections,
  type Rejection,
  type SyncStatus,
} from './syncStatus';

export interface SyncOverview {
  status: SyncStatus;
  unsyncedCount: number;
  rejections: Rejection[];
}

export function useSyncOverview(): SyncOverview {
  const { catalog, sync } = useFeatures();
  const state = useStore(catalog.store);
  const activity = useStore(sync.activity);
  const { isOnline } = useNetworkState();

  return {
    status: getSyncStatus(state, activity, isOnline),
    unsyncedCount: countUnsyncedChanges(state),
    rejections: listRejections(state, activity),
  };
}

export function useNewConflictCopyIds(): readonly string[] {
  return useStore(useFeatures().sync.activity, ({ conflictCopyIds }) => conflictCopyIds);
}
