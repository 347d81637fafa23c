import { Platform } from 'react-native';

import type { AppConfig } from '@/shared/config';
import type { AccountAdapters } from '@/shared/device';

import { getStoreBillingModule } from '../../../../modules/store-billing';
import { createBillingAdapters } from './billing';
import { createIdentityProviders } from './identity-providers';
import { tokenStorage } from './token-storage';

export function createAccountAdapters(config: AppConfig): AccountAdapters {
  return {
    tokenStorage,
    identityProviders: createIdentityProviders(config.googleClientId),
    ...createBillingAdapters(
      Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
      getStoreBillingModule,
    ),
  };
}
