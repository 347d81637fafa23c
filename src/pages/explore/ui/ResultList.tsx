import { useScrollToTop } from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PlaceRow, type PlaceSearch } from '@/entities/place';
import type { PlaceRead } from '@/shared/api';
import {
  Badge,
  EmptyState,
  ErrorState,
  IconButton,
  Notice,
  SkeletonRows,
  useTabBarInset,
} from '@/shared/ui';

import { describeNoMatch } from '../lib/describe-results';
import { buildClearingChange, type Filters } from '../model/filters';

type RowHandlers = {
  onOpenPlace: (place: PlaceRead) => void;
  onAddPlace: (place: PlaceRead) => void;
};

type ResultRowProps = RowHandlers & {
  place: PlaceRead;
  dayLabel: string | undefined;
  isSelected: boolean;
};

const ResultRow = memo(function ResultRow({
  place,
  dayLabel,
  isSelected,
  onOpenPlace,
  onAddPlace,
}: ResultRowProps): ReactNode {
  return (
    <PlaceRow
      place={place}
      onPress={() => onOpenPlace(place)}
      badge={
        <>
          {isSelected && <Badge label="Selected" icon="map-marker" tone="accent" />}
          {dayLabel !== undefined && <Badge label={dayLabel} tone="success" />}
        </>
      }
      trailing={
        <IconButton
          icon={dayLabel ? 'check' : 'plus'}
          label={`Add ${place.name} to itinerary`}
          variant={dayLabel ? 'success' : 'outline'}
          size={36}
          onPress={() => onAddPlace(place)}
        />
      }
    />
  );
});

export type ResultListProps = RowHandlers & {
  filters: Filters;
  search: PlaceSearch;
  /** The place whose pin was pressed. It is listed first. */
  selectedPlace: PlaceRead | undefined;
  dayLabels: Map<string, string>;
  onFiltersChange: (change: Partial<Filters>) => void;
};

function EmptyResults({ filters, search, onFiltersChange }: ResultListProps): ReactNode {
  if (search.error)
    return <ErrorState isCompact error={search.error} onRetry={search.retrySearch} />;
  if (search.isLoading) return <SkeletonRows />;
  const { message, clearLabel, clearedNames } = describeNoMatch(filters, search.blockingFilters);
  return (
    <EmptyState
      title="No places found"
      message={message}
      action={{
        label: clearLabel,
        onPress: () => onFiltersChange(buildClearingChange(clearedNames)),
      }}
    />
  );
}

export function ResultList(props: ResultListProps): ReactNode {
  const { search, selectedPlace, dayLabels, onOpenPlace, onAddPlace } = props;
  const listRef = useRef<FlatList<PlaceRead>>(null);
  useScrollToTop(listRef);
  const tabBarInset = useTabBarInset();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const places = useMemo(
    () =>
      selectedPlace
        ? [selectedPlace, ...search.places.filter(({ id }) => id !== selectedPlace.id)]
        : search.places,
    [search.places, selectedPlace],
  );

  const firstPlaceId = places[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstPlaceId, selectedPlace?.id, props.filters]);

  return (
    <FlatList
      ref={listRef}
      role="list"
      aria-label="Places"
      data={places}
      renderItem={({ item }) => (
        <ResultRow
          place={item}
          dayLabel={dayLabels.get(item.id)}
          isSelected={item === selectedPlace}
          onOpenPlace={onOpenPlace}
          onAddPlace={onAddPlace}
        />
      )}
      windowSize={7}
      onEndReached={search.loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: 10,
        paddingHorizontal: 16,
        paddingBottom: Math.max(tabBarInset, keyboardHeight + 16),
      }}
      ListEmptyComponent={<EmptyResults {...props} />}
      ListFooterComponent={
        search.error && places.length > 0 ? (
          <Notice
            message="More places didn’t load."
            action={{ label: 'Try again', onPress: search.retrySearch }}
          />
        ) : null
      }
    />
  );
}
