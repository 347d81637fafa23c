import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

beforeEach(() => tokenStorage.writeToken('token'));

it('reads the written token', async () => {
  expect(await tokenStorage.readToken()).toBe('token');
});

it('reads null after the token is deleted', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('keeps the token readable while the device is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});
