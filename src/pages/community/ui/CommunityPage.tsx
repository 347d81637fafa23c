import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function CommunityPage(): ReactNode {
  return <Text>Community</Text>;
}
