import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AuthorLine, formatTimeAgo } from '@/entities/community';
import { buildPhotoUrl, RatingSummary } from '@/entities/place';
import type { PlaceSubmission, SharedItinerarySummary } from '@/shared/api';
import type { Cover } from '@/shared/artwork';
import { Card, Text, TitledCover } from '@/shared/ui';

// Covers the artwork of `TitledCover`, down to its title band.
const PHOTO_STYLE = { position: 'absolute', width: '100%', aspectRatio: 400 / 193 } as const;

type FeedCardProps = {
  item: SharedItinerarySummary | PlaceSubmission;
  cover: Cover;
  photoId?: string | null;
  title: string;
  subtitle: string;
  text: string;
  onPress: () => void;
};

export function FeedCard({
  item,
  photoId,
  text,
  onPress,
  ...coverProps
}: FeedCardProps): ReactNode {
  const rating = <RatingSummary ratingAvg={item.ratingAvg} ratingCount={item.ratingCount} />;
  return (
    <Card onPress={onPress} className="mb-1.5">
      <View className="-m-px overflow-hidden rounded-t-card">
        <TitledCover {...coverProps} />
        {photoId && (
          <Image aria-hidden source={buildPhotoUrl(photoId, 'full')} style={PHOTO_STYLE} />
        )}
      </View>
      <View className="gap-2.5 px-3.5 py-3">
        {text !== '' && <Text numberOfLines={2}>{text}</Text>}
        {item.author ? (
          <AuthorLine
            author={item.author}
            caption={formatTimeAgo(item.createdAt)}
            trailing={rating}
          />
        ) : (
          rating
        )}
      </View>
    </Card>
  );
}
