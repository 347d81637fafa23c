import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Capability } from '@/entities/entitlement';

export function PaywallPage(
  _props: StaticScreenProps<{ capability?: Capability } | undefined>,
): ReactNode {
  return <Text>Paywall</Text>;
}
