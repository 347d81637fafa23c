import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListPlacesSort, type PlacePins } from '@/shared/api';
import { Icon, MenuSheet, Text, Touchable } from '@/shared/ui';

import { buildResultsTitle, formatResultCount } from '../lib/describe-results';
import type { Filters } from '../model/filters';

const SORT_LABELS: Record<ListPlacesSort, string> = {
  relevance: 'Best match',
  rating: 'Top rated',
};

type ResultsHeaderProps = {
  filters: Filters;
  pins: PlacePins | undefined;
  sort: ListPlacesSort;
  onSortChange: (sort: ListPlacesSort) => void;
};

export function ResultsHeader({
  filters,
  pins,
  sort,
  onSortChange,
}: ResultsHeaderProps): ReactNode {
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2">
      <View className="flex-1">
        <Text role="heading" variant="section" numberOfLines={1}>
          {buildResultsTitle(filters)}
        </Text>
        {pins && (
          <Text aria-live="polite" variant="caption" color="textSecondary">
            {formatResultCount(pins)}
          </Text>
        )}
      </View>
      <Touchable
        aria-label={`Sort: ${SORT_LABELS[sort]}`}
        className="min-h-11 flex-row items-center gap-0.5"
        onPress={() => setIsChoosingSort(true)}
      >
        <Text variant="label" weight="semibold" color="textSecondary">
          {SORT_LABELS[sort]}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <MenuSheet
        isOpen={isChoosingSort}
        title="Sort by"
        items={Object.values(ListPlacesSort).map((option) => ({
          title: SORT_LABELS[option],
          isSelected: option === sort,
          onPress: () => onSortChange(option),
        }))}
        onClose={() => setIsChoosingSort(false)}
      />
    </View>
  );
}
