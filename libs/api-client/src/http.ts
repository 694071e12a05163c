import axios, { type AxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { ApiError } from './ApiError';
import type { ErrorBody } from './apiTypes';

const REQUEST_TIMEOUT_MS = 15_000;

/** An axios instance that rejects with `ApiError`. */
export function createHttpClient(defaults: CreateAxiosDefaults): AxiosInstance {
  const http = axios.create({ timeout: REQUEST_TIMEOUT_MS, ...defaults });
  http.interceptors.response.use(null, (error: AxiosError<ErrorBody>) => {
    throw new ApiError(error);
  });
  return http;
}
