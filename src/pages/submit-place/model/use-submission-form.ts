import { useEffect, useState } from 'react';

import { useSession } from '@/entities/session';
import { useDevice } from '@/shared/device';
import { useLeaveGuard } from '@/shared/forms';
import { showDialog, showToast } from '@/shared/ui';

import { findDraft, storeDraft } from './submission-draft';
import { EMPTY_FORM, isFormDirty, MAX_PHOTO_COUNT, type SubmissionForm } from './submission-form';

type SubmissionFormState = {
  form: SubmissionForm;
  updateForm: (fields: Partial<SubmissionForm>) => void;
  addPhotos: () => Promise<void>;
  /** Deletes the stored draft, and lets the screen close without a question. */
  discardDraft: () => void;
};

/** Holds the form, and stores it on each change so that it can be sent days later. */
export function useSubmissionForm(): SubmissionFormState {
  const { pickPhotos } = useDevice();
  const [ownerId] = useState(useSession().ownerId);
  const [form, setForm] = useState(() => ({ ...EMPTY_FORM, ...findDraft(ownerId) }));
  useEffect(() => {
    const { name, category, description, position } = form;
    storeDraft(ownerId, isFormDirty(form) ? { name, category, description, position } : null);
  }, [ownerId, form]);

  async function confirmLeaving(): Promise<boolean> {
    const photoWarning = form.photos.length > 0 ? ' You’ll need to add the photos again.' : '';
    const choice = await showDialog({
      title: 'Keep this spot for later?',
      message: `To finish it, choose Submit a spot again.${photoWarning}`,
      actions: [
        { value: 'keep', label: 'Keep for later' },
        { value: 'discard', label: 'Discard', variant: 'tonal' },
      ],
    });
    if (choice === 'discard') storeDraft(ownerId, null);
    return choice !== null;
  }
  const allowLeaving = useLeaveGuard(isFormDirty(form), confirmLeaving);

  async function addPhotos(): Promise<void> {
    try {
      const pickedPhotos = await pickPhotos(MAX_PHOTO_COUNT - form.photos.length);
      setForm((current) => ({
        ...current,
        photos: [...current.photos, ...pickedPhotos].slice(0, MAX_PHOTO_COUNT),
      }));
    } catch {
      showToast({ message: 'We couldn’t open that photo. Try another.', isError: true });
    }
  }

  function discardDraft(): void {
    storeDraft(ownerId, null);
    allowLeaving();
  }

  return {
    form,
    updateForm: (fields) => setForm((current) => ({ ...current, ...fields })),
    addPhotos,
    discardDraft,
  };
}
