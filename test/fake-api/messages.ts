import type { ErrorCode } from '@pinfold/api-client';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | number | undefined>;
  token: string | undefined;
  body: unknown;
  timeoutMs: number;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export const NO_CONTENT: FakeResponse = { status: 204 };

export function buildErrorResponse(status: number, code: ErrorCode, details = {}): FakeResponse {
  const fieldErrors = status === 400 ? { fieldErrors: {} } : {};
  return { status, body: { code, message: code, ...fieldErrors, ...details } };
}

export function buildRetryResponse(code: ErrorCode, delayMs: number): FakeResponse {
  const headers = { 'retry-after': String(Math.ceil(delayMs / 1000)) };
  return { ...buildErrorResponse(429, code), headers };
}
