import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './token-storage';

beforeEach(() => tokenStorage.writeToken('token'));

it('reads the written token', async () => {
  expect(await tokenStorage.readToken()).toBe('token');
});

it('reads the token under the key of release 1.0.0', async () => {
  await SecureStore.setItemAsync('session-token', 'released-token');

  expect(await tokenStorage.readToken()).toBe('released-token');
});

it('keeps the revocation queue after the token is deleted', async () => {
  await tokenStorage.writeRevocationQueue(['token']);

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readRevocationQueue()).toEqual(['token']);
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
