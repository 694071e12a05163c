export * from './hooks';
export * from './openSync';
export { countRemoteOnlyPhotos } from './selectors';
export type { SyncFailure, SyncProgress } from './syncActivity';
export * from './syncStatus';
