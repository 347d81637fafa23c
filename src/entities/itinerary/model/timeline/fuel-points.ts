import type { LegFuelStop, RoadDistances } from '@/shared/api';

import type { TimelineStop } from './timeline';

// The server's planner uses the same factors to add fuel stops.
const UNSEALED_FUEL_FACTOR = 1.25;
const TRACK_EXTRA_FUEL_FACTOR = 0.5;

/** Fuel stops within this distance of each other count as one fill. */
export const SAME_FILL_KM = 5;

/** `stops` are those driven to after `from`, up to `to`: the next stop with fuel, or the finish. */
type FuelSection = { from: TimelineStop; to: TimelineStop; stops: TimelineStop[] };

/** An end of a section, or a fuel stop beside it. */
export type FuelPoint = {
  name: string;
  hasFuel: boolean;
  /** From the start of the itinerary, ferries included. */
  distanceFromStartKm: number;
  /** From the start of the section, ferries excluded. */
  drivenKm: number;
  /** The sealed distance that uses the same fuel as `drivenKm`. */
  equivalentKm: number;
  /** The stop whose leg continues from this point. */
  nextStop: TimelineStop;
  /** Null at an end of the section. */
  fuelStop: LegFuelStop | null;
};

export type SectionPoints = { start: FuelPoint; passedPoints: FuelPoint[]; end: FuelPoint };

type PointDistances = Pick<FuelPoint, 'distanceFromStartKm' | 'drivenKm' | 'equivalentKm'>;

/** A straight line has no surfaces, so it counts as sealed. */
function addDistances(point: PointDistances, distances: RoadDistances): PointDistances {
  const { distanceKm, unsealedKm, unrecordedKm, ferryKm, trackKm } = distances;
  const drivenKm = distanceKm - ferryKm;
  const extraKm =
    (UNSEALED_FUEL_FACTOR - 1) * (unsealedKm + unrecordedKm) + TRACK_EXTRA_FUEL_FACTOR * trackKm;
  return {
    distanceFromStartKm: point.distanceFromStartKm + distanceKm,
    drivenKm: point.drivenKm + drivenKm,
    equivalentKm: point.equivalentKm + drivenKm + extraKm,
  };
}

/** True when the leg to `legEnd` passes `fuelStop` after it has entered that stop's track. */
export function isAlongTrack(fuelStop: LegFuelStop, { stop, leg }: TimelineStop): boolean {
  if (!stop.track || !leg) return false;
  return leg.distanceKm - fuelStop.fromStart.distanceKm < stop.track.lengthKm - SAME_FILL_KM;
}

export function splitIntoFuelSections(allStops: TimelineStop[]): FuelSection[] {
  const sections: FuelSection[] = [];
  let from: TimelineStop | undefined;
  let stops: TimelineStop[] = [];
  for (const entry of allStops) {
    from ??= entry;
    if (!entry.leg) continue;
    stops.push(entry);
    if (entry.stop.hasFuel || entry === allStops.at(-1)) {
      sections.push({ from, to: entry, stops });
      from = entry;
      stops = [];
    }
  }
  return sections;
}

export function locateFuelPoints({ from, to, stops }: FuelSection): SectionPoints {
  const [firstStop = to] = stops;
  // A track that opens the itinerary is both `from` and the first stop driven to.
  const startKm = firstStop === from ? 0 : from.distanceFromStartKm;
  let distances = { distanceFromStartKm: startKm, drivenKm: 0, equivalentKm: 0 };
  const locateStop = ({ stop }: TimelineStop, nextStop: TimelineStop): FuelPoint => ({
    ...distances,
    name: stop.name,
    hasFuel: stop.hasFuel,
    nextStop,
    fuelStop: null,
  });

  const start = locateStop(from, firstStop);
  const points: FuelPoint[] = [];
  for (const nextStop of stops) {
    if (!nextStop.leg) continue;
    for (const fuelStop of nextStop.leg.fuelStops) {
      const { name, fromStart } = fuelStop;
      points.push({
        ...addDistances(distances, fromStart),
        name,
        hasFuel: true,
        nextStop,
        fuelStop,
      });
    }
    distances = addDistances(distances, nextStop.leg);
  }
  const end = locateStop(to, to);
  const isBesideEndFill = (point: FuelPoint): boolean =>
    end.hasFuel && end.drivenKm - point.drivenKm < SAME_FILL_KM;
  return { start, passedPoints: points.filter((point) => !isBesideEndFill(point)), end };
}
