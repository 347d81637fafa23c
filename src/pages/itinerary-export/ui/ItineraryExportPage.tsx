import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function ItineraryExportPage(_props: StaticScreenProps<{ itineraryId: string }>): ReactNode {
  return <Text>ItineraryExport</Text>;
}
