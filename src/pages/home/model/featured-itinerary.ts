import dayjs from 'dayjs';

import type { Itinerary } from '@/entities/itinerary';
import { formatCount } from '@/shared/lib';

export type FeaturedItinerary = { itinerary: Itinerary; badge: string; timing: string };

/** Returns the itinerary in progress on `today`, else the next to start, else the first listed. */
export function chooseFeaturedItinerary(
  itineraries: Itinerary[],
  today: string,
): FeaturedItinerary | null {
  const [next] = itineraries
    .flatMap((itinerary) =>
      itinerary.startDate
        ? { itinerary, daysUntilStart: dayjs(itinerary.startDate).diff(today, 'day') }
        : [],
    )
    .filter(({ itinerary, daysUntilStart }) => daysUntilStart + itinerary.days.length > 0)
    .sort((left, right) => left.daysUntilStart - right.daysUntilStart);

  if (!next) {
    const [itinerary] = itineraries;
    return itinerary
      ? { itinerary, badge: 'Keep planning', timing: formatCount(itinerary.days.length, 'day') }
      : null;
  }
  const { itinerary, daysUntilStart } = next;
  if (daysUntilStart <= 0) {
    return {
      itinerary,
      badge: 'On the road',
      timing: `Day ${1 - daysUntilStart} of ${itinerary.days.length}`,
    };
  }
  return {
    itinerary,
    badge: 'Next trip',
    timing: daysUntilStart === 1 ? 'Tomorrow' : `In ${daysUntilStart} days`,
  };
}
