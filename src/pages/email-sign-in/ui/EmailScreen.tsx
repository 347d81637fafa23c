import { useState, type ReactNode } from 'react';

import { Button, TextField } from '@/shared/ui';

import { parseEmailAddress } from '../model/email-address';
import { StepLayout } from './StepLayout';

export const INVALID_EMAIL_MESSAGE = 'That doesn’t look like an email address. Check it for typos.';

const TEXTS = {
  requestLink: {
    title: 'What’s your email?',
    message: 'We’ll send a link that signs you in. There’s no password to remember.',
    submitLabel: 'Send link',
  },
  confirmLink: {
    title: 'Confirm your email',
    message: 'To finish signing in on this phone, enter the address that the link was sent to.',
    submitLabel: 'Sign in',
  },
};

type EmailScreenProps = {
  purpose: keyof typeof TEXTS;
  initialEmail: string;
  errorMessage: string | null;
  isSubmitting: boolean;
  onSubmit: (email: string) => void;
  onBack: () => void;
};

export function EmailScreen({
  purpose,
  initialEmail,
  errorMessage,
  isSubmitting,
  onSubmit,
  onBack,
}: EmailScreenProps): ReactNode {
  const [input, setInput] = useState(initialEmail);
  const [rejectedInput, setRejectedInput] = useState<string | null>(null);
  const { title, message, submitLabel } = TEXTS[purpose];

  function submitInput(): void {
    const email = parseEmailAddress(input);
    if (!email) setRejectedInput(input);
    else if (!isSubmitting) onSubmit(email);
  }

  return (
    <StepLayout icon="email-outline" title={title} message={message} onBack={onBack}>
      <TextField
        label="Email address"
        value={input}
        hint="Other travellers never see it."
        error={input === rejectedInput ? INVALID_EMAIL_MESSAGE : errorMessage}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={setInput}
        onSubmitEditing={submitInput}
      />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitInput} />
    </StepLayout>
  );
}
