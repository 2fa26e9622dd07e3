import { create, isAxiosError, type AxiosInstance } from 'axios';

import { ApiError } from './api-error';

export type Api = AxiosInstance;

const TIMEOUT_MS = 15_000;

interface ApiOptions {
  serverUrl: string;
  token?: string;
  onFailure?: (error: ApiError) => void;
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError<{ code?: string; message?: string } | null>(error)) throw error;
  const { response } = error;
  return response
    ? new ApiError(
        response.status,
        response.data?.code ?? 'unknown',
        response.data?.message ?? error.message,
      )
    : new ApiError(null, error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', error.message);
}

/** A client for the Sprigday server. Every failed call rejects with an `ApiError`. */
export function createApi({ serverUrl, token, onFailure }: ApiOptions): Api {
  const api = create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toApiError(cause);
    onFailure?.(error);
    throw error;
  });
  return api;
}
