import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function ModerationQueuePage(): ReactNode {
  return <Text>ModerationQueue</Text>;
}
