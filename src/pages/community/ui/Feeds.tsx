import type { ReactElement, ReactNode } from 'react';

import { describeSharedItinerary, PagedFlatList, type PagedList } from '@/entities/community';
import { chooseStateCover, describePlace, getPlaceCover } from '@/entities/place';
import type { PlaceSubmission, SharedItinerarySummary } from '@/shared/api';
import { useUnits } from '@/shared/preferences';
import { Button, EmptyState, useTabBarInset } from '@/shared/ui';

import type { FeedFilters } from '../model/feed-filters';
import { FeedCard, FeedCardSkeletons } from './FeedCard';
import { FeedHeader } from './FeedHeader';

export type FeedControls = {
  filters: FeedFilters;
  onFiltersChange: (filters: FeedFilters) => void;
  onAdd: () => void;
};

type FeedProps<Item> = FeedControls & { list: PagedList<Item>; onOpen: (id: string) => void };

function Feed<Item extends { id: string }>({
  list,
  filters,
  onFiltersChange,
  onAdd,
  pluralNoun,
  addLabel,
  renderItem,
}: FeedProps<Item> & {
  pluralNoun: string;
  addLabel: string;
  renderItem: (item: Item) => ReactElement;
}): ReactNode {
  const bottomInset = useTabBarInset();
  const isFiltered = filters.state.length > 0;
  const emptyState = (
    <EmptyState
      cover={chooseStateCover(filters.state)}
      title={`No ${pluralNoun} ${isFiltered ? `in ${filters.state.join(' or ')} ` : ''}yet`}
      message="Know a good one? Pass it on."
      action={{ label: addLabel, variant: 'primary', onPress: onAdd }}
    >
      {isFiltered && (
        <Button
          label="Show all states"
          variant="text"
          size="medium"
          onPress={() => onFiltersChange({ ...filters, state: [] })}
        />
      )}
    </EmptyState>
  );
  return (
    <PagedFlatList
      list={list}
      pluralNoun={pluralNoun}
      header={
        <FeedHeader
          title={`Travellers’ ${pluralNoun}`}
          filters={filters}
          onChange={onFiltersChange}
        />
      }
      emptyState={emptyState}
      skeleton={<FeedCardSkeletons />}
      bottomInset={bottomInset}
      renderItem={renderItem}
    />
  );
}

export function ItineraryFeed(props: FeedProps<SharedItinerarySummary>): ReactNode {
  const units = useUnits();
  return (
    <Feed
      {...props}
      pluralNoun="trips"
      addLabel="Share a trip"
      renderItem={(share) => (
        <FeedCard
          item={share}
          cover={{ landscape: share.landscape, category: share.coverCategory }}
          title={share.title}
          subtitle={describeSharedItinerary(share, units)}
          text={share.summary}
          onPress={() => props.onOpen(share.id)}
        />
      )}
    />
  );
}

export function PlaceFeed(props: FeedProps<PlaceSubmission>): ReactNode {
  const units = useUnits();
  return (
    <Feed
      {...props}
      pluralNoun="spots"
      addLabel="Submit a spot"
      renderItem={(place) => (
        <FeedCard
          item={place}
          cover={getPlaceCover(place, 'full')}
          title={place.name}
          subtitle={describePlace(place, units)}
          text={place.description}
          onPress={() => props.onOpen(place.id)}
        />
      )}
    />
  );
}
