import type { Category, Landscape } from '@/shared/api';

import type { Itinerary } from '../model/itinerary';
import { listStops } from '../model/selectors';

const SCENIC_CATEGORIES: Category[] = ['campsite', 'track', 'lookout', 'swimming'];

/** On a tie, the value that reached the count first wins. */
function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const counts = new Map<Value | undefined, number>();
  let mostFrequent: Value | undefined;
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (count > (counts.get(mostFrequent) ?? 0)) mostFrequent = value;
  }
  return mostFrequent;
}

/** Returns the most frequent landscape and scenic category among the itinerary's places. */
export function chooseCoverArt(itinerary: Itinerary): { landscape: Landscape; category: Category } {
  const stops = listStops(itinerary).filter((stop) => stop.placeId !== null);
  const categories = stops
    .map((stop) => stop.category)
    .filter((category) => SCENIC_CATEGORIES.includes(category));
  return {
    landscape: findMostFrequent(stops.map((stop) => stop.landscape)) ?? 'red-centre',
    category: findMostFrequent(categories) ?? 'track',
  };
}
