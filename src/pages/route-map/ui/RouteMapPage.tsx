import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function RouteMapPage(_props: StaticScreenProps<{ itineraryId: string }>): ReactNode {
  return <Text>RouteMap</Text>;
}
