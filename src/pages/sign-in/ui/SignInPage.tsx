import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { actionAfterSignIn, useSession } from '@/entities/session';
import { SignInScreen, useSignInOptions } from '@/features/sign-in';

export function SignInPage(): ReactNode {
  const navigation = useNavigation();
  const options = useSignInOptions();
  const { user, ownerId } = useSession();
  useEffect(
    () => navigation.addListener('beforeRemove', () => actionAfterSignIn.set(undefined)),
    [navigation],
  );

  return (
    <SignInScreen
      {...options}
      reason={ownerId && !user ? 'expired' : 'required'}
      onDismiss={navigation.goBack}
    />
  );
}
