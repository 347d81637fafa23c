import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { StateChips } from '@/entities/place';
import { Facility } from '@/shared/api';
import { toggleItem } from '@/shared/lib';
import { Button, Chip, Sheet, Text } from '@/shared/ui';

import { FACILITY_CHIPS } from '../model/facilities';
import { buildClearingChange, type Filters } from '../model/filters';
import { CategoryChips } from './CategoryChips';

type FilterSheetProps = {
  isOpen: boolean;
  filters: Filters;
  onChange: (change: Partial<Filters>) => void;
  onClose: () => void;
};

function FilterGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2">
      <Text role="heading" variant="card">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function FilterSheet({ isOpen, filters, onChange, onClose }: FilterSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title="Filters" onClose={onClose}>
      <FilterGroup title="States">
        <StateChips states={filters.state} onChange={(state) => onChange({ state })} />
      </FilterGroup>
      <FilterGroup title="Categories">
        <View className="flex-row flex-wrap gap-2">
          <CategoryChips
            categories={filters.category}
            onChange={(category) => onChange({ category })}
          />
        </View>
      </FilterGroup>
      <FilterGroup title="Facilities">
        <View className="flex-row flex-wrap gap-2">
          {Object.values(Facility).map((facility) => (
            <Chip
              key={facility}
              {...FACILITY_CHIPS[facility]}
              isSelected={filters.facility.includes(facility)}
              onPress={() => onChange({ facility: toggleItem(filters.facility, facility) })}
            />
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          Shows only the places where a facility is recorded.
        </Text>
      </FilterGroup>
      <View className="flex-row gap-2.5">
        <Button
          label="Clear all"
          variant="outline"
          onPress={() => onChange(buildClearingChange(['state', 'category', 'facility', 'bbox']))}
        />
        <Button label="Show places" className="flex-1" onPress={onClose} />
      </View>
    </Sheet>
  );
}
