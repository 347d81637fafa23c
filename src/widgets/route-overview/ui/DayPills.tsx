import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, FontScaleLimit, IconButton } from '@/shared/ui';

type DayPillsProps = {
  dayCount: number;
  /** Null selects all days. */
  selectedDayIndex: number | null;
  onSelectDay: (dayIndex: number | null) => void;
  onBack: () => void;
  onAddDay?: () => void;
};

const BUTTON_RADIUS = 20;

/** The back button and day tabs that float above a route's map. */
export function DayPills({
  dayCount,
  selectedDayIndex,
  onSelectDay,
  onBack,
  onAddDay,
}: DayPillsProps): ReactNode {
  const listRef = useRef<FlatList<number | null>>(null);
  const animated = !useReducedMotion();
  const dayIndexes = [null, ...Array.from({ length: dayCount }, (_, index) => index)];

  useEffect(() => {
    const index = selectedDayIndex === null ? 0 : selectedDayIndex + 1;
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
  }, [selectedDayIndex, animated]);

  return (
    <View className={`-my-2.5 flex-row items-center pl-4 ${onAddDay ? 'pr-4' : ''}`}>
      <IconButton
        icon="chevron-left"
        label="Back"
        variant="floating"
        className="z-10"
        onPress={onBack}
      />
      {/* The list reaches the centre of each round button, so that the tabs scroll under it. */}
      <FlatList
        ref={listRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        windowSize={5}
        style={{ marginLeft: -BUTTON_RADIUS, marginRight: onAddDay ? -BUTTON_RADIUS : 0 }}
        contentContainerClassName="gap-1.5 px-[26px] py-3"
        data={dayIndexes}
        keyExtractor={String}
        renderItem={({ item: dayIndex }) => (
          <FontScaleLimit>
            <Chip
              role="tab"
              isFloating
              label={dayIndex === null ? 'All' : `Day ${dayIndex + 1}`}
              isSelected={dayIndex === selectedDayIndex}
              onPress={() => onSelectDay(dayIndex)}
            />
          </FontScaleLimit>
        )}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: (index - 1) * averageItemLength, animated })
        }
      />
      {onAddDay && <IconButton icon="plus" label="Add day" variant="floating" onPress={onAddDay} />}
    </View>
  );
}
