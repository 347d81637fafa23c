import type { PlanRequest, RoadPreference } from '@/shared/api';

import { createItineraryFromPlan, createStop, type PlanContent } from '../factories';
import { itinerarySchema, type Itinerary } from '../itinerary';
import {
  ItineraryLimitError,
  MAX_TITLE_LENGTH,
  normaliseNote,
  removeLoneSurrogates,
} from '../limits';
import { findStop, listStops } from '../selectors';
import type { WarningFix } from '../timeline/timeline';
import { setDepartureMinute, splitDay } from './day-edits';
import { mergeChanges, replaceDays } from './replace-days';
import { addStop } from './stop-edits';
import { getOppositeDirection, getTrackDirections, setTrackDirections } from './track-directions';

export function setTitle(itinerary: Itinerary, title: string): Itinerary {
  const normalisedTitle = removeLoneSurrogates(title).trim().replace(/\s+/g, ' ');
  if (normalisedTitle.length === 0 || normalisedTitle.length > MAX_TITLE_LENGTH) {
    throw new ItineraryLimitError('Give your trip a name of up to 80 characters.');
  }
  return mergeChanges(itinerary, { title: normalisedTitle });
}

export function setNotes(itinerary: Itinerary, notes: string): Itinerary {
  return mergeChanges(itinerary, { notes: normaliseNote(notes) });
}

/** `startDate` is a calendar date, `YYYY-MM-DD`, or null to remove the dates. */
export function setStartDate(itinerary: Itinerary, startDate: string | null): Itinerary {
  const isValid = itinerarySchema.shape.startDate.safeParse(startDate).success;
  if (!isValid || (startDate !== null && !startDate.startsWith('20'))) {
    throw new ItineraryLimitError('Choose a start date between the years 2000 and 2099.');
  }
  return mergeChanges(itinerary, { startDate });
}

export function setRoadPreference(itinerary: Itinerary, roadPreference: RoadPreference): Itinerary {
  return mergeChanges(itinerary, { roadPreference });
}

/** Reverses the route. Each day covers the same road as before, so every night stays where it is. */
export function reverseItinerary(itinerary: Itinerary): Itinerary {
  const remainingStops = listStops(itinerary).reverse();
  const stopCount = remainingStops.length;
  const days = [...itinerary.days].reverse().map((day) => {
    if (day.stops.length === 0) return day;
    // The first driven day also holds the start of the trip, which the last one gives up.
    const startCount = remainingStops.length === stopCount ? 1 : 0;
    return { ...day, stops: remainingStops.splice(0, day.stops.length + startCount) };
  });
  const directions = [...getTrackDirections(itinerary)].map(
    ([stopId, direction]) => [stopId, getOppositeDirection(direction)] as const,
  );
  return setTrackDirections(replaceDays(itinerary, days), new Map(directions));
}

/** Replaces the title, days and road preference with those of `plan`. Keeps dates and notes. */
export function replaceWithPlan(
  itinerary: Itinerary,
  plan: PlanContent,
  planRequest: PlanRequest,
): Itinerary {
  const { title, days, roadPreference } = createItineraryFromPlan(plan);
  return { ...itinerary, title, days, roadPreference, planRequest };
}

export function applyWarningFix(itinerary: Itinerary, fix: WarningFix): Itinerary {
  switch (fix.kind) {
    case 'leaveEarlier':
      return setDepartureMinute(itinerary, fix.dayId, fix.departureMinute);
    case 'splitDay':
      return splitDay(itinerary, fix.afterStopId);
    case 'addFuelStop': {
      const found = findStop(itinerary, fix.beforeStopId);
      if (!found) return itinerary;
      const destination = { dayId: found.day.id, index: found.stop.order };
      const result = addStop(itinerary, createStop(fix.place), destination);
      return setTrackDirections(result, getTrackDirections(itinerary));
    }
  }
}
