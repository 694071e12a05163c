import type { AxiosError } from 'axios';
import type { ErrorBody, ErrorCode } from './apiTypes';

/** A failed request. It omits the request's headers and data, which hold the token and user text. */
export class ApiError extends Error {
  /** Null if no response arrived: the device is offline, or the request timed out or was aborted. */
  readonly status: number | null;
  /** Null unless the response has the API's JSON error body; a proxy's error page does not. */
  readonly code: ErrorCode | null;
  readonly retryAfterSeconds: number | null;

  constructor({ config, message, response }: AxiosError<Partial<ErrorBody> | null>) {
    super(`${config?.method?.toUpperCase()} ${config?.url} failed: ${message}`);
    this.status = response?.status ?? null;
    this.code = response?.data?.code ?? null;
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || null;
  }
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.some((status) => status === error.status);
}
