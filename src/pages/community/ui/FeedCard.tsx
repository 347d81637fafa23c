import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AuthorLine, formatTimeAgo } from '@/entities/community';
import { RatingSummary } from '@/entities/place';
import type { PlaceSubmission, SharedItinerarySummary } from '@/shared/api';
import type { Cover } from '@/shared/artwork';
import { Card, CoverArt, Skeleton, Text, TitledCover } from '@/shared/ui';

type FeedCardProps = {
  item: SharedItinerarySummary | PlaceSubmission;
  cover: Cover & { photoUrl?: string };
  title: string;
  subtitle: string;
  text: string;
  onPress: () => void;
};

type PhotoCoverProps = Pick<FeedCardProps, 'cover' | 'title' | 'subtitle'>;

function PhotoCover({ cover, title, subtitle }: PhotoCoverProps): ReactNode {
  return (
    <>
      <CoverArt {...cover} style={{ aspectRatio: 16 / 9 }} />
      <View className="px-[15px] pt-3">
        <Text variant="section">{title}</Text>
        <Text variant="label" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </>
  );
}

export function FeedCard({ item, text, onPress, ...coverProps }: FeedCardProps): ReactNode {
  const rating = <RatingSummary ratingAvg={item.ratingAvg} ratingCount={item.ratingCount} />;
  return (
    <Card onPress={onPress} className="mb-1.5">
      <View className="-m-px overflow-hidden rounded-t-card">
        {coverProps.cover.photoUrl ? (
          <PhotoCover {...coverProps} />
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

export function FeedCardSkeletons(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-4">
      {[0, 1].map((index) => (
        <Card key={index} className="gap-3 overflow-hidden pb-4">
          <Skeleton className="h-52" />
          <Skeleton className="mx-4 h-3.5 w-4/5 rounded-full" />
          <Skeleton className="mx-4 h-3 w-2/5 rounded-full" />
        </Card>
      ))}
    </View>
  );
}
