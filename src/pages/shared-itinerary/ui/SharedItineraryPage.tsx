import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function SharedItineraryPage(
  _props: StaticScreenProps<{ sharedItineraryId: string }>,
): ReactNode {
  return <Text>SharedItinerary</Text>;
}
