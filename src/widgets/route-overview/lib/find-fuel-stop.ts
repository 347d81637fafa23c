import type { Timeline, TimelineStop } from '@/entities/itinerary';
import type { LegFuelStop } from '@/shared/api';

/** Returns the first leg that passes `placeId`, preferring the legs of the day at `dayIndex`. */
export function findFuelStop(
  { stops }: Timeline,
  placeId: string,
  dayIndex: number | null,
): { fuelStop: LegFuelStop; legEnd: TimelineStop; remainingKm: number } | null {
  for (const legEnd of [...stops.filter((entry) => entry.dayIndex === dayIndex), ...stops]) {
    const { leg } = legEnd;
    const fuelStop = leg?.fuelStops.find((candidate) => candidate.placeId === placeId);
    if (leg && fuelStop) {
      return {
        fuelStop,
        legEnd,
        remainingKm: Math.max(0, leg.distanceKm - fuelStop.fromStart.distanceKm),
      };
    }
  }
  return null;
}
