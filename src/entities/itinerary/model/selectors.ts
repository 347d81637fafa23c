import type { State } from '@/shared/api';

import type { Day, Itinerary, Stop } from './itinerary';

export function listStops(itinerary: Itinerary): Stop[] {
  return itinerary.days.flatMap((day) => day.stops);
}

export function countStops(itinerary: Itinerary): number {
  return itinerary.days.reduce((stopCount, day) => stopCount + day.stops.length, 0);
}

export function findStop(itinerary: Itinerary, stopId: string): { day: Day; stop: Stop } | null {
  for (const day of itinerary.days) {
    const stop = day.stops.find(({ id }) => id === stopId);
    if (stop) return { day, stop };
  }
  return null;
}

export function isOvernightCategory({ category }: Stop): boolean {
  return category === 'campsite' || category === 'town';
}

/**
 * Returns the index at which a new stop joins `day`. That is the end, unless the day drives to a
 * campsite or town from which a later day continues: then that stays the overnight stop.
 */
export function getNewStopIndex(itinerary: Itinerary, { stops }: Day): number {
  const lastStop = stops.at(-1);
  const innerStops = listStops(itinerary).slice(1, -1);
  const keepsLastStop = lastStop && innerStops.includes(lastStop) && isOvernightCategory(lastStop);
  return keepsLastStop ? stops.length - 1 : stops.length;
}

/** Returns the states that the stops lie in, in the order first visited. */
export function listStates(itinerary: Itinerary): State[] {
  return [...new Set(listStops(itinerary).flatMap((stop) => stop.state ?? []))];
}
