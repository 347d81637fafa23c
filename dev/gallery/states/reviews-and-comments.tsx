import type { ReactNode } from 'react';

import { ReportSheet } from '@/features/report-content';
import type { CommentRead, ReviewRead } from '@/shared/api';
import { FormScrollView, Screen } from '@/shared/ui';
import { CommentList } from '@/widgets/comments/ui/CommentList';
import { ReviewList } from '@/widgets/place-community/ui/ReviewList';

import { buildPagedList, COMMENTS, REVIEW } from '../fixtures/community';
import { PLACES } from '../fixtures/places';
import { ignoreEvent, OFFLINE_ERROR, SERVER_ERROR, type GalleryStates } from '../gallery-state';

type PostsProps = {
  reviews?: ReviewRead[];
  comments?: CommentRead[];
  ownReview?: ReviewRead;
  error?: Error;
  isLocked?: boolean;
};

const handlers = { onCompose: ignoreEvent, onDelete: ignoreEvent };

function Posts({ reviews, comments, ownReview, error, isLocked = false }: PostsProps): ReactNode {
  return (
    <Screen>
      <FormScrollView>
        <ReviewList
          {...handlers}
          place={{
            ...PLACES.yagon,
            ratingAvg: reviews?.[0]?.stars ?? 0,
            ratingCount: reviews?.length ?? 0,
          }}
          reviews={buildPagedList(reviews, error)}
          ownReview={ownReview ?? null}
          isLocked={isLocked}
        />
        <CommentList {...handlers} comments={buildPagedList(comments, error)} />
      </FormScrollView>
    </Screen>
  );
}

export const states: GalleryStates = {
  loading: () => <Posts />,
  failed: () => <Posts error={SERVER_ERROR} />,
  offline: () => <Posts error={OFFLINE_ERROR} />,
  'empty-locked': () => <Posts reviews={[]} comments={[]} isLocked />,
  full: () => <Posts reviews={[REVIEW]} comments={COMMENTS} />,
  'own-hidden': () => (
    <Posts reviews={[]} comments={[]} ownReview={{ ...REVIEW, status: 'hidden' }} />
  ),
  report: () => (
    <ReportSheet target={{ targetType: 'review', targetId: REVIEW.id }} onClose={ignoreEvent} />
  ),
};
