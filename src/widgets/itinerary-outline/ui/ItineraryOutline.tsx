import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { formatDayDate, formatTotals, type Timeline, type TimelineDay } from '@/entities/itinerary';
import { useUnits } from '@/shared/preferences';
import { Text } from '@/shared/ui';

import { OutlineStop } from './OutlineStop';

type ItineraryOutlineProps = {
  timeline: Timeline;
  header?: ReactElement;
  footer?: ReactElement;
  onPlacePress: (placeId: string) => void;
};

/** A read-only, scrolling list of an itinerary's days, stops and legs. */
export function ItineraryOutline({
  timeline,
  header,
  footer,
  onPlacePress,
}: ItineraryOutlineProps): ReactNode {
  const units = useUnits();

  function renderDay({ day, date, stops, totals }: TimelineDay): ReactElement {
    const emptyLabel = day.isRestDay ? 'Rest day' : 'No stops';
    return (
      <View className="pt-3">
        <View className="flex-row flex-wrap items-baseline gap-x-2 pb-2">
          <Text role="heading" variant="section">{`Day ${day.index + 1}`}</Text>
          <Text color="textSecondary" className="grow">
            {date && formatDayDate(date, 'short')}
          </Text>
          {!timeline.isRouting && (
            <Text variant="label" color="textSecondary">
              {stops.length === 0 ? emptyLabel : formatTotals(totals, units)}
            </Text>
          )}
        </View>
        {day.note !== '' && <Text className="pb-2">{day.note}</Text>}
        {stops.map((timelineStop) => (
          <OutlineStop
            key={timelineStop.stop.id}
            timelineStop={timelineStop}
            onPlacePress={onPlacePress}
          />
        ))}
      </View>
    );
  }

  return (
    <FlatList
      data={timeline.days}
      keyExtractor={({ day }) => day.id}
      renderItem={({ item }) => renderDay(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-4"
    />
  );
}
