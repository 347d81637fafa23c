import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PagedFlatList, type PagedList } from '@/entities/community';
import { chooseStateCover, PlaceRow, StateChips } from '@/entities/place';
import type { PlaceSubmission, SharedItinerarySummary } from '@/shared/api';
import { Button, Chip, EmptyState, Text, useTabBarInset } from '@/shared/ui';

import type { FeedFilters } from '../model/feed-filters';
import { SharedItineraryCard } from './SharedItineraryCard';

const SORT_OPTIONS = [
  { sort: 'newest', label: 'Newest', icon: 'clock-outline' },
  { sort: 'topRated', label: 'Top rated', icon: 'star-outline' },
] as const;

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
  const header = (
    <View className="gap-2 pb-1">
      <StateChips
        states={filters.state}
        onChange={(state) => onFiltersChange({ ...filters, state })}
      />
      <View role="radiogroup" aria-label="Sort by" className="flex-row flex-wrap gap-1.5">
        {SORT_OPTIONS.map(({ sort, ...chip }) => (
          <Chip
            key={sort}
            {...chip}
            role="radio"
            isSelected={sort === filters.sort}
            onPress={() => onFiltersChange({ ...filters, sort })}
          />
        ))}
      </View>
    </View>
  );
  const emptyState = (
    <EmptyState
      cover={chooseStateCover(filters.state)}
      title={`No ${pluralNoun} ${isFiltered ? `in ${filters.state.join(' or ')} ` : ''}yet`}
      message="Know a good one? Be the first to pass it on."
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
      header={header}
      emptyState={emptyState}
      bottomInset={bottomInset}
      renderItem={renderItem}
    />
  );
}

export function ItineraryFeed(props: FeedProps<SharedItinerarySummary>): ReactNode {
  return (
    <Feed
      {...props}
      pluralNoun="trips"
      addLabel="Share a trip"
      renderItem={(share) => (
        <SharedItineraryCard share={share} onPress={() => props.onOpen(share.id)} />
      )}
    />
  );
}

export function PlaceFeed(props: FeedProps<PlaceSubmission>): ReactNode {
  return (
    <Feed
      {...props}
      pluralNoun="spots"
      addLabel="Submit a spot"
      renderItem={(place) => (
        <PlaceRow
          place={place}
          onPress={() => props.onOpen(place.id)}
          badge={
            place.author && (
              <Text variant="label" color="textSecondary">{`by ${place.author.displayName}`}</Text>
            )
          }
        />
      )}
    />
  );
}
