import type { ReactNode } from 'react';

import { formatClockTime, splitDay } from '@/entities/itinerary';
import { CATEGORY_ICONS } from '@/entities/place';
import { joinDetails } from '@/shared/lib';
import { useUnits } from '@/shared/preferences';
import { ListGroup, ListRow, Sheet } from '@/shared/ui';
import { describeCategory } from '@/widgets/route-overview';

import type { DaySheetProps } from '../sheet-props';

export function SplitDaySheet({ isOpen, timelineDay, actions }: DaySheetProps): ReactNode {
  const units = useUnits();
  const { day, stops, departure } = timelineDay;
  return (
    <Sheet
      isOpen={isOpen}
      title={`Split Day ${day.index + 1}`}
      subtitle="The later stops move to a new day."
      onClose={actions.closeSheet}
    >
      <ListGroup title="Spend the night at">
        {stops.slice(0, -1).map(({ stop, arrival }) => (
          <ListRow
            key={stop.id}
            icon={CATEGORY_ICONS[stop.category]}
            title={stop.name}
            subtitle={joinDetails(
              describeCategory(stop, units),
              arrival && `Arrive ${formatClockTime(arrival, departure)}`,
            )}
            onPress={() =>
              actions.closeAndEdit((itinerary) => splitDay(itinerary, stop.id), {
                message: 'Day split in two',
              })
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
