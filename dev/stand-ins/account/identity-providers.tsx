import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { IdentityProviders } from '@/shared/device';
import { createPersistedStore } from '@/shared/storage';
import { Button } from '@/shared/ui';

import { postDevRequest } from './dev-api';

/** Each device has its own Apple and Google identity. They share an address, so an account too. */
const identityStore = createPersistedStore<{ subject: string | null }>({
  name: 'dev-identity',
  version: 1,
  schema: z.object({ subject: z.string().nullable() }),
  initialState: { subject: null },
});

function requestIdentityToken(
  provider: 'apple' | 'google',
  nonce: string,
): Promise<{ identityToken: string }> {
  const subject = identityStore.getState().subject ?? `traveller-${randomUUID().slice(0, 6)}`;
  identityStore.setState({ subject });
  return postDevRequest('/identity/identity-tokens', { provider, subject, nonce });
}

export const fakeIdentityProviders: IdentityProviders = {
  AppleSignInButton: ({ onPress }) => (
    <Button label="Continue with Apple" icon="apple" variant="inverse" onPress={onPress} />
  ),
  requestAppleIdentity: async (nonce) => ({
    ...(await requestIdentityToken('apple', nonce)),
    authorizationCode: randomUUID(),
  }),
  requestGoogleIdentity: (nonce) => requestIdentityToken('google', nonce),
};
