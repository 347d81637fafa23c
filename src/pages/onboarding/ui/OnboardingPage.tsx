import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function OnboardingPage(): ReactNode {
  return <Text>Onboarding</Text>;
}
