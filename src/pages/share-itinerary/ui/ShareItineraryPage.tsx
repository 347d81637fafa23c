import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { sendWithTerms, useCommunityInvalidation, useUnshare } from '@/entities/community';
import { chooseCoverArt, useItinerary, useTimeline, type Itinerary } from '@/entities/itinerary';
import { useSession } from '@/entities/session';
import {
  previewSharedItinerary,
  shareItinerary,
  useFindOwnSharedItinerary,
  type Author,
  type SharedItineraryRead,
} from '@/shared/api';
import { useLeaveGuard } from '@/shared/forms';
import { PendingScreen, showToast } from '@/shared/ui';
import { MissingItineraryScreen } from '@/widgets/route-overview';

import { getInitialOptions } from '../model/share-options';
import { ShareItineraryScreen } from './ShareItineraryScreen';

type ShareFormProps = {
  itinerary: Itinerary;
  author: Author;
  share: SharedItineraryRead | null;
  summary: string;
  onSummaryChange: (summary: string) => void;
  allowLeaving: () => void;
};

function ShareForm({
  itinerary,
  author,
  share,
  summary,
  onSummaryChange,
  allowLeaving,
}: ShareFormProps): ReactNode {
  const navigation = useNavigation();
  const invalidateCommunity = useCommunityInvalidation();
  const unshare = useUnshare();
  const [options, setOptions] = useState(() => getInitialOptions(share?.itinerary));
  const preview = useQuery({
    queryKey: ['share-preview', itinerary.id, itinerary.updatedAt, options],
    queryFn: ({ signal }) => previewSharedItinerary({ itinerary, ...options }, signal),
    placeholderData: keepPreviousData,
  });
  const timeline = useTimeline(preview.data ?? null);

  const sharing = useMutation({
    mutationFn: () => {
      const { landscape, category: coverCategory } = chooseCoverArt(itinerary);
      return sendWithTerms(() =>
        shareItinerary({ itinerary, ...options, summary, landscape, coverCategory }),
      );
    },
    onSuccess: () => {
      invalidateCommunity();
      showToast({ message: share ? 'Shared trip updated' : 'Your trip is in the community' });
    },
  });

  function openShare({ id }: SharedItineraryRead): void {
    allowLeaving();
    navigation.dispatch(StackActions.popTo('SharedItinerary', { sharedItineraryId: id }));
  }

  async function stopSharing(sharedItineraryId: string): Promise<void> {
    if (!(await unshare(sharedItineraryId))) return;
    allowLeaving();
    navigation.goBack();
  }

  if (!timeline) {
    return (
      <PendingScreen
        title="Share trip"
        error={preview.error}
        onRetry={preview.refetch}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <ShareItineraryScreen
      original={itinerary}
      preview={timeline}
      isPreviewStale={preview.isPlaceholderData}
      author={author}
      options={options}
      summary={summary}
      isSharing={sharing.isPending}
      error={sharing.error}
      onOptionsChange={setOptions}
      onSummaryChange={onSummaryChange}
      onShare={() => sharing.mutate(undefined, { onSuccess: openShare })}
      onUnshare={share ? () => stopSharing(share.id) : undefined}
      onPlacePress={(placeId) => navigation.navigate('PlaceDetail', { placeId })}
      onBack={navigation.goBack}
    />
  );
}

export function ShareItineraryPage({
  route,
}: StaticScreenProps<{ itineraryId: string }>): ReactNode {
  const { itineraryId } = route.params;
  const navigation = useNavigation();
  const { user } = useSession();
  const itinerary = useItinerary(itineraryId);
  // The form's initial options come from this reply, so a cached one is never used.
  const {
    data: share,
    error,
    refetch,
  } = useFindOwnSharedItinerary(itineraryId, { query: { gcTime: 0 } });
  // Held here, because the form unmounts while an expired session is renewed.
  const [editedSummary, setEditedSummary] = useState<string>();
  const allowLeaving = useLeaveGuard(Boolean(editedSummary?.trim()));

  if (!itinerary) return <MissingItineraryScreen onBack={navigation.goBack} />;
  if (share === undefined || !user) {
    return (
      <PendingScreen
        title="Share trip"
        error={error}
        onRetry={refetch}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <ShareForm
      itinerary={itinerary}
      author={user}
      share={share}
      summary={editedSummary ?? share?.summary ?? ''}
      onSummaryChange={setEditedSummary}
      allowLeaving={allowLeaving}
    />
  );
}
