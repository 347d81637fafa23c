import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCoverPalette, type Cover } from '@/shared/artwork';

import { Text } from '../primitives/Text';
import { FontScaleLimit } from '../theme/FontScaleLimit';
import { CoverArt } from './CoverArt';

type TitledCoverProps = {
  cover: Cover;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  trailing?: ReactNode;
  className?: string;
};

/** Cover art whose dark foreground continues into a title band that grows with its text. */
export function TitledCover({
  cover,
  title,
  subtitle,
  badge,
  trailing,
  className = '',
}: TitledCoverProps): ReactNode {
  const backgroundColor = getCoverPalette(cover.landscape).silhouette;
  return (
    <View className={`overflow-hidden ${className}`}>
      <CoverArt {...cover} style={{ aspectRatio: 400 / 209 }} />
      <View className="-mt-1 flex-row items-center gap-3 px-4 pb-3" style={{ backgroundColor }}>
        <View className="flex-1">
          <Text variant="section" color="onArtwork">
            {title}
          </Text>
          <Text variant="label" color="onArtwork" className="opacity-90">
            {subtitle}
          </Text>
        </View>
        {trailing}
      </View>
      <View className="absolute right-3 top-3">
        <FontScaleLimit>{badge}</FontScaleLimit>
      </View>
    </View>
  );
}
