import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { formatDayDate, formatTotals, type Timeline, type TimelineDay } from '@/entities/itinerary';
import { useUnits } from '@/shared/preferences';
import { Text } from '@/shared/ui';

import { getNight } from '../model/night';
import { getStopDetails } from '../model/stop-details';
import { DetailLine } from './DetailLine';
import { NightDivider } from './NightDivider';
import { OutlineStop } from './OutlineStop';
import { TargetWarnings } from './TargetWarnings';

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

  function renderDay(timelineDay: TimelineDay): ReactElement {
    const { day, date, stops, totals, warnings } = timelineDay;
    const previousNight = getNight(timeline.days[day.index - 1]);
    const emptyLabel = day.isRestDay ? 'Rest day' : 'No stops';
    return (
      <View>
        {previousNight && <NightDivider night={previousNight} />}
        <View className="flex-row flex-wrap items-baseline gap-x-2 pb-[9px] pt-3">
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
        {day.note !== '' && (
          <DetailLine icon="note-text-outline" text={day.note} className="pb-2" />
        )}
        <TargetWarnings target="day" warnings={warnings} />
        {stops.map((timelineStop) => (
          <OutlineStop
            key={timelineStop.stop.id}
            details={getStopDetails(timelineStop, timelineDay)}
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
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-4"
    />
  );
}
