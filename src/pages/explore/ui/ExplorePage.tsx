import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { State } from '@/shared/api';

export function ExplorePage(
  _props: StaticScreenProps<
    { states?: State[]; query?: string; focusSearch?: boolean } | undefined
  >,
): ReactNode {
  return <Text>Explore</Text>;
}
