import type { ReactNode } from 'react';

import { setStartDate, StartDatePickerSheet } from '@/entities/itinerary';

import type { ItinerarySheetProps } from '../sheet-props';

export function StartDateSheet({ isOpen, timeline, actions }: ItinerarySheetProps): ReactNode {
  return (
    <StartDatePickerSheet
      isOpen={isOpen}
      startDate={timeline.itinerary.startDate}
      onChange={(startDate) => actions.applyEdit((itinerary) => setStartDate(itinerary, startDate))}
      onClose={actions.closeSheet}
    />
  );
}
