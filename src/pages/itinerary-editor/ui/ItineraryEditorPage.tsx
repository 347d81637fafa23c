import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function ItineraryEditorPage(
  _props: StaticScreenProps<{ itineraryId: string; isNew?: boolean }>,
): ReactNode {
  return <Text>ItineraryEditor</Text>;
}
