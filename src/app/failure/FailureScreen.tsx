import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button, EmptyState, Screen } from '@/shared/ui';

const TEXTS = {
  storage: {
    title: 'We couldn’t open your trips',
    message: 'This phone’s storage isn’t responding. Nothing has been changed.',
  },
  render: {
    title: 'This screen didn’t open',
    message: 'Something went wrong in Saltbush. Your trips are safe on this phone.',
  },
};

type FailureScreenProps = { cause: keyof typeof TEXTS; onRetry: () => void; onBack?: () => void };

export function FailureScreen({ cause, onRetry, onBack }: FailureScreenProps): ReactNode {
  // During launch, the splash screen would otherwise cover this screen indefinitely.
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center pb-24">
        <EmptyState
          {...TEXTS[cause]}
          cover={{ landscape: 'red-centre', category: 'other' }}
          action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
        >
          {onBack && <Button label="Go back" variant="text" size="medium" onPress={onBack} />}
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
