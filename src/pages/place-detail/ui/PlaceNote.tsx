import { useState, type ReactNode } from 'react';

import { MAX_NOTE_LENGTH } from '@/entities/itinerary';
import { useDiscardGuard } from '@/shared/forms';
import { Button, ListGroup, ListRow, Sheet, TextField } from '@/shared/ui';

type NoteFormProps = {
  initialText: string;
  onChangeText: (text: string) => void;
  onSave: (text: string) => boolean;
};

function NoteForm({ initialText, onChangeText, onSave }: NoteFormProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [isStoreFull, setIsStoreFull] = useState(false);
  return (
    <>
      <TextField
        autoFocus
        multiline
        label="Note"
        placeholder="Best site, gate code, where the firewood is…"
        value={text}
        characterLimit={MAX_NOTE_LENGTH}
        error={isStoreFull ? 'Your place notes are full. Delete another to make room.' : null}
        onChangeText={(newText) => {
          setText(newText);
          onChangeText(newText);
        }}
      />
      <Button
        label="Save note"
        isDisabled={text.length > MAX_NOTE_LENGTH}
        onPress={() => setIsStoreFull(!onSave(text))}
      />
    </>
  );
}

type PlaceNoteProps = {
  note: string;
  /** Returns false when the note was refused. */
  onSave: (text: string) => boolean;
};

export function PlaceNote({ note, onSave }: PlaceNoteProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const { setIsDirty, requestClose } = useDiscardGuard(() => setIsEditing(false));

  function openEditor(): void {
    setIsDirty(false);
    setIsEditing(true);
  }

  function saveNote(text: string): boolean {
    const isSaved = onSave(text);
    setIsEditing(!isSaved);
    return isSaved;
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="note-edit-outline"
          title={note ? 'Your private note' : 'Add a private note'}
          subtitle={note || 'Only you see it.'}
          onPress={openEditor}
        />
      </ListGroup>
      <Sheet
        isOpen={isEditing}
        title="Private note"
        subtitle="Kept on this phone, for you alone."
        onClose={requestClose}
      >
        <NoteForm
          initialText={note}
          onChangeText={(text) => setIsDirty(text.trim() !== note)}
          onSave={saveNote}
        />
      </Sheet>
    </>
  );
}
