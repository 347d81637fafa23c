import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function PlaceDetailPage(_props: StaticScreenProps<{ placeId: string }>): ReactNode {
  return <Text>PlaceDetail</Text>;
}
