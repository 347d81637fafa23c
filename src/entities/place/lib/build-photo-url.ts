import { buildApiUrl } from '@/shared/api';

export type PhotoSize = 'full' | 'thumbnail';

export function buildPhotoUrl(photoId: string, size: PhotoSize): string {
  return buildApiUrl(`/media/${photoId}?size=${size}`);
}
