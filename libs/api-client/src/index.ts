export type { AccountApi } from './accountApi';
export * from './ApiClient';
export { ApiError, hasStatus, isNetworkError } from './ApiError';
export type * from './apiTypes';
export * from './backoff';
export type { ChangeListener, ChangeSocket, Socket, SocketFactory } from './changeSocket';
export type { Geocoder } from './geocoder';
