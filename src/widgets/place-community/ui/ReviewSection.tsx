import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import {
  sendWithTerms,
  StarInput,
  useCommunityAction,
  useCommunityInvalidation,
  usePagedList,
} from '@/entities/community';
import { useCapabilityGuard, useHasCapability } from '@/entities/entitlement';
import {
  apiSchemas,
  deleteReview,
  getGetPlaceQueryKey,
  getListReviewsQueryKey,
  listReviews,
  saveReview,
  type PlaceRead,
} from '@/shared/api';
import { TextFormSheet } from '@/shared/forms';
import { useLiveTopic } from '@/shared/live';
import { showToast } from '@/shared/ui';

import { ReviewList } from './ReviewList';

const PAGE_SIZE = 5;

/** The live reviews of `place`, with the viewer's own first. */
export function ReviewSection({ place }: { place: PlaceRead }): ReactNode {
  const placeId = place.id;
  const queryClient = useQueryClient();
  const canReview = useHasCapability('reviews');
  const guardReviews = useCapabilityGuard('reviews');
  const runAction = useCommunityAction();
  const invalidateCommunity = useCommunityInvalidation();
  // Set while the sheet is open.
  const [stars, setStars] = useState<number | null>(null);
  const reviews = usePagedList(getListReviewsQueryKey({ placeId }), (cursor, signal) =>
    listReviews({ placeId, cursor, limit: PAGE_SIZE }, signal),
  );
  const ownReview = reviews.firstPage?.ownReview ?? null;
  useLiveTopic(`ratings:${placeId}`, () => {
    void reviews.refetchItems();
    void queryClient.invalidateQueries({ queryKey: getGetPlaceQueryKey(placeId) });
  });

  async function sendReview(text: string): Promise<void> {
    if (stars === null) return;
    await sendWithTerms(() => saveReview({ placeId, stars, text }));
    invalidateCommunity();
    showToast({ message: ownReview ? 'Review updated' : 'Thanks for your review' });
  }

  function confirmDeletion(reviewId: string): void {
    void runAction({
      confirmation: {
        title: 'Delete your review?',
        message: 'Your stars and words are removed from this place.',
        confirmLabel: 'Delete',
      },
      request: () => deleteReview(reviewId),
      successMessage: 'Review deleted',
    });
  }

  return (
    <>
      <ReviewList
        place={place}
        reviews={reviews}
        ownReview={ownReview}
        isLocked={!canReview}
        onCompose={(initialStars) => guardReviews(() => setStars(initialStars))}
        onDelete={confirmDeletion}
      />
      <TextFormSheet
        isOpen={stars !== null}
        title={ownReview ? 'Edit your review' : 'Write a review'}
        subtitle={place.name}
        field={{
          label: 'Your review (optional)',
          placeholder: 'The road in, the sites, the water',
          characterLimit: apiSchemas.saveReviewBodyTextMax,
        }}
        initialText={ownReview?.text}
        submitLabel={ownReview ? 'Update review' : 'Post review'}
        onSubmit={sendReview}
        onClose={() => setStars(null)}
      >
        <StarInput stars={stars} onChange={setStars} />
      </TextFormSheet>
    </>
  );
}
