import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

export function SignInPage(_props: StaticScreenProps<{ code?: string } | undefined>): ReactNode {
  return <Text>SignIn</Text>;
}
