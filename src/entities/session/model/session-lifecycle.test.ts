import { onlineManager } from '@tanstack/react-query';
import { buildUser, createTokenStorage } from '@test/accounts';
import { API_URL, setUpApiServer } from '@test/api-server';
import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { getSessionToken, setSessionToken } from '@/shared/api';
import { resetPersistedStores } from '@test/persisted-stores';

import { restoreSession, signOut, startSession, updateSessionUser } from './session-lifecycle';
import { getSession } from './session-store';
import { startTokenRevocation } from './token-revocation';

const server = setUpApiServer();
const user = buildUser();
let tokenStorage;

beforeEach(async () => {
  onlineManager.setOnline(false);
  tokenStorage = createTokenStorage();
  await startSession(tokenStorage, { token: 'stored-token', user });
});

it('restores the stored token without a request', async () => {
  setSessionToken(null);

  await restoreSession(tokenStorage);

  expect(getSessionToken()).toBe('stored-token');
});

it('keeps the owner of the local data when the token is lost', async () => {
  await restoreSession(createTokenStorage(null));

  expect(getSession()).toMatchObject({ user: null, ownerId: user.id });
});

it('stays signed in when the token cannot be read', async () => {
  const readToken = () => Promise.reject(new Error('keystore unavailable'));

  await restoreSession({ ...tokenStorage, readToken });

  expect(getSession().user).toEqual(user);
});

it('deletes a token that outlived an uninstall', async () => {
  await resetPersistedStores();

  await restoreSession(tokenStorage);

  expect(await tokenStorage.readToken()).toBeNull();
});

describe('revocation', () => {
  const waitForEmptyQueue = () =>
    waitFor(async () => expect(await tokenStorage.readRevocationQueue()).toEqual([]), {
      timeout: 10_000,
    });

  function recordRevocations(status = 204) {
    const headers = [];
    server.use(
      http.delete(`${API_URL}/me/session`, ({ request }) => {
        headers.push(request.headers.get('Authorization'));
        return new HttpResponse(null, { status });
      }),
    );
    return headers;
  }

  it('revokes the token on sign-out', async () => {
    const headers = recordRevocations();
    onlineManager.setOnline(true);

    await signOut(tokenStorage);
    await waitForEmptyQueue();

    expect(headers).toEqual(['Bearer stored-token']);
  });

  it.each([204, 401])('dequeues an offline sign-out after a %d on reconnection', async (status) => {
    const headers = recordRevocations(status);
    const stopRevocation = startTokenRevocation(tokenStorage);
    await signOut(tokenStorage);
    await startSession(tokenStorage, { token: 'next-token', user });

    onlineManager.setOnline(true);
    await waitForEmptyQueue().finally(stopRevocation);

    expect(headers).toEqual(['Bearer stored-token']);
  });

  it('queues a token that outlived an uninstall', async () => {
    await resetPersistedStores();

    await restoreSession(tokenStorage);

    expect(await tokenStorage.readRevocationQueue()).toEqual(['stored-token']);
  });
});

it('signs out while the server is unreachable', async () => {
  await signOut(tokenStorage);

  expect(getSession()).toMatchObject({ user: null, ownerId: null });
});

it('ignores a profile that arrives after the sign-out', async () => {
  await signOut(tokenStorage);

  updateSessionUser(user);

  expect(getSession().user).toBeNull();
});
