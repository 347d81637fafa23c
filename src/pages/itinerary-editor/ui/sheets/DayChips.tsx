import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Day } from '@/entities/itinerary';
import { Chip } from '@/shared/ui';

type DayChipsProps = { days: Day[]; selectedDayId: string; onSelect: (dayId: string) => void };

/** The width of the earlier chips that stays visible beside the selected one. */
const LEADING_WIDTH = 120;

export function DayChips({ days, selectedDayId, onSelect }: DayChipsProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: nativeEvent.layout.x - LEADING_WIDTH, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label="Day" className="flex-row gap-1.5 px-4 py-1">
        {days.map(({ id, index }) => (
          <Chip
            key={id}
            role="radio"
            label={`Day ${index + 1}`}
            isSelected={id === selectedDayId}
            onLayout={id === selectedDayId ? revealChip : undefined}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
