import { createBillingAdapters } from '@/app/device/account/billing';
import type { AccountAdapters } from '@/shared/device';

import { fakeStoreModule } from './fake-store';
import { fakeIdentityProviders } from './identity-providers';
import { browserTokenStorage } from './token-storage';

/** Billing and the identity providers, which the dev entry replaces on a device too. */
export const fakeAccountAdapters: Omit<AccountAdapters, 'tokenStorage'> = {
  ...createBillingAdapters('appStore', () => fakeStoreModule),
  identityProviders: fakeIdentityProviders,
};

export const browserAccountAdapters: AccountAdapters = {
  ...fakeAccountAdapters,
  tokenStorage: browserTokenStorage,
};
