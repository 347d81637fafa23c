import type { ReactNode } from 'react';

import { describeSharedItinerary, PagedSection, type PagedList } from '@/entities/community';
import { describePlace, getPlaceCover } from '@/entities/place';
import type { OwnPlaceSubmission, SharedItinerarySummary } from '@/shared/api';
import { useUnits } from '@/shared/preferences';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  SectionHeader,
  SkeletonRows,
} from '@/shared/ui';

import { ContributionRow } from './ContributionRow';

const BADGES = {
  pending: { label: 'Waiting for review', tone: 'warning', icon: 'clock-outline' },
  approved: { label: 'Approved', tone: 'success', icon: 'check' },
  rejected: { label: 'Not approved', tone: 'error', icon: 'close' },
  shared: { label: 'Shared', tone: 'success', icon: 'account-group-outline' },
  hidden: { label: 'Hidden by a moderator', tone: 'warning', icon: 'eye-off-outline' },
} as const;

type OwnContributionsProps = {
  shares: PagedList<SharedItinerarySummary>;
  places: PagedList<OwnPlaceSubmission>;
  /** With null, nothing is rendered until there is a contribution. */
  emptyState: ReactNode;
  onOpenItinerary: (sharedItineraryId: string) => void;
  onOpenPlace: (placeId: string) => void;
  onUnshare: (sharedItineraryId: string) => void;
  onWithdraw: (placeId: string) => void;
};

export function NoContributions(props: {
  onShareItinerary: () => void;
  onSubmitPlace: () => void;
}): ReactNode {
  return (
    <EmptyState
      cover={{ landscape: 'high-country', category: 'lookout' }}
      title="Nothing shared yet"
      message="Trips you share and spots you submit show up here, with their status."
      action={{ label: 'Submit a spot', variant: 'primary', onPress: props.onSubmitPlace }}
    >
      <Button label="Share a trip" variant="text" size="medium" onPress={props.onShareItinerary} />
    </EmptyState>
  );
}

export function OwnContributions({
  shares,
  places,
  emptyState,
  ...handlers
}: OwnContributionsProps): ReactNode {
  const units = useUnits();
  const hasPlaces = Boolean(places.items?.length);
  const hasShares = Boolean(shares.items?.length);

  function renderPlace(place: OwnPlaceSubmission): ReactNode {
    const { id, name, status, landscape, category } = place;
    const isApproved = status === 'approved';
    return (
      <ContributionRow
        title={name}
        details={describePlace(place, units)}
        // The photo of an unapproved place is private.
        thumbnail={isApproved ? getPlaceCover(place, 'thumbnail') : { landscape, category }}
        badge={BADGES[status]}
        moderatorNote={place.moderatorNote}
        onPress={isApproved ? () => handlers.onOpenPlace(id) : undefined}
        trailing={
          !isApproved && (
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${name}`}
              color="textSecondary"
              onPress={() => handlers.onWithdraw(id)}
            />
          )
        }
      />
    );
  }

  function renderShare(share: SharedItinerarySummary): ReactNode {
    return (
      <ContributionRow
        title={share.title}
        details={describeSharedItinerary(share, units)}
        thumbnail={{ landscape: share.landscape, category: share.coverCategory }}
        badge={share.status === 'hidden' ? BADGES.hidden : BADGES.shared}
        onPress={() => handlers.onOpenItinerary(share.id)}
        trailing={
          <IconButton
            icon="eye-off-outline"
            label={`Stop sharing ${share.title}`}
            color="textSecondary"
            onPress={() => handlers.onUnshare(share.id)}
          />
        }
      />
    );
  }

  if (!hasPlaces && !hasShares) {
    const error = places.error ?? shares.error;
    const refetchLists = (): unknown => [places.refetchItems(), shares.refetchItems()];
    if (emptyState === null) return null;
    if (error) return <ErrorState error={error} onRetry={refetchLists} />;
    return places.items && shares.items ? emptyState : <SkeletonRows />;
  }
  return (
    <>
      {hasPlaces && <SectionHeader title="Your spots" className="pt-1" />}
      <PagedSection list={places} pluralNoun="spots" emptyState={null} renderItem={renderPlace} />
      {hasShares && <SectionHeader title="Your shared trips" className="pt-1" />}
      <PagedSection list={shares} pluralNoun="trips" emptyState={null} renderItem={renderShare} />
    </>
  );
}
