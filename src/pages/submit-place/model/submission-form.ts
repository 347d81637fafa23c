import { apiSchemas } from '@/shared/api';
import type { PickedPhoto } from '@/shared/device';

import { EMPTY_DRAFT, type SubmissionDraft } from './submission-draft';

export const MAX_NAME_LENGTH = apiSchemas.submitPlaceBodyNameMax;
export const MAX_DESCRIPTION_LENGTH = apiSchemas.submitPlaceBodyDescriptionMax;
export const MAX_PHOTO_COUNT = apiSchemas.submitPlaceBodyPhotoIdsMax;

export type SubmissionForm = SubmissionDraft & { photos: PickedPhoto[] };

export const EMPTY_FORM: SubmissionForm = { ...EMPTY_DRAFT, photos: [] };

export function isFormDirty({ name, description, photos }: SubmissionForm): boolean {
  return name.trim() !== '' || description.trim() !== '' || photos.length > 0;
}

export function isFormValid({ name, description }: SubmissionForm): boolean {
  return (
    name.trim() !== '' &&
    name.length <= MAX_NAME_LENGTH &&
    description.trim() !== '' &&
    description.length <= MAX_DESCRIPTION_LENGTH
  );
}
