import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function ItineraryTemplatesPage(): ReactNode {
  return <Text>ItineraryTemplates</Text>;
}
