import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/shared/device';

const TOKEN_KEY = 'session-token';
const REVOCATION_QUEUE_KEY = 'revocation-queue';

// With the default, WHEN_UNLOCKED, a read fails when iOS launches the app on a locked device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  readRevocationQueue: async () =>
    JSON.parse((await SecureStore.getItemAsync(REVOCATION_QUEUE_KEY, options)) ?? '[]'),
  writeRevocationQueue: (tokens) =>
    SecureStore.setItemAsync(REVOCATION_QUEUE_KEY, JSON.stringify(tokens), options),
};
