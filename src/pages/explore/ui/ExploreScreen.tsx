import { useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';

import { findCoordinates } from '@/entities/place';
import { VoiceSearchButton } from '@/features/voice-input';
import type { ListPlacesSort, PlacePins } from '@/shared/api';
import { Chip, FontScaleLimit, IconButton, SearchField, useTabBarInset } from '@/shared/ui';
import { MapSheet, type MapSheetHandle } from '@/widgets/map-sheet';

import { useMapViewport } from '../model/use-map-viewport';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { ResultList, type ResultListProps } from './ResultList';
import { ResultsHeader } from './ResultsHeader';

export type ExploreScreenProps = ResultListProps & {
  pins: PlacePins | undefined;
  selectedPinId: string | null;
  sort: ListPlacesSort;
  searchFieldRef?: Ref<TextInput>;
  onSelectPin: (placeId: string | null) => void;
  onSortChange: (sort: ListPlacesSort) => void;
};

export function ExploreScreen({
  pins,
  selectedPinId,
  sort,
  searchFieldRef,
  onSelectPin,
  onSortChange,
  ...listProps
}: ExploreScreenProps): ReactNode {
  const { filters, onFiltersChange } = listProps;
  const tabBarInset = useTabBarInset();
  const sheetRef = useRef<MapSheetHandle>(null);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const droppedPin = useMemo(() => findCoordinates(filters.q), [filters.q]);
  const viewport = useMapViewport(filters, pins);

  function openFilterSheet(): void {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  function selectPin(placeId: string | null): void {
    Keyboard.dismiss();
    onSelectPin(placeId);
    if (placeId) sheetRef.current?.snapTo('half');
  }

  return (
    <>
      <MapSheet
        ref={sheetRef}
        bottomInset={tabBarInset}
        map={{
          ...viewport.mapProps,
          overlay: { placePins: pins?.items, selectedPinId, droppedPin },
          accessibilityLabel: 'Map of the places found',
          onPinPress: selectPin,
          onPress: () => selectPin(null),
        }}
        header={
          <FontScaleLimit>
            <View className="px-4">
              <SearchField
                isFloating
                ref={searchFieldRef}
                label="Search places"
                placeholder="Camps, tracks, towns"
                value={filters.q}
                onChangeText={(q) => onFiltersChange({ q })}
                // The keyboard would cover the results at half height.
                onFocus={() => sheetRef.current?.snapTo('expanded')}
                onSubmitEditing={() => sheetRef.current?.snapTo('half')}
                trailing={
                  <>
                    <VoiceSearchButton onTranscript={(q) => onFiltersChange({ q })} />
                    <IconButton
                      icon="tune-variant"
                      label="Filters"
                      variant="tonal"
                      size={38}
                      onPress={openFilterSheet}
                    />
                  </>
                }
              />
            </View>
            <FilterBar
              filters={filters}
              onChange={onFiltersChange}
              onOpenFilters={openFilterSheet}
            />
          </FontScaleLimit>
        }
        mapAction={
          viewport.unsearchedBounds && (
            <Chip
              isFloating
              icon="refresh"
              label="Search this area"
              onPress={() => onFiltersChange({ bbox: viewport.unsearchedBounds })}
            />
          )
        }
        sheetHeader={
          <FontScaleLimit>
            <ResultsHeader filters={filters} pins={pins} sort={sort} onSortChange={onSortChange} />
          </FontScaleLimit>
        }
      >
        <ResultList {...listProps} />
      </MapSheet>
      <FilterSheet
        isOpen={isFilterSheetOpen}
        filters={filters}
        onChange={onFiltersChange}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </>
  );
}
