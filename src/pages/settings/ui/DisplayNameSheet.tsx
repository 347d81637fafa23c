import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { apiSchemas, toApiError } from '@/shared/api';
import { useDiscardGuard } from '@/shared/forms';
import { Button, Sheet, TextField } from '@/shared/ui';

const MAX_NAME_LENGTH = apiSchemas.updateAccountBodyDisplayNameMax;

function describeError(error: Error): string {
  const { code, message } = toApiError(error);
  return code === 'invalid_request'
    ? 'Use letters or numbers, with no hidden characters.'
    : message;
}

type DisplayNameFormProps = {
  displayName: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (displayName: string) => Promise<void>;
};

function DisplayNameForm({ displayName, onDirtyChange, onSave }: DisplayNameFormProps): ReactNode {
  const [input, setInput] = useState(displayName);
  const save = useMutation({ mutationFn: () => onSave(input.trim()) });
  const isValid = input.trim() !== '' && input.length <= MAX_NAME_LENGTH;
  const isDirty = input !== displayName;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <>
      <TextField
        label="Display name"
        value={input}
        hint="Shown with your reviews, comments and shared trips."
        error={save.error && describeError(save.error)}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={setInput}
        onSubmitEditing={() => isValid && save.mutate()}
      />
      <Button label="Save" isDisabled={!isValid} isLoading={save.isPending} onPress={save.mutate} />
    </>
  );
}

type DisplayNameSheetProps = Omit<DisplayNameFormProps, 'onDirtyChange'> & {
  isOpen: boolean;
  onClose: () => void;
};

export function DisplayNameSheet({
  isOpen,
  displayName,
  onSave,
  onClose,
}: DisplayNameSheetProps): ReactNode {
  const { setIsDirty, requestClose } = useDiscardGuard(onClose);
  return (
    <Sheet isOpen={isOpen} title="What should we call you?" onClose={requestClose}>
      <DisplayNameForm
        displayName={displayName}
        onDirtyChange={setIsDirty}
        onSave={(name) => onSave(name).then(onClose)}
      />
    </Sheet>
  );
}
