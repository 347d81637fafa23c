import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup, ListRow, Sheet } from '@/shared/ui';

import { DayChips } from '../DayChips';
import type { StopSheetProps } from '../sheet-props';

export function MoveStopSheet({
  isOpen,
  timeline,
  timelineDay,
  timelineStop,
  actions,
}: StopSheetProps): ReactNode {
  const { stop } = timelineStop;
  const { days } = timeline.itinerary;
  const [selectedDayId, setSelectedDayId] = useState(timelineDay.day.id);
  const day = days.find(({ id }) => id === selectedDayId) ?? timelineDay.day;
  const otherStops = day.stops.filter(({ id }) => id !== stop.id);
  const labels = [
    `First on Day ${day.index + 1}`,
    ...otherStops.map(({ name }) => `After ${name}`),
  ];

  return (
    <Sheet isOpen={isOpen} title="Move to a day" subtitle={stop.name} onClose={actions.closeSheet}>
      <View className="-mx-4 -my-1">
        <DayChips days={days} selectedDayId={day.id} onSelect={setSelectedDayId} />
      </View>
      <ListGroup>
        {labels.map((label, index) => (
          <ListRow
            key={index}
            title={label}
            isSelected={day === timelineDay.day && index === stop.order}
            onPress={() => {
              actions.closeSheet();
              actions.moveStop(stop.id, { dayId: day.id, index });
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
