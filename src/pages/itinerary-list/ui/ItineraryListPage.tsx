import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function ItineraryListPage(): ReactNode {
  return <Text>ItineraryList</Text>;
}
