import { createStaticNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { navigationRef } from '@/shared/navigation';

import { RootStack } from './root-stack';

const StaticNavigation = createStaticNavigation(RootStack);

// initialRouteName puts the tabs under a deep-linked screen, so that Back has a destination.
const linking = {
  enabled: true,
  prefixes: [createURL('/'), 'saltbush://'],
  config: { initialRouteName: 'Tabs' },
};

export function Navigation(): ReactNode {
  return <StaticNavigation ref={navigationRef} linking={linking} />;
}
