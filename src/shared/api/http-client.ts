import { onlineManager } from '@tanstack/react-query';
import { create, isCancel, type AxiosRequestConfig } from 'axios';

import { createOfflineError, toApiError, type ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

type ApiErrorListener = (error: ApiError, request: AxiosRequestConfig) => void;

// `indexes: null` writes arrays as repeated parameters, which is the form that FastAPI reads.
const httpClient = create({ paramsSerializer: { indexes: null } });
const errorListeners = new Set<ApiErrorListener>();
let sessionToken: string | null = null;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

/** Returns the absolute URL of `path` on the API server. */
export function buildApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

export function getSessionToken(): string | null {
  return sessionToken;
}

/** Calls `listener` for each failed request of the current session. Returns the unsubscriber. */
export function subscribeToApiErrors(listener: ApiErrorListener): () => void {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

async function sendRequestWithToken<Body>(
  config: AxiosRequestConfig,
  requestToken: string | null,
): Promise<Body> {
  if (!onlineManager.isOnline()) throw createOfflineError();
  const headers = {
    ...config.headers,
    ...(requestToken && { Authorization: `Bearer ${requestToken}` }),
  };
  const timeout = config.data instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  try {
    return (await httpClient.request<Body>({ timeout, ...config, headers })).data;
  } catch (error) {
    if (isCancel(error)) throw error;
    const apiError = toApiError(error);
    // A late 401 for a previous token must not end the session that replaced it.
    if (requestToken === sessionToken) {
      errorListeners.forEach((listener) => listener(apiError, config));
    }
    throw apiError;
  }
}

export function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  return sendRequestWithToken(config, sessionToken);
}

/** Like the generated `deleteSession`, for a token other than the current one. */
export function deleteSessionOfToken(token: string): Promise<void> {
  return sendRequestWithToken({ method: 'DELETE', url: '/me/session' }, token);
}

/** Read by orval as the error type of every generated hook. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars -- orval passes a type argument
export type ErrorType<_Body> = ApiError;
