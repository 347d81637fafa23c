import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { getSession } from '@/entities/session';
import { useSignInCompletion } from '@/features/sign-in';
import { signInWithEmail, toApiError, useRequestEmailLink, type EmailSignIn } from '@/shared/api';
import { showToast } from '@/shared/ui';

import { getAwaitedEmail, useLinkRequest } from '../model/link-request-store';
import { CodeScreen } from './CodeScreen';
import { EmailScreen, INVALID_EMAIL_MESSAGE } from './EmailScreen';

function describeError(error: Error | null): string | null {
  if (!error) return null;
  const { code, message } = toApiError(error);
  return code === 'invalid_request' ? INVALID_EMAIL_MESSAGE : message;
}

/** `code` is set when the link in the e-mail opened this page. */
export function EmailSignInPage({
  route,
}: StaticScreenProps<{ code?: string } | undefined>): ReactNode {
  const linkCode = route.params?.code;
  const navigation = useNavigation();
  const completeSignIn = useSignInCompletion();
  const lastEmail = useLinkRequest((request) => request.email);
  const [awaitedEmail, setAwaitedEmail] = useState(() =>
    linkCode ? lastEmail : getAwaitedEmail(),
  );

  const { mutate: redeemCode, ...redemption } = useMutation({
    async mutationFn(credentials: EmailSignIn) {
      await completeSignIn(await signInWithEmail(credentials));
      useLinkRequest.setState({ email: null });
    },
  });
  const linkRequest = useRequestEmailLink({
    mutation: {
      onMutate: () => redemption.reset(),
      onSuccess(_, { data: { email } }) {
        if (awaitedEmail) showToast({ message: 'We’ve sent a new link' });
        useLinkRequest.setState({ email, sentAtMs: Date.now() });
        setAwaitedEmail(email);
      },
    },
  });

  useEffect(() => {
    const { email } = useLinkRequest.getState();
    if (getSession().user) {
      showToast({ message: 'You’re already signed in' });
      navigation.goBack();
    } else if (linkCode && email) {
      redeemCode({ email, code: linkCode });
    }
  }, [linkCode, navigation, redeemCode]);

  const errorMessage = describeError(redemption.error ?? linkRequest.error);

  if (awaitedEmail) {
    return (
      <CodeScreen
        key={linkCode}
        email={awaitedEmail}
        initialCode={linkCode ?? ''}
        errorMessage={errorMessage}
        isSubmitting={redemption.isPending}
        isResending={linkRequest.isPending}
        onSubmit={(code) => redeemCode({ email: awaitedEmail, code })}
        onResend={() => linkRequest.mutate({ data: { email: awaitedEmail } })}
        onChangeEmail={() => {
          redemption.reset();
          linkRequest.reset();
          setAwaitedEmail(null);
        }}
        onBack={navigation.goBack}
      />
    );
  }

  const isLinkFromOtherDevice = linkCode !== undefined && lastEmail === null;

  function submitEmail(email: string): void {
    if (!isLinkFromOtherDevice) return linkRequest.mutate({ data: { email } });
    useLinkRequest.setState({ email });
    setAwaitedEmail(email);
    redeemCode({ email, code: linkCode });
  }

  return (
    <EmailScreen
      purpose={isLinkFromOtherDevice ? 'confirmLink' : 'requestLink'}
      initialEmail={lastEmail ?? ''}
      errorMessage={errorMessage}
      isSubmitting={linkRequest.isPending || redemption.isPending}
      onSubmit={submitEmail}
      onBack={navigation.goBack}
    />
  );
}
