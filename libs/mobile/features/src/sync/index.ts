export * from './hooks';
export * from './openSync';
export { countRemoteOnlyPhotos, listUnsyncedLocations } from './selectors';
export type { SyncFailure, SyncProgress } from './syncActivity';
export * from './syncStatus';
