import type { Units } from '@/shared/lib';
import type { Vehicle } from '@/shared/preferences';

import type { Itinerary } from '../itinerary';
import { isUnrouted, listLegRequests, resolveLeg, type GetLeg } from '../legs/leg-requests';
import { findAccessWarnings } from './access-warnings';
import { findLateArrival, findLongDay } from './day-warnings';
import { planFuel } from './fuel';
import { findLegWarnings } from './leg-warnings';
import { scheduleDays } from './schedule';
import type { Timeline } from './timeline';
import { sumLegs } from './totals';

export type TimelineOptions = { getLeg: GetLeg; vehicle: Vehicle; units: Units };

/** The one calculation behind the editor, the route map and every export. */
export function buildTimeline(
  itinerary: Itinerary,
  { getLeg, vehicle, units }: TimelineOptions,
): Timeline {
  const legsByStopId = new Map(
    listLegRequests(itinerary).map((request) => [request.stopId, resolveLeg(request, getLeg)]),
  );
  const legs = [...legsByStopId.values()];
  const days = scheduleDays(itinerary, legsByStopId);
  const stops = days.flatMap((day) => day.stops);
  const { fuelPlan, warnings: fuelWarnings } = planFuel(stops, vehicle, units);

  const stopsById = new Map(stops.map((entry) => [entry.stop.id, entry]));
  for (const warning of [
    ...findAccessWarnings(days),
    ...fuelWarnings,
    ...stops.flatMap((entry) => findLegWarnings(entry, units)),
    ...days.flatMap((day) => findLongDay(day, itinerary.planRequest?.maxDailyDriveMin)),
    ...days.flatMap(findLateArrival),
  ]) {
    const owner = warning.stopId === null ? days[warning.dayIndex] : stopsById.get(warning.stopId);
    owner?.warnings.push(warning);
  }

  return {
    itinerary,
    days,
    stops,
    totals: sumLegs(legs),
    fuelPlan,
    warnings: days.flatMap((day) => [day, ...day.stops].flatMap((owner) => owner.warnings)),
    isRouting: legs.some((leg) => leg.status === 'pending'),
    unroutedLegCount: legs.filter(isUnrouted).length,
    dataVersion: legs.find((leg) => leg.dataVersion !== null)?.dataVersion ?? null,
  };
}
