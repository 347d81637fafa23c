import type { ComponentProps } from 'react';

import { SignInScreen } from '@/features/sign-in';
import { CodeScreen } from '@/pages/email-sign-in/ui/CodeScreen';
import { EmailScreen } from '@/pages/email-sign-in/ui/EmailScreen';

import { ignoreEvent, OFFLINE_ERROR, type GalleryStates } from '../gallery-state';

const props: ComponentProps<typeof SignInScreen> = {
  reason: 'required',
  providers: ['apple', 'google'],
  pendingProvider: null,
  errorMessage: null,
  onProviderPress: ignoreEvent,
  onEmailPress: ignoreEvent,
  onDocumentPress: ignoreEvent,
  onDismiss: ignoreEvent,
};

const formProps = {
  errorMessage: null,
  isSubmitting: false,
  onSubmit: ignoreEvent,
  onBack: ignoreEvent,
};

const codeProps: ComponentProps<typeof CodeScreen> = {
  ...formProps,
  email: 'traveller@saltbush.test',
  initialCode: '',
  isResending: false,
  onResend: ignoreEvent,
  onChangeEmail: ignoreEvent,
};

export const states: GalleryStates = {
  onboarding: () => <SignInScreen {...props} reason="onboarding" />,
  android: () => <SignInScreen {...props} providers={['google']} />,
  expired: () => <SignInScreen {...props} reason="expired" />,
  loading: () => <SignInScreen {...props} pendingProvider="apple" />,
  offline: () => <SignInScreen {...props} errorMessage={OFFLINE_ERROR.message} />,
  email: () => <EmailScreen {...formProps} purpose="requestLink" initialEmail="" />,
  'email-offline': () => (
    <EmailScreen
      {...formProps}
      purpose="requestLink"
      initialEmail={codeProps.email}
      errorMessage={OFFLINE_ERROR.message}
    />
  ),
  'confirm-email': () => <EmailScreen {...formProps} purpose="confirmLink" initialEmail="" />,
  code: () => <CodeScreen {...codeProps} />,
  'code-failed': () => (
    <CodeScreen
      {...codeProps}
      email="the.whole.family.and.the.camper.trailer@big-lap-of-australia.saltbush.test"
      initialCode="7K2M-9QXD"
      errorMessage="That code is mistyped, used or expired. Check it, or ask for a new link."
    />
  ),
};
