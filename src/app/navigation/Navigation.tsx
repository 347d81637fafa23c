import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { navigationRef } from '@/shared/navigation';
import { useTheme } from '@/shared/ui';

import { RootStack } from './root-stack';

void preventAutoHideAsync();

const StaticNavigation = createStaticNavigation(RootStack);

// initialRouteName puts the tabs under a deep-linked screen, so that Back has a destination.
const linking = {
  enabled: true,
  prefixes: ['saltbush://'],
  // The default has a timeout of 150 ms, after which a slow cold start ignores its link.
  getInitialURL,
  config: { initialRouteName: 'Tabs' },
};

export function Navigation(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <StaticNavigation
      ref={navigationRef}
      linking={linking}
      theme={theme}
      onReady={hideSplashScreen}
    />
  );
}
