import type { ReactNode } from 'react';

import { useDevice } from '@/shared/device';
import { Button } from '@/shared/ui';

import { PROVIDER_LABELS, type Provider } from '../model/sign-in-options';
import { GoogleSignInButton } from './GoogleSignInButton';

type ProviderButtonProps = { provider: Provider; isLoading: boolean; onPress: () => void };

export function ProviderButton({ provider, isLoading, onPress }: ProviderButtonProps): ReactNode {
  const { AppleSignInButton } = useDevice().identityProviders;
  if (isLoading) {
    const label = `Signing in with ${PROVIDER_LABELS[provider]}`;
    return <Button isLoading label={label} variant="outline" onPress={onPress} />;
  }
  if (provider === 'apple') return <AppleSignInButton onPress={onPress} />;
  return <GoogleSignInButton onPress={onPress} />;
}
