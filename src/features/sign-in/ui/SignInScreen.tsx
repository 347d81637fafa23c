import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  Button,
  FontScaleLimit,
  Notice,
  Screen,
  ScreenStatusBar,
  Text,
  Touchable,
  useBottomInset,
} from '@/shared/ui';

import type { SignInOptions } from '../model/sign-in-options';
import { BrandHero } from './BrandHero';
import { ProviderButton } from './ProviderButton';

const TEXTS = {
  onboarding: {
    title: 'Take the long way round',
    message: 'Real camps, tracks and fuel, Australia-wide.\nSign in to save and share your trips.',
    dismissLabel: 'Look around first',
  },
  required: {
    title: 'Sign in to keep going',
    message: 'New or returning, it takes a moment. You’ll come straight back to where you were.',
    dismissLabel: 'Not now',
  },
  expired: {
    title: 'Please sign in again',
    message: 'You’ve been signed out. Your trips and edits are safe on this phone.',
    dismissLabel: 'Not now',
  },
};

// Mostly below the link, so that it does not overlap the button above.
const LINK_HIT_SLOP = { top: 4, bottom: 24, left: 8, right: 8 };

type SignInScreenProps = SignInOptions & { reason: keyof typeof TEXTS; onDismiss: () => void };

function DocumentLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable role="link" hitSlop={LINK_HIT_SLOP} onPress={onPress}>
      <Text variant="caption" weight="medium" color="textSecondary" className="underline">
        {label}
      </Text>
    </Touchable>
  );
}

export function SignInScreen({
  reason,
  providers,
  pendingProvider,
  errorMessage,
  onProviderPress,
  onEmailPress,
  onDocumentPress,
  onDismiss,
}: SignInScreenProps): ReactNode {
  const paddingBottom = useBottomInset();
  const { title, message, dismissLabel } = TEXTS[reason];

  return (
    <Screen isFullBleed>
      <ScreenStatusBar style="light" />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <BrandHero />
        <View
          className="-mt-11 gap-2.5 rounded-t-sheet bg-background px-6 pt-5"
          style={{
            paddingBottom,
            pointerEvents: pendingProvider ? 'none' : 'auto',
          }}
        >
          <View className="gap-1 pb-1">
            <Text role="heading" variant="display" className="text-center">
              {title}
            </Text>
            <Text variant="card" weight="regular" color="textSecondary" className="text-center">
              {message}
            </Text>
          </View>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <Button label="Email me a sign-in link" icon="email-outline" onPress={onEmailPress} />
          {providers.map((provider) => (
            <ProviderButton
              key={provider}
              provider={provider}
              isLoading={provider === pendingProvider}
              onPress={() => onProviderPress(provider)}
            />
          ))}
          <FontScaleLimit>
            <Touchable
              className="-mb-1.5 -mt-2 min-h-11 justify-center self-center px-4"
              onPress={() => onDismiss()}
            >
              <Text variant="card" className="underline">
                {dismissLabel}
              </Text>
            </Touchable>
            <View className="-mx-3 flex-row flex-wrap justify-center gap-x-1">
              <Text variant="caption" color="textSecondary">
                By continuing you accept the
              </Text>
              <DocumentLink label="Terms" onPress={() => onDocumentPress('Terms')} />
              <Text variant="caption" color="textSecondary">
                and
              </Text>
              <DocumentLink label="Privacy Policy" onPress={() => onDocumentPress('Privacy')} />
            </View>
          </FontScaleLimit>
        </View>
      </ScrollView>
    </Screen>
  );
}
