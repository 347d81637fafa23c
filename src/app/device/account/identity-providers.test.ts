import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createIdentityProviders } from './identity-providers';

jest.mock('expo-application', () => ({ applicationId: 'au.saltbush.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
  digestStringAsync: async (_algorithm, text) => `hash-of-${text}`,
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'google-token' })),
}));

const { requestAppleIdentity, requestGoogleIdentity } = createIdentityProviders('client-id');

function getAuthorizationParams() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

function redirectWith(params) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => {
    const query = new URLSearchParams({ state: getAuthorizationParams().state, ...params });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

describe('Google', () => {
  beforeEach(() => redirectWith({ code: 'google-code' }));

  it('returns the identity token', async () => {
    expect(await requestGoogleIdentity('nonce')).toEqual({ identityToken: 'google-token' });
  });

  it('sends the nonce and the redirect of the app', async () => {
    await requestGoogleIdentity('nonce');

    expect(getAuthorizationParams()).toMatchObject({
      client_id: 'client-id',
      nonce: 'nonce',
      redirect_uri: 'au.saltbush.app:/oauthredirect',
    });
  });

  it('exchanges the code with the verifier of its PKCE challenge', async () => {
    await requestGoogleIdentity('nonce');

    const [{ extraParams }] = exchangeCodeAsync.mock.lastCall;
    expect(getAuthorizationParams().code_challenge).toBe(`hash-of-${extraParams.code_verifier}`);
  });

  it('returns null when the browser is closed', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

    expect(await requestGoogleIdentity('nonce')).toBeNull();
  });

  it('returns null when consent is declined', async () => {
    redirectWith({ error: 'access_denied' });

    expect(await requestGoogleIdentity('nonce')).toBeNull();
  });

  it('rejects a redirect with another state', async () => {
    redirectWith({ code: 'google-code', state: 'other' });

    await expect(requestGoogleIdentity('nonce')).rejects.toMatchObject({ code: 'state_mismatch' });
  });
});

describe('Apple', () => {
  if (Platform.OS === 'android') {
    it('is not offered', () => expect(requestAppleIdentity).toBeNull());
    return;
  }

  it('returns the token and code for the nonce', async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `token-for-${nonce}`,
      authorizationCode: 'apple-code',
      user: 'apple-user',
    }));

    expect(await requestAppleIdentity('nonce')).toEqual({
      identityToken: 'token-for-nonce',
      authorizationCode: 'apple-code',
    });
  });

  it('returns null when the user cancels', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await requestAppleIdentity('nonce')).toBeNull();
  });
});
