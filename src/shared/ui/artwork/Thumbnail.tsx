import { THUMBNAILS } from '@assets/generated/thumbnails';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import type { Cover } from '@/shared/artwork';

type ThumbnailProps = Cover & { size?: number; photoUrl?: string };

/** A square bitmap of the cover art, which `photoUrl` replaces once it has loaded. */
export function Thumbnail({ landscape, category, size = 64, photoUrl }: ThumbnailProps): ReactNode {
  const artwork = THUMBNAILS[`${landscape}-${category}`];
  return (
    <Image
      aria-hidden
      source={photoUrl ?? artwork}
      placeholder={photoUrl ? artwork : undefined}
      placeholderContentFit="cover"
      style={{ width: size, height: size, borderRadius: 10 }}
    />
  );
}
