import { z } from 'zod';

import { Category } from '@/shared/api';
import { createPersistedStore } from '@/shared/storage';

// Photos are not stored, because the system may delete the picker's cached files.
const draftSchema = z.object({
  name: z.string(),
  category: z.enum(Category),
  description: z.string(),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

export type SubmissionDraft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: SubmissionDraft = {
  name: '',
  category: 'campsite',
  description: '',
  position: null,
};

const storeSchema = z.object({
  entries: z.array(z.object({ ownerId: z.string().nullable(), draft: draftSchema })),
});

const useDraftStore = createPersistedStore<z.infer<typeof storeSchema>>({
  name: 'place-submission-drafts',
  version: 1,
  schema: storeSchema,
  initialState: { entries: [] },
  omitUserData: ({ entries }, userId) => ({
    entries: entries.filter(({ ownerId }) => ownerId !== userId),
  }),
});

export function findDraft(ownerId: string | null): SubmissionDraft | undefined {
  return useDraftStore.getState().entries.find((entry) => entry.ownerId === ownerId)?.draft;
}

/** Stores the one draft of `ownerId`, or deletes it if `draft` is null. */
export function storeDraft(ownerId: string | null, draft: SubmissionDraft | null): void {
  const entries = useDraftStore.getState().entries.filter((entry) => entry.ownerId !== ownerId);
  useDraftStore.setState({ entries: draft ? [...entries, { ownerId, draft }] : entries });
}
