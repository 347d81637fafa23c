import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function PaywallPage(): ReactNode {
  return <Text>Paywall</Text>;
}
