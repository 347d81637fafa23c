import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { STATES, usePlaceSearch } from '@/entities/place';
import { AddToItinerarySheet, usePlaceDayLabels } from '@/features/add-to-itinerary';
import {
  getGetPlaceQueryKey,
  useGetPlace,
  useIsOffline,
  type ListPlacesSort,
  type PlaceRead,
  type State,
} from '@/shared/api';

import {
  applyFilterChange,
  buildSearchParams,
  EMPTY_FILTERS,
  type Filters,
} from '../model/filters';
import { usePlacePins } from '../model/use-place-pins';
import { ExploreScreen } from './ExploreScreen';
import { OfflineExplorePage } from './OfflineExplorePage';

type ExploreParams = { states?: State[]; query?: string; focusSearch?: boolean } | undefined;

function createFilters(params: ExploreParams): Filters {
  // In a link, `states` is a comma-separated string, which `includes` searches just as well.
  const state = STATES.filter((candidate) => params?.states?.includes(candidate));
  return { ...EMPTY_FILTERS, q: params?.query ?? '', state };
}

export function ExplorePage({ route: { params } }: StaticScreenProps<ExploreParams>): ReactNode {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const searchFieldRef = useRef<TextInput>(null);
  const [filters, setFilters] = useState(() => createFilters(params));
  const [sort, setSort] = useState<ListPlacesSort>('relevance');
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const [placeToAdd, setPlaceToAdd] = useState<PlaceRead | null>(null);

  // The tab stays mounted, so each navigation to it with parameters starts a new search.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setFilters(createFilters(params));
    setSelectedPinId(null);
  }
  useEffect(() => {
    if (params?.focusSearch) searchFieldRef.current?.focus();
  }, [params]);

  const searchParams = buildSearchParams(filters);
  const search = usePlaceSearch({ ...searchParams, sort });
  const { pins, refetchPins } = usePlacePins(searchParams);
  const selectedPlace = useGetPlace(selectedPinId ?? '', {
    query: {
      enabled: selectedPinId !== null,
      placeholderData: search.places.find(({ id }) => id === selectedPinId),
    },
  }).data;
  const dayLabels = usePlaceDayLabels();
  const isOffline = useIsOffline();

  const openPlace = useCallback(
    (place: PlaceRead) => {
      Keyboard.dismiss();
      // Place Detail then renders without waiting for a request.
      queryClient.setQueryData<PlaceRead>(getGetPlaceQueryKey(place.id), (cached) =>
        cached ? undefined : place,
      );
      navigation.navigate('PlaceDetail', { placeId: place.id });
    },
    [navigation, queryClient],
  );
  const addPlace = useCallback((place: PlaceRead) => {
    Keyboard.dismiss();
    setPlaceToAdd(place);
  }, []);

  function changeFilters(change: Partial<Filters>): void {
    setFilters((current) => applyFilterChange(current, change));
    setSelectedPinId(null);
  }

  function retrySearch(): void {
    search.retrySearch();
    refetchPins();
  }

  return (
    <>
      {/* The search stays mounted while offline, to keep its viewport and scroll position. */}
      <View aria-hidden={isOffline} collapsable={false} className="flex-1">
        <ExploreScreen
          filters={filters}
          search={{ ...search, retrySearch }}
          pins={pins}
          sort={sort}
          selectedPinId={selectedPinId}
          selectedPlace={selectedPlace}
          dayLabels={dayLabels}
          searchFieldRef={searchFieldRef}
          onFiltersChange={changeFilters}
          onSortChange={setSort}
          onSelectPin={setSelectedPinId}
          onOpenPlace={openPlace}
          onAddPlace={addPlace}
        />
      </View>
      {isOffline && (
        <View style={StyleSheet.absoluteFill}>
          <OfflineExplorePage />
        </View>
      )}
      <AddToItinerarySheet place={placeToAdd} onClose={() => setPlaceToAdd(null)} />
    </>
  );
}
