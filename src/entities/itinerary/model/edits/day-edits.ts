import { createDay } from '../factories';
import type { Itinerary, Stop } from '../itinerary';
import { ItineraryLimitError, normaliseNote } from '../limits';
import { findStop } from '../selectors';
import { insertItem, mergeChanges, replaceDay, replaceDays } from './replace-days';

/** Inserts an empty day at `index`. The default is the end of the itinerary. */
export function addDay(itinerary: Itinerary, index?: number): Itinerary {
  return replaceDays(itinerary, insertItem(itinerary.days, createDay(), index));
}

export function appendDayWithStop(itinerary: Itinerary, stop: Stop): Itinerary {
  return replaceDays(itinerary, [...itinerary.days, createDay({ stops: [stop] })]);
}

/** Inserts a day at `index` that is spent where the previous day ends. */
export function addRestDay(itinerary: Itinerary, index?: number): Itinerary {
  return replaceDays(itinerary, insertItem(itinerary.days, createDay({ isRestDay: true }), index));
}

/** Removes a day with its stops. */
export function removeDay(itinerary: Itinerary, dayId: string): Itinerary {
  const days = itinerary.days.filter((day) => day.id !== dayId);
  if (days.length === 0) throw new ItineraryLimitError('A trip needs at least one day.');
  return replaceDays(itinerary, days);
}

/** `index` is the day's index after the edit. */
export function moveDay(itinerary: Itinerary, dayId: string, index: number): Itinerary {
  const movedDay = itinerary.days.find((day) => day.id === dayId);
  if (!movedDay) return itinerary;
  const otherDays = itinerary.days.filter((day) => day !== movedDay);
  return replaceDays(itinerary, insertItem(otherDays, movedDay, index));
}

/** Ends the day at `afterStopId`, and moves the stops after it to a new following day. */
export function splitDay(itinerary: Itinerary, afterStopId: string): Itinerary {
  const found = findStop(itinerary, afterStopId);
  if (!found || found.stop === found.day.stops.at(-1)) return itinerary;
  const splitIndex = found.stop.order + 1;
  return replaceDay(itinerary, found.day.id, (day) => [
    { ...day, stops: day.stops.slice(0, splitIndex) },
    createDay({ stops: day.stops.slice(splitIndex) }),
  ]);
}

export function keepFirstDays(itinerary: Itinerary, dayCount: number): Itinerary {
  return replaceDays(itinerary, itinerary.days.slice(0, dayCount));
}

/** Has no effect on a day that has stops. */
export function setRestDay(itinerary: Itinerary, dayId: string, isRestDay: boolean): Itinerary {
  return replaceDay(itinerary, dayId, (day) =>
    day.stops.length === 0 ? mergeChanges(day, { isRestDay }) : day,
  );
}

export function setDayNote(itinerary: Itinerary, dayId: string, note: string): Itinerary {
  return replaceDay(itinerary, dayId, (day) => mergeChanges(day, { note: normaliseNote(note) }));
}

export function setDepartureMinute(
  itinerary: Itinerary,
  dayId: string,
  departureMinute: number,
): Itinerary {
  if (!Number.isInteger(departureMinute) || departureMinute < 0 || departureMinute >= 24 * 60) {
    throw new ItineraryLimitError('Choose a time between midnight and 11:59 pm.');
  }
  return replaceDay(itinerary, dayId, (day) => mergeChanges(day, { departureMinute }));
}
