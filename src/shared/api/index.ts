export { ApiError, toApiError } from './api-error';
export * from './generated/client';
export * as apiSchemas from './generated/validators';
export {
  buildApiUrl,
  deleteSessionOfToken,
  getSessionToken,
  setApiUrl,
  setSessionToken,
  subscribeToApiErrors,
} from './http-client';
export { createQueryClient } from './query-client';
export { useIsOffline } from './use-is-offline';
