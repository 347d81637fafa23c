import { z } from 'zod';

import { createPersistedStore } from '@/shared/storage';

import { subscribeToOwnerChange } from './subscribe-to-owner-change';

// The notes share one AsyncStorage row, which Android fails to read above 2 MB.
const MAX_SERIALISED_LENGTH = 600_000;

const placeNoteSchema = z.object({
  placeId: z.string(),
  /** Null for a note written while signed out. It goes to the next account to sign in. */
  ownerId: z.string().nullable(),
  text: z.string(),
});

type PlaceNote = z.infer<typeof placeNoteSchema>;
type NoteKey = Omit<PlaceNote, 'text'>;

const useNoteStore = createPersistedStore<{ notes: PlaceNote[] }>({
  name: 'place-notes',
  version: 1,
  schema: z.object({ notes: z.array(placeNoteSchema) }),
  initialState: { notes: [] },
  omitUserData: ({ notes }, userId) => ({
    notes: notes.filter(({ ownerId }) => ownerId !== null && ownerId !== userId),
  }),
});

// An account sees the ownerless notes as its own, so they must not stay visible when it leaves.
subscribeToOwnerChange((previousOwnerId) => {
  useNoteStore.setState(({ notes }) => ({
    notes: notes.map((note) => ({ ...note, ownerId: note.ownerId ?? previousOwnerId })),
  }));
});

function matchesKey(note: PlaceNote, { placeId, ownerId }: NoteKey): boolean {
  return note.placeId === placeId && (note.ownerId === ownerId || note.ownerId === null);
}

/** Returns the account's note, followed by any that was written while signed out. */
export function usePlaceNote(key: NoteKey): string {
  return useNoteStore(({ notes }) =>
    notes
      .filter((note) => matchesKey(note, key))
      .map((note) => note.text)
      .join('\n\n'),
  );
}

/** Saves `text`, or deletes the note if it is blank. Throws if the store is full. */
export function savePlaceNote(key: NoteKey, text: string): void {
  const notes = useNoteStore.getState().notes.filter((note) => !matchesKey(note, key));
  if (text.trim() !== '') notes.push({ ...key, text: text.trim() });
  const serialisedLength = JSON.stringify(notes).length;
  if (serialisedLength > MAX_SERIALISED_LENGTH) {
    throw new RangeError(`serialisedLength=${serialisedLength} exceeds ${MAX_SERIALISED_LENGTH}`);
  }
  useNoteStore.setState({ notes });
}
