export * from './createPermissionMonitor';
