export * from './hooks';
export * from './openSync';
export { countRemoteOnlyPhotos, isWaitingToSync } from './selectors';
export type { SyncFailure, SyncProgress } from './syncActivity';
export * from './syncStatus';
