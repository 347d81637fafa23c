import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import {
  ApiError,
  createNonce,
  signInWithApple,
  signInWithGoogle,
  type SessionRead,
} from '@/shared/api';
import { useDevice, type IdentityProviders } from '@/shared/device';

import { PROVIDER_LABELS, type Provider, type SignInOptions } from './sign-in-options';
import { useSignInCompletion } from './use-sign-in-completion';

/** Resolves to null when the user cancels. */
async function requestSession(
  providers: IdentityProviders,
  provider: Provider,
): Promise<SessionRead | null> {
  const { nonce } = await createNonce();
  if (provider === 'apple') {
    const identity = await providers.requestAppleIdentity?.(nonce);
    return identity ? signInWithApple(identity) : null;
  }
  const identity = await providers.requestGoogleIdentity(nonce);
  return identity ? signInWithGoogle(identity) : null;
}

function describeError(error: Error, provider: Provider): string {
  return error instanceof ApiError
    ? error.message
    : `${PROVIDER_LABELS[provider]} couldn’t sign you in. Try again, or use your email.`;
}

export function useSignInOptions(): SignInOptions {
  const navigation = useNavigation();
  const { identityProviders } = useDevice();
  const completeSignIn = useSignInCompletion();
  const signIn = useMutation({
    async mutationFn(provider: Provider) {
      const session = await requestSession(identityProviders, provider);
      if (session) await completeSignIn(session);
    },
  });

  return {
    providers: identityProviders.requestAppleIdentity ? ['apple', 'google'] : ['google'],
    pendingProvider: signIn.isPending ? signIn.variables : null,
    errorMessage: signIn.isError ? describeError(signIn.error, signIn.variables) : null,
    onProviderPress: signIn.mutate,
    onEmailPress: () => navigation.navigate('EmailSignIn'),
    onDocumentPress: (routeName) => navigation.navigate(routeName),
  };
}
