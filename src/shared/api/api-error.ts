import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** The one error type of the API client. `message` is fit to display. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** True when the server was unreachable or exceeded the request timeout. */
  get isOffline(): boolean {
    return this.code === 'offline';
  }
}

export function createOfflineError(): ApiError {
  const message = 'We couldn’t reach Saltbush. Check your signal and try again.';
  return new ApiError('offline', message, null);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isAxiosError(error) && !error.response) return createOfflineError();
  const response = isAxiosError(error) ? error.response : undefined;
  const status = response?.status ?? null;
  const body = errorBodySchema.safeParse(response?.data);
  if (body.success) return new ApiError(body.data.code, body.data.message, status);
  // The request size limit answers in plain text, before any endpoint runs.
  if (status === 413) return new ApiError('too_large', 'That’s over the 10 MB limit.', status);
  return new ApiError('unexpected', 'Something went wrong. Please try again.', status);
}
