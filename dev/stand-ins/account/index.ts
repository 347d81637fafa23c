import type { AccountAdapters } from '@/shared/device';

import { browserTokenStorage } from './token-storage';

export const browserAccountAdapters: AccountAdapters = { tokenStorage: browserTokenStorage };

/** Billing and the identity providers, which the dev entry replaces on a device too. */
export const fakeAccountAdapters: Partial<AccountAdapters> = {};
