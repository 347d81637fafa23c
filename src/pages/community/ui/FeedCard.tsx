import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthorLine, formatTimeAgo } from '@/entities/community';
import { buildPhotoUrl, RatingSummary } from '@/entities/place';
import type { PlaceSubmission, SharedItinerarySummary } from '@/shared/api';
import type { Cover } from '@/shared/artwork';
import { Card, CoverArt, Text, TitledCover } from '@/shared/ui';

type FeedCardProps = {
  item: SharedItinerarySummary | PlaceSubmission;
  cover: Cover;
  photoId?: string | null;
  title: string;
  subtitle: string;
  text: string;
  onPress: () => void;
};

type PhotoCoverProps = Pick<FeedCardProps, 'cover' | 'title' | 'subtitle'> & { photoId: string };

function PhotoCover({ cover, title, subtitle, photoId }: PhotoCoverProps): ReactNode {
  return (
    <>
      <View>
        <CoverArt {...cover} style={{ aspectRatio: 16 / 9 }} />
        <Image
          aria-hidden
          source={buildPhotoUrl(photoId, 'full')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="px-[15px] pt-3">
        <Text variant="section">{title}</Text>
        <Text variant="label" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </>
  );
}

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
        {photoId ? (
          <PhotoCover {...coverProps} photoId={photoId} />
        ) : (
          <TitledCover {...coverProps} />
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
