import { useState, type ReactNode } from 'react';

import { MAX_NOTE_LENGTH } from '@/entities/itinerary';
import { TextFormSheet } from '@/shared/forms';
import { ListGroup, ListRow } from '@/shared/ui';

type PlaceNoteProps = {
  note: string;
  /** Throws when the store is full. */
  onSave: (text: string) => void;
};

export function PlaceNote({ note, onSave }: PlaceNoteProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="note-edit-outline"
          title={note ? 'Your private note' : 'Add a private note'}
          subtitle={note || 'Only you see it. Kept on this phone, and not backed up.'}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      <TextFormSheet
        isOpen={isEditing}
        title="Private note"
        subtitle="Kept on this phone, for you alone."
        field={{
          label: 'Note',
          placeholder: 'Best site, gate code, where the firewood is…',
          characterLimit: MAX_NOTE_LENGTH,
          autoFocus: true,
        }}
        initialText={note}
        submitLabel="Save note"
        failureMessage="Your place notes are full. Delete another to make room."
        onSubmit={async (text) => onSave(text)}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
