import type { AccountAdapters } from '@/shared/device';

export const browserAccountAdapters: AccountAdapters = {};

/** Billing and the identity providers, which the dev entry replaces on a device too. */
export const fakeAccountAdapters: Partial<AccountAdapters> = {};
