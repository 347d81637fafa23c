import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StateChips } from '@/entities/place';
import type { FeedSort } from '@/shared/api';
import { SortMenu } from '@/shared/forms';
import { Text } from '@/shared/ui';

import type { FeedFilters } from '../model/feed-filters';

const SORT_LABELS: Record<FeedSort, string> = { newest: 'Newest', topRated: 'Top rated' };

type FeedHeaderProps = {
  title: string;
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
};

export function FeedHeader({ title, filters, onChange }: FeedHeaderProps): ReactNode {
  return (
    <View className="-mb-2 gap-1">
      <StateChips states={filters.state} onChange={(state) => onChange({ ...filters, state })} />
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="section" className="flex-1">
          {title}
        </Text>
        <SortMenu
          labels={SORT_LABELS}
          sort={filters.sort}
          onChange={(sort) => onChange({ ...filters, sort })}
        />
      </View>
    </View>
  );
}
