import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatMinuteOfDay, setDepartureMinute } from '@/entities/itinerary';
import { Button, Chip, FontScaleLimit, SegmentedControl, Sheet } from '@/shared/ui';

import type { DaySheetProps } from '../sheet-props';

const MINUTES_PER_HALF_DAY = 12 * 60;
const HOURS = Array.from({ length: 12 }, (_, hour) => hour);
const HALF_DAY_OPTIONS = [
  { value: 0, label: 'Morning' },
  { value: MINUTES_PER_HALF_DAY, label: 'Afternoon' },
];

export function DepartureSheet({ isOpen, timelineDay, actions }: DaySheetProps): ReactNode {
  const { day, origin } = timelineDay;
  const [departureMinute, setSelectedMinute] = useState(day.departureMinute);
  const minuteOfHalfDay = departureMinute % MINUTES_PER_HALF_DAY;
  const halfDayStart = departureMinute - minuteOfHalfDay;
  const minuteOfHour = departureMinute % 60;
  const hourStart = departureMinute - minuteOfHour;
  const startStop = origin ?? day.stops[0];

  function saveDeparture(): void {
    actions.closeAndEdit((itinerary) => setDepartureMinute(itinerary, day.id, departureMinute));
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={`Start of Day ${day.index + 1}`}
      subtitle={startStop && `Local time at ${startStop.name}`}
      onClose={actions.closeSheet}
    >
      <FontScaleLimit>
        <SegmentedControl
          label="Part of the day"
          options={HALF_DAY_OPTIONS}
          value={halfDayStart}
          onChange={(start) => setSelectedMinute(start + minuteOfHalfDay)}
        />
        <View role="radiogroup" aria-label="Hour" className="flex-row flex-wrap gap-2">
          {HOURS.map((hour) => halfDayStart + hour * 60).map((start) => (
            <Chip
              key={start}
              role="radio"
              label={formatMinuteOfDay(start).replace(':00', '')}
              isSelected={start === hourStart}
              isCompact
              className="grow basis-[22%]"
              onPress={() => setSelectedMinute(start + minuteOfHour)}
            />
          ))}
        </View>
        <SegmentedControl
          label="Minutes"
          options={[0, 15, 30, 45].map((minute) => ({
            value: hourStart + minute,
            label: formatMinuteOfDay(hourStart + minute).replace(/\s[ap]m/, ''),
          }))}
          value={departureMinute}
          onChange={setSelectedMinute}
        />
      </FontScaleLimit>
      <Button label={`Leave at ${formatMinuteOfDay(departureMinute)}`} onPress={saveDeparture} />
    </Sheet>
  );
}
