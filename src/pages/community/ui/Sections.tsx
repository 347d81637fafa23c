import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCommunityAction, usePagedList, useUnshare } from '@/entities/community';
import { useCapabilityGuard } from '@/entities/entitlement';
import {
  getListOwnPlaceSubmissionsQueryKey,
  getListOwnSharedItinerariesQueryKey,
  getListPlaceSubmissionsQueryKey,
  getListSharedItinerariesQueryKey,
  listOwnPlaceSubmissions,
  listOwnSharedItineraries,
  listPlaceSubmissions,
  listSharedItineraries,
  withdrawPlaceSubmission,
} from '@/shared/api';
import { useLiveTopic } from '@/shared/live';

import { ItineraryFeed, PlaceFeed, type FeedControls } from './Feeds';
import { OwnContributions } from './OwnContributions';

type ItemOpeners = { openItinerary: (id: string) => void; openPlace: (id: string) => void };

function useItemOpeners(): ItemOpeners {
  const navigation = useNavigation();
  const guardCommunity = useCapabilityGuard('community');
  return {
    openItinerary: (sharedItineraryId) =>
      guardCommunity(() => navigation.navigate('SharedItinerary', { sharedItineraryId })),
    openPlace: (placeId) => guardCommunity(() => navigation.navigate('PlaceDetail', { placeId })),
  };
}

export function ItinerarySection(controls: FeedControls): ReactNode {
  const { openItinerary } = useItemOpeners();
  const list = usePagedList(getListSharedItinerariesQueryKey(controls.filters), (cursor, signal) =>
    listSharedItineraries({ ...controls.filters, cursor }, signal),
  );
  return <ItineraryFeed {...controls} list={list} onOpen={openItinerary} />;
}

export function PlaceSection(controls: FeedControls): ReactNode {
  const { openPlace } = useItemOpeners();
  const list = usePagedList(getListPlaceSubmissionsQueryKey(controls.filters), (cursor, signal) =>
    listPlaceSubmissions({ ...controls.filters, cursor }, signal),
  );
  return <PlaceFeed {...controls} list={list} onOpen={openPlace} />;
}

/** Also shown without Premium, so that a user whose subscription has lapsed can still unshare. */
export function OwnSection({ emptyState }: { emptyState: ReactNode }): ReactNode {
  const { openItinerary, openPlace } = useItemOpeners();
  const runAction = useCommunityAction();
  const unshare = useUnshare();
  const shares = usePagedList(getListOwnSharedItinerariesQueryKey(), (cursor, signal) =>
    listOwnSharedItineraries({ cursor }, signal),
  );
  const places = usePagedList(getListOwnPlaceSubmissionsQueryKey(), (cursor, signal) =>
    listOwnPlaceSubmissions({ cursor }, signal),
  );
  useLiveTopic('place-submissions', places.refetchItems);

  function confirmWithdrawal(placeId: string): void {
    void runAction({
      confirmation: {
        title: 'Remove this spot?',
        message: 'It’s deleted, with its photos.',
        confirmLabel: 'Remove spot',
      },
      request: () => withdrawPlaceSubmission(placeId),
      successMessage: 'Spot removed',
    });
  }

  return (
    <OwnContributions
      shares={shares}
      places={places}
      emptyState={emptyState}
      onOpenItinerary={openItinerary}
      onOpenPlace={openPlace}
      onUnshare={unshare}
      onWithdraw={confirmWithdrawal}
    />
  );
}
