export * from './createPermissionMonitor';
export * from './usePermissionRefusal';
