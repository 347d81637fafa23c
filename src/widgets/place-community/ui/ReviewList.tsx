import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  AuthorLine,
  formatTimeAgo,
  PagedSection,
  RatingCard,
  StarInput,
  StarRow,
  type PagedList,
} from '@/entities/community';
import { ContentMenu } from '@/features/report-content';
import type { PlaceRead, ReviewRead } from '@/shared/api';
import { joinDetails } from '@/shared/lib';
import { Badge, Card, SectionHeader, Text } from '@/shared/ui';

type ReviewListProps = {
  place: PlaceRead;
  reviews: PagedList<ReviewRead>;
  ownReview: ReviewRead | null;
  isLocked: boolean;
  onCompose: (stars: number) => void;
  onDelete: (reviewId: string) => void;
};

export function ReviewList({
  place,
  reviews,
  ownReview,
  isLocked,
  onCompose,
  onDelete,
}: ReviewListProps): ReactNode {
  function renderReview({ id, author, stars, text, status, createdAt }: ReviewRead): ReactNode {
    const menu = (
      <ContentMenu
        title={`${author.displayName}’s review`}
        target={{ targetType: 'review', targetId: id }}
        author={author}
        ownItems={[
          { icon: 'pencil-outline', title: 'Edit review', onPress: () => onCompose(stars) },
          {
            icon: 'trash-can-outline',
            title: 'Delete review',
            isDestructive: true,
            onPress: () => onDelete(id),
          },
        ]}
      />
    );
    const caption = joinDetails(id === ownReview?.id && 'Your review', formatTimeAgo(createdAt));
    return (
      <Card className="gap-2 py-3 pl-3.5 pr-2">
        <AuthorLine author={author} caption={caption} trailing={menu} />
        <View className="flex-row flex-wrap items-center gap-2">
          <StarRow stars={stars} />
          {status === 'hidden' && <Badge label="Hidden by a moderator" tone="warning" />}
        </View>
        {text !== '' && <Text className="pr-1.5">{text}</Text>}
      </Card>
    );
  }

  return (
    <View className="gap-2.5 pt-3">
      <SectionHeader title="Reviews" />
      <RatingCard item={place} noun="review">
        {reviews.items && !ownReview && (
          <>
            <View className="flex-row flex-wrap items-center justify-center gap-2">
              <Text weight="semibold">Been here? Rate it</Text>
              {isLocked && <Badge label="Basic" icon="lock-outline" tone="accent" />}
            </View>
            <StarInput stars={null} onChange={onCompose} />
          </>
        )}
      </RatingCard>
      {ownReview && renderReview(ownReview)}
      <PagedSection
        list={reviews}
        pluralNoun="reviews"
        emptyState={null}
        renderItem={(review) => review.id !== ownReview?.id && renderReview(review)}
      />
    </View>
  );
}
