import type { StopDestination, Timeline, TimelineDay, TimelineStop } from '@/entities/itinerary';
import type { Coordinates } from '@/shared/api';

import type { EditorActions } from '../../model/editor-actions';

export type ItinerarySheetProps = {
  isOpen: boolean;
  timeline: Timeline;
  isDraft: boolean;
  actions: EditorActions;
};

export type DaySheetProps = ItinerarySheetProps & { timelineDay: TimelineDay };

export type StopSheetProps = DaySheetProps & { timelineStop: TimelineStop };

export type DestinationSheetProps = ItinerarySheetProps & {
  destination: StopDestination;
  /** Where the map was pressed. */
  position?: Coordinates;
};
