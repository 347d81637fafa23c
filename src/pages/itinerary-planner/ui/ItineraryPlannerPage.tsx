import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { State } from '@/shared/api';

export function ItineraryPlannerPage(
  _props: StaticScreenProps<{ states?: State[]; placeId?: string } | undefined>,
): ReactNode {
  return <Text>ItineraryPlanner</Text>;
}
