import {
  getNewStopIndex,
  listStops,
  type Itinerary,
  type Stop,
  type StopDestination,
} from '@/entities/itinerary';

/** Returns the day at `dayIndex`, else the first day that needs stops, else the last. */
export function getDefaultDestination(
  { days }: Itinerary,
  dayIndex: number | null,
): StopDestination {
  const selectedDay = dayIndex === null ? undefined : days[dayIndex];
  const emptyDay = days.find((day) => day.stops.length === 0 && !day.isRestDay);
  return { dayId: (selectedDay ?? emptyDay ?? days.at(-1))?.id ?? '' };
}

/** False when the user has already chosen where in a day the stop goes. */
export function canChooseDay({ days }: Itinerary, { index }: StopDestination): boolean {
  return index === undefined && days.length > 1;
}

/** Returns the stops that would be driven before and after a stop added at `destination`. */
export function findAdjacentStops(
  itinerary: Itinerary,
  { dayId, index }: StopDestination,
): { previous?: Stop; next?: Stop } {
  const day = itinerary.days.find(({ id }) => id === dayId);
  if (!day) return {};
  const earlierStopCount = itinerary.days.slice(0, day.index).flatMap(({ stops }) => stops).length;
  const nextIndex = earlierStopCount + (index ?? getNewStopIndex(itinerary, day));
  const stops = listStops(itinerary);
  return { previous: stops[nextIndex - 1], next: stops[nextIndex] };
}

/** Returns "Between Gloucester and Polblue", "After Scone" or "The start of your trip". */
export function describeDestination(itinerary: Itinerary, destination: StopDestination): string {
  const { previous, next } = findAdjacentStops(itinerary, destination);
  if (!previous) return 'The start of your trip';
  return next ? `Between ${previous.name} and ${next.name}` : `After ${previous.name}`;
}
