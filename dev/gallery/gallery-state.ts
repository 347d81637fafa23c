import type { ReactNode } from 'react';

import { ApiError, createOfflineError } from '@/shared/api/api-error';

/** The `states` export of a file in `states/`: one component per state, keyed by the state's name. */
export type GalleryStates = Record<string, () => ReactNode>;

export const OFFLINE_ERROR = createOfflineError();

export const SERVER_ERROR = new ApiError(
  'unavailable',
  'Saltbush is briefly unavailable. Try again in a moment.',
  503,
);

export function ignoreEvent(): void {}
