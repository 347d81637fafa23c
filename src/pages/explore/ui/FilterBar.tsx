import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { toggleItem } from '@/shared/lib';
import { Chip } from '@/shared/ui';

import { FACILITY_CHIPS } from '../model/facilities';
import type { Filters } from '../model/filters';
import { CategoryChips } from './CategoryChips';

const MAX_LISTED_STATE_COUNT = 2;

type FilterBarProps = {
  filters: Filters;
  onChange: (change: Partial<Filters>) => void;
  onOpenFilters: () => void;
};

export function FilterBar({ filters, onChange, onOpenFilters }: FilterBarProps): ReactNode {
  const { state: states, facility: facilities } = filters;
  const statesLabel =
    states.length > MAX_LISTED_STATE_COUNT ? `${states.length} states` : states.join(', ');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mb-3 grow-0"
      contentContainerClassName="gap-2 px-4 pb-3 pt-2.5"
    >
      <Chip
        isFloating
        role="button"
        label={statesLabel || 'All states'}
        trailingIcon="chevron-down"
        isSelected={states.length > 0}
        onPress={onOpenFilters}
      />
      {filters.bbox && (
        <Chip
          isFloating
          isSelected
          label="This area"
          trailingIcon="close"
          onPress={() => onChange({ bbox: null })}
        />
      )}
      {facilities.map((facility) => (
        <Chip
          key={facility}
          isFloating
          isSelected
          label={FACILITY_CHIPS[facility].label}
          trailingIcon="close"
          onPress={() => onChange({ facility: toggleItem(facilities, facility) })}
        />
      ))}
      <CategoryChips
        isFloating
        categories={filters.category}
        onChange={(category) => onChange({ category })}
      />
    </ScrollView>
  );
}
