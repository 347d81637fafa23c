import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { shortenPlaceName, type Itinerary } from '@/entities/itinerary';
import { CATEGORIES, CategoryChip, PlaceRow } from '@/entities/place';
import type { Category, PlaceRead } from '@/shared/api';
import { formatDistance, formatDuration, joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import {
  Badge,
  EmptyState,
  ErrorState,
  SectionHeader,
  SkeletonRows,
  useBottomInset,
} from '@/shared/ui';

import { useSuggestions, type Suggestion } from '../../../api/use-suggestions';
import type { SuggestionArea } from '../../../model/suggestion-area';

type SuggestionListProps = {
  itinerary: Itinerary;
  area: SuggestionArea;
  initialCategory?: Category | null;
  header?: ReactNode;
  onSelect: (place: PlaceRead) => void;
};

/** A detour below both limits reads as "On the way". */
const NEGLIGIBLE_DETOUR = { distanceKm: 1, durationMin: 3 };

function describeArea(area: SuggestionArea): string {
  if (area.kind === 'nearby') return `Near ${shortenPlaceName(area.name)}`;
  return area.kind === 'leg' ? 'Along the way' : 'Places to start';
}

function SuggestionBadge({ detour, distanceKm }: Suggestion): ReactNode {
  const units = useUnits();
  if (distanceKm !== undefined) {
    return <Badge label={`${formatDistance(distanceKm, units)} in a straight line`} />;
  }
  if (!detour) return null;
  const label = joinDetails(
    detour.distanceKm >= NEGLIGIBLE_DETOUR.distanceKm &&
      `+${formatDistance(detour.distanceKm, units)}`,
    detour.durationMin >= NEGLIGIBLE_DETOUR.durationMin && `+${formatDuration(detour.durationMin)}`,
  );
  return label ? (
    <Badge tone="accent" label={label} />
  ) : (
    <Badge tone="success" label="On the way" />
  );
}

export function SuggestionList({
  itinerary,
  area,
  initialCategory = null,
  header,
  onSelect,
}: SuggestionListProps): ReactNode {
  const paddingBottom = useBottomInset(16);
  const [category, setCategory] = useState(initialCategory);
  const {
    data: suggestions,
    isPending,
    error,
    refetch,
  } = useSuggestions(itinerary, area, category);
  const categories = [...new Set([initialCategory ?? [], CATEGORIES].flat())];

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      {header}
      <SectionHeader title={describeArea(area)} className="px-4 pt-1" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-1.5 px-4 py-2.5">
          {categories.map((option) => (
            <CategoryChip
              key={option}
              category={option}
              isSelected={option === category}
              onPress={() => setCategory(option === category ? null : option)}
            />
          ))}
        </View>
      </ScrollView>
      <View className="gap-2.5 px-4" style={{ paddingBottom }}>
        {isPending && <SkeletonRows />}
        {error && !suggestions && (
          <ErrorState
            isCompact
            error={error}
            offlineMessage="Finding places needs a signal. Pins and coordinates work without one."
            onRetry={() => void refetch()}
          />
        )}
        {suggestions?.length === 0 && (
          <EmptyState
            title="Nothing close by"
            message="Try another kind of place, or search by name."
          />
        )}
        {suggestions?.map((suggestion) => (
          <PlaceRow
            key={suggestion.place.id}
            place={suggestion.place}
            badge={
              <>
                <SuggestionBadge {...suggestion} />
                {suggestion.place.track && <Badge icon="car-estate" label="Drive this track" />}
              </>
            }
            onPress={() => onSelect(suggestion.place)}
          />
        ))}
      </View>
    </BottomSheetScrollView>
  );
}
