import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ListPlacesParams, PlaceRead } from '@/shared/api';
import { EmptyState, ErrorState, SearchField, SkeletonRows, useBottomInset } from '@/shared/ui';

import { usePlaceSearch } from '../api/use-place-search';
import { PlaceRow } from './PlaceRow';

export type PlaceSearchListProps = {
  onSelect: (place: PlaceRead) => void;
  /** Selects the places that are suggested before anything is typed. */
  suggestionParams?: ListPlacesParams;
  /** Replaces the suggestions. */
  idleContent?: ReactNode;
  /** Replaces the results for `text` unless it returns null. */
  renderTextContent?: (text: string) => ReactNode;
};

function PlaceResults({
  params,
  onSelect,
}: {
  params: ListPlacesParams;
  onSelect: (place: PlaceRead) => void;
}): ReactNode {
  const { places, isLoading, error, loadNextPage, retrySearch } = usePlaceSearch(params);
  const paddingBottom = useBottomInset(16);
  if (error && places.length === 0)
    return (
      <ErrorState
        isCompact
        error={error}
        onRetry={retrySearch}
        offlineMessage="Searching for places needs a signal."
      />
    );
  return (
    <BottomSheetFlatList<PlaceRead>
      data={places}
      renderItem={({ item }) => <PlaceRow place={item} onPress={() => onSelect(item)} />}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 10, paddingHorizontal: 16, paddingBottom }}
      ListEmptyComponent={
        isLoading ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            title="No places found"
            message="Check the spelling, or try a nearby town or park."
          />
        )
      }
    />
  );
}

/** A search field above its results, for a full-height sheet. */
export function PlaceSearchList({
  onSelect,
  suggestionParams = {},
  idleContent,
  renderTextContent,
}: PlaceSearchListProps): ReactNode {
  const [text, setText] = useState('');
  const isIdle = text.trim() === '';
  const customContent = isIdle ? idleContent : renderTextContent?.(text);
  return (
    <>
      <View className="px-4 pb-3">
        <SearchField
          label="Search places"
          placeholder="Camps, tracks, towns"
          value={text}
          onChangeText={setText}
        />
      </View>
      {customContent || (
        <PlaceResults params={isIdle ? suggestionParams : { q: text }} onSelect={onSelect} />
      )}
    </>
  );
}
