import type { Category, Location, Photo } from '@pinfold/domain';

export type CatalogRecord = Location | Category | Photo;
export type SyncFailure = 'network' | 'server' | 'storage';
export type TaskName = 'recordSync' | 'photoUpload' | 'photoDownload';

export interface TaskState {
  isRunning: boolean;
  /** Why the last run failed. A retry is scheduled. */
  failure: SyncFailure | null;
}

export type SyncProgress =
  | { phase: 'pull'; completedCount: number }
  | { phase: 'push'; completedCount: number; totalCount: number }
  | { phase: 'photoUpload' | 'photoDownload'; remainingCount: number };

/** What sync is doing in this session. None of it is stored. */
export interface SyncActivity extends Record<TaskName, TaskState> {
  recordProgress: SyncProgress | null;
  /** Records are immutable, so an edit takes its record out of this set. */
  rejectedRecords: ReadonlySet<CatalogRecord>;
  /** The conflict copies that the user has not been told of. */
  conflictCopyIds: readonly string[];
}

const IDLE_TASK: TaskState = { isRunning: false, failure: null };

export const IDLE_ACTIVITY: SyncActivity = {
  recordSync: IDLE_TASK,
  photoUpload: IDLE_TASK,
  photoDownload: IDLE_TASK,
  recordProgress: null,
  rejectedRecords: new Set(),
  conflictCopyIds: [],
};
