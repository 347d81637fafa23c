import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function HomePage(): ReactNode {
  return <Text>Home</Text>;
}
