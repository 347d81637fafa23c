import { apiSchemas, type Category } from '@/shared/api';
import type { PickedPhoto } from '@/shared/device';

export const MAX_NAME_LENGTH = apiSchemas.submitPlaceBodyNameMax;
export const MAX_DESCRIPTION_LENGTH = apiSchemas.submitPlaceBodyDescriptionMax;
export const MAX_PHOTO_COUNT = apiSchemas.submitPlaceBodyPhotoIdsMax;

export type SubmissionForm = {
  name: string;
  category: Category;
  description: string;
  photos: PickedPhoto[];
};

export const EMPTY_FORM: SubmissionForm = {
  name: '',
  category: 'campsite',
  description: '',
  photos: [],
};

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
