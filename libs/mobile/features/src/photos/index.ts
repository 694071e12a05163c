export * from './coverFiles';
export * from './coverCleanup';
export * from './useCoverUri';
