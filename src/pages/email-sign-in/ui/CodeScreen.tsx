import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text, TextField } from '@/shared/ui';

import { LINK_LIFETIME_MIN } from '../model/link-request-store';
import { StepLayout } from './StepLayout';

const CODE_LENGTH = 8;

type CodeScreenProps = {
  email: string;
  initialCode: string;
  errorMessage: string | null;
  isSubmitting: boolean;
  isResending: boolean;
  onSubmit: (code: string) => void;
  onResend: () => void;
  onChangeEmail: () => void;
  onBack: () => void;
};

export function CodeScreen({
  email,
  initialCode,
  errorMessage,
  isSubmitting,
  isResending,
  onSubmit,
  onResend,
  onChangeEmail,
  onBack,
}: CodeScreenProps): ReactNode {
  const [input, setInput] = useState(initialCode);
  const [rejectedInput, setRejectedInput] = useState<string | null>(null);

  function submitInput(): void {
    const code = input.replace(/[^0-9a-z]/gi, '');
    if (code.length !== CODE_LENGTH) setRejectedInput(input);
    else if (!isSubmitting) onSubmit(code);
  }

  const message = (
    <>
      We’ve sent a link to <Text variant="card">{email}</Text>. Open it on this phone within{' '}
      {LINK_LIFETIME_MIN} minutes.
    </>
  );

  return (
    <StepLayout
      icon="email-fast-outline"
      title="Check your email"
      message={message}
      onBack={onBack}
    >
      <TextField
        label="Or enter the code from the email"
        value={input}
        placeholder="XXXX-XXXX"
        hint="Nothing there? Have a look in your junk mail."
        error={
          input === rejectedInput
            ? `The code has ${CODE_LENGTH} letters and numbers.`
            : errorMessage
        }
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={setInput}
        onSubmitEditing={submitInput}
      />
      <View className="gap-2.5">
        <Button label="Sign in" isLoading={isSubmitting} onPress={submitInput} />
        <Button
          label="Send a new link"
          variant="outline"
          isLoading={isResending}
          onPress={onResend}
        />
        <Button
          label="Use a different email"
          variant="text"
          size="medium"
          onPress={onChangeEmail}
        />
      </View>
    </StepLayout>
  );
}
