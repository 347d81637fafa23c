import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function GuidePage(): ReactNode {
  return <Text>Guide</Text>;
}
