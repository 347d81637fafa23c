import type { ReactNode } from 'react';

import { moveDay, type Day } from '@/entities/itinerary';
import { ListGroup, ListRow, Sheet } from '@/shared/ui';

import type { DaySheetProps } from '../sheet-props';

function describePrecedingDay(day: Day | undefined): string {
  if (!day) return 'At the start of the trip';
  const lastStop = day.stops.at(-1);
  if (lastStop) return `After ${lastStop.name}`;
  return day.isRestDay ? 'After a rest day' : 'After a day with no stops';
}

export function MoveDaySheet({
  isOpen,
  timeline,
  timelineDay: { day },
  actions,
}: DaySheetProps): ReactNode {
  const { days } = timeline.itinerary;
  const otherDays = days.filter(({ id }) => id !== day.id);

  function moveToIndex(index: number): void {
    actions.closeAndEdit((itinerary) => moveDay(itinerary, day.id, index), {
      message: `Day ${day.index + 1} is now Day ${index + 1}`,
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={`Move Day ${day.index + 1}`}
      subtitle="Its stops and note move with it."
      onClose={actions.closeSheet}
    >
      <ListGroup>
        {days.map(({ index }) => (
          <ListRow
            key={index}
            title={`Day ${index + 1}`}
            subtitle={describePrecedingDay(otherDays[index - 1])}
            isSelected={index === day.index}
            onPress={() => moveToIndex(index)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
