import { randomUUID } from 'expo-crypto';

import { sendWithTerms } from '@/entities/community';
import { ApiError, submitPlace, toApiError, uploadPhoto, type Coordinates } from '@/shared/api';
import type { PickedPhoto } from '@/shared/device';
import { confirmAction } from '@/shared/ui';

import type { SubmissionForm } from '../model/submission-form';

/** Resolves to false if the user withdraws a likely duplicate. */
type Submitter = (form: SubmissionForm, position: Coordinates) => Promise<boolean>;

/** Returns the sender of one submission. A retry repeats no upload and creates no second place. */
export function createSubmitter(): Submitter {
  const requestId = randomUUID();
  const uploadedIds = new Map<PickedPhoto, string>();

  async function uploadPhotos(photos: PickedPhoto[]): Promise<string[]> {
    const photoIds: string[] = [];
    for (const photo of photos) {
      try {
        const photoId = uploadedIds.get(photo) ?? (await uploadPhoto({ file: photo.file })).id;
        uploadedIds.set(photo, photoId);
        photoIds.push(photoId);
      } catch (error) {
        const { code, message, status } = toApiError(error);
        throw new ApiError(code, `Photo ${photoIds.length + 1}: ${message}`, status);
      }
    }
    return photoIds;
  }

  return async ({ name, category, description, photos }, { lat, lng }) => {
    const body = {
      name,
      category,
      description,
      lat,
      lng,
      requestId,
      photoIds: await uploadPhotos(photos),
    };
    try {
      await sendWithTerms(() => submitPlace(body));
      return true;
    } catch (error) {
      const { code, message } = toApiError(error);
      if (code !== 'likely_duplicate') throw error;
      const isDistinct = await confirmAction({
        title: 'Is this a different spot?',
        message,
        confirmLabel: 'Yes, submit it',
        cancelLabel: 'Go back',
      });
      if (isDistinct) await submitPlace({ ...body, allowsDuplicate: true });
      return isDistinct;
    }
  };
}
