import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { toApiError } from '@/shared/api';
import { Button, Notice, Sheet, TextField } from '@/shared/ui';

import { useDiscardGuard } from './discard-guards';

type TextFormProps = PropsWithChildren<{
  field: { label: string; characterLimit: number; placeholder?: string; autoFocus?: boolean };
  initialText?: string;
  isTextRequired?: boolean;
  /** False while a control in `children` still needs a value. */
  canSubmit?: boolean;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves. A rejection is displayed, and the text is kept. */
  onSubmit: (text: string) => Promise<unknown>;
  /** Replaces the message of a rejection. */
  failureMessage?: string;
  onClose: () => void;
}>;

function TextForm({
  field,
  initialText = '',
  isTextRequired = false,
  canSubmit = true,
  submitLabel,
  isDestructive = false,
  onSubmit,
  failureMessage,
  onClose,
  onDirtyChange,
  children,
}: TextFormProps & { onDirtyChange: (isDirty: boolean) => void }): ReactNode {
  const [editedText, setEditedText] = useState<string>();
  const text = editedText ?? initialText;
  const submission = useMutation({ mutationFn: () => onSubmit(text.trim()) });
  const isDirty = text.trim() !== initialText;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const isTextValid = text.length <= field.characterLimit && !(isTextRequired && !text.trim());
  return (
    <>
      {children}
      <TextField
        {...field}
        multiline
        // Text typed during the request would be lost when the sheet closes.
        readOnly={submission.isPending}
        value={text}
        onChangeText={setEditedText}
      />
      {submission.error && (
        <Notice tone="error" message={failureMessage ?? toApiError(submission.error).message} />
      )}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isDisabled={!canSubmit || !isTextValid}
        isLoading={submission.isPending}
        onPress={() => submission.mutate(undefined, { onSuccess: () => onClose() })}
      />
    </>
  );
}

/** A sheet that sends one text field, below the optional controls in `children`. */
export function TextFormSheet({
  isOpen,
  title,
  subtitle,
  ...formProps
}: TextFormProps & { isOpen: boolean; title: string; subtitle?: string }): ReactNode {
  const { setIsDirty, requestClose } = useDiscardGuard(formProps.onClose);
  return (
    <Sheet isOpen={isOpen} title={title} subtitle={subtitle} onClose={requestClose}>
      <TextForm {...formProps} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}
