import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ListPlacesSort, PlacePins } from '@/shared/api';
import { SortMenu } from '@/shared/forms';
import { Text } from '@/shared/ui';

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
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2">
      <View className="flex-1">
        <Text role="heading" variant="section" numberOfLines={2}>
          {buildResultsTitle(filters)}
        </Text>
        {pins && (
          <Text aria-live="polite" variant="caption" color="textSecondary">
            {formatResultCount(pins)}
          </Text>
        )}
      </View>
      <SortMenu labels={SORT_LABELS} sort={sort} onChange={onSortChange} />
    </View>
  );
}
