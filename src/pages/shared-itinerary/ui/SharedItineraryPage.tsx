import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';

import { sendWithTerms, useCommunityAction, useUnshare } from '@/entities/community';
import { openPaywall } from '@/entities/entitlement';
import { copyItinerary, useTimeline } from '@/entities/itinerary';
import { useStartItinerary } from '@/features/start-itinerary';
import { rateSharedItinerary, useGetSharedItinerary } from '@/shared/api';
import { useLiveTopic } from '@/shared/live';
import { PendingScreen } from '@/shared/ui';
import { CommentSection } from '@/widgets/comments';

import { SharedItineraryScreen } from './SharedItineraryScreen';
import { UnavailableScreen } from './UnavailableScreen';

export function SharedItineraryPage({
  route,
}: StaticScreenProps<{ sharedItineraryId: string }>): ReactNode {
  const sharedId = route.params.sharedItineraryId;
  const navigation = useNavigation();
  const startItinerary = useStartItinerary();
  const runAction = useCommunityAction();
  const unshare = useUnshare();
  const { data: share, error, refetch } = useGetSharedItinerary(sharedId);
  useLiveTopic(`shared-itineraries:${sharedId}`, refetch);
  useLiveTopic(`ratings:${sharedId}`, refetch);

  const document = share?.itinerary;
  const itinerary = useMemo(
    () => (document ? copyItinerary(document, { sourceItineraryId: sharedId }) : null),
    [document, sharedId],
  );
  const timeline = useTimeline(itinerary);
  const rating = useMutation({
    mutationFn: (stars: number) =>
      runAction({
        request: () => sendWithTerms(() => rateSharedItinerary(sharedId, { stars })),
        successMessage: 'Thanks for rating this trip',
      }),
    onSettled: () => refetch({ cancelRefetch: false }),
  });

  if (error?.status === 401 || error?.status === 403 || error?.status === 404) {
    return (
      <UnavailableScreen
        isLocked={error.status !== 404}
        onUnlock={() => openPaywall('community')}
        onBack={navigation.goBack}
      />
    );
  }
  if (!share || !timeline) {
    return (
      <PendingScreen
        title="Shared trip"
        error={error}
        onRetry={refetch}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <SharedItineraryScreen
      share={rating.isPending ? { ...share, ownStars: rating.variables } : share}
      timeline={timeline}
      comments={<CommentSection targetType="itinerary" targetId={sharedId} />}
      onRate={rating.mutate}
      onCopy={() => startItinerary({ ...timeline.itinerary, startDate: null })}
      onUpdate={(itineraryId) => navigation.navigate('ShareItinerary', { itineraryId })}
      onUnshare={async () => (await unshare(sharedId)) && navigation.goBack()}
      onPlacePress={(placeId) => navigation.navigate('PlaceDetail', { placeId })}
      onBack={navigation.goBack}
    />
  );
}
