import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

import type { AppleSignIn, GoogleSignIn } from '@/shared/api';
import type { IdentityProviders } from '@/shared/device';

import { AppleSignInButton } from './AppleSignInButton';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

async function requestAppleIdentity(nonce: string): Promise<AppleSignIn | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce,
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential lacks identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleIdentity(
  clientId: string,
  nonce: string,
): Promise<GoogleSignIn | null> {
  const client = { clientId, redirectUri: `${applicationId}:/oauthredirect` };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error('The Google token response lacks id_token');
  return { identityToken: idToken };
}

export function createIdentityProviders(googleClientId: string): IdentityProviders {
  return {
    AppleSignInButton,
    requestAppleIdentity: Platform.OS === 'ios' ? requestAppleIdentity : null,
    requestGoogleIdentity: (nonce) => requestGoogleIdentity(googleClientId, nonce),
  };
}
