import type { Cover } from '@/shared/artwork';

import { buildPhotoUrl, type PhotoSize } from './build-photo-url';

/** Returns the props of a place's `Thumbnail` or `CoverArt`. */
export function getPlaceCover(
  { landscape, category, photoId }: Cover & { photoId?: string | null },
  size: PhotoSize,
): Cover & { photoUrl?: string } {
  return { landscape, category, photoUrl: photoId ? buildPhotoUrl(photoId, size) : undefined };
}
