import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function ItineraryTemplatePage(
  _props: StaticScreenProps<{ templateId: string }>,
): ReactNode {
  return <Text>ItineraryTemplate</Text>;
}
