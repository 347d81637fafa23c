import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function BlockedUsersPage(): ReactNode {
  return <Text>BlockedUsers</Text>;
}
