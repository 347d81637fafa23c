import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { completeOnboarding } from '@/entities/session';
import { SignInScreen, useSignInOptions } from '@/features/sign-in';

export function OnboardingPage(): ReactNode {
  const navigation = useNavigation();
  const options = useSignInOptions();
  useEffect(() => navigation.addListener('beforeRemove', completeOnboarding), [navigation]);

  return <SignInScreen {...options} reason="onboarding" onDismiss={navigation.goBack} />;
}
