import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function SettingsPage(): ReactNode {
  return <Text>Settings</Text>;
}
