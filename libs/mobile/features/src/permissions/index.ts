export * from './createPermissionMonitor';
export * from './useIsPermissionRefused';
