import { useState, type ReactNode } from 'react';

import type { Itinerary } from '@/entities/itinerary';
import { useDiscardGuard } from '@/shared/forms';
import { Button, Sheet, TextField } from '@/shared/ui';

import type { ItinerarySheetProps } from './sheet-props';

type TextFieldOptions = {
  label: string;
  initialText: string;
  characterLimit: number;
  placeholder?: string;
  /** Makes the field a single line that cannot be blank, with this as its error. */
  requiredMessage?: string;
};

type TextSheetProps = Pick<ItinerarySheetProps, 'isOpen' | 'actions'> & {
  title: string;
  field: TextFieldOptions;
  applyText: (itinerary: Itinerary, text: string) => Itinerary;
};

type TextFormProps = {
  field: TextFieldOptions;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (text: string) => void;
};

function TextForm({ field, onDirtyChange, onSubmit }: TextFormProps): ReactNode {
  const { initialText, requiredMessage, ...fieldProps } = field;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
    onDirtyChange(newText.trim() !== initialText);
  }

  function submitText(): void {
    if (requiredMessage && text.trim() === '') setError(requiredMessage);
    else onSubmit(text.trim());
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        multiline={!requiredMessage}
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={requiredMessage ? submitText : undefined}
      />
      <Button label="Done" onPress={submitText} />
    </>
  );
}

/** Edits one text value of the itinerary as a single undo step. */
export function TextSheet({ isOpen, actions, title, field, applyText }: TextSheetProps): ReactNode {
  const { setIsDirty, requestClose } = useDiscardGuard(actions.closeSheet);

  function saveText(text: string): void {
    if (actions.applyEdit((itinerary) => applyText(itinerary, text))) actions.closeSheet();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={requestClose}>
      <TextForm field={field} onDirtyChange={setIsDirty} onSubmit={saveText} />
    </Sheet>
  );
}
