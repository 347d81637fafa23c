import { buildApiUrl } from '@/shared/api';

export function buildPhotoUrl(photoId: string, size: 'full' | 'thumbnail'): string {
  return buildApiUrl(`/media/${photoId}?size=${size}`);
}
