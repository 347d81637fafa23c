import type { LegFuelStop, RoadDistances } from '@/shared/api';
import { formatDistance, getUsableRangeKm, type Units } from '@/shared/lib';
import type { Vehicle } from '@/shared/preferences';

import { snapshotFuelStop } from '../place-snapshot';
import { createWarning } from './create-warning';
import type { FuelGap, FuelPlan, RouteWarning, TimelineStop, WarningFix } from './timeline';
import { sumLegs } from './totals';

// The server's planner uses the same factors to add fuel stops.
const UNSEALED_FUEL_FACTOR = 1.25;
const TRACK_EXTRA_FUEL_FACTOR = 0.5;

/** Fuel stops within this distance of each other count as one fill. */
const SAME_FILL_KM = 5;

const STATUSES_BY_SEVERITY: FuelGap['status'][] = ['noFuel', 'fuelStopNeeded', 'unknown'];

/** `stops` are those driven to after filling at `from`, up to `to`: the next fill or the finish. */
type FuelSection = { from: TimelineStop; to: TimelineStop; stops: TimelineStop[] };

/** An end of a section, or a fuel stop beside it. Distances are from the section's start. */
type FuelPoint = {
  name: string;
  distanceKm: number;
  equivalentKm: number;
  /** The stop whose leg continues from this point. */
  nextStop: TimelineStop;
  fuelStop?: LegFuelStop;
};

type FuelOptions = { usableRangeKm: number; units: Units };

function getDrivenKm({ distanceKm, ferryKm }: RoadDistances): number {
  return distanceKm - ferryKm;
}

/** Returns the sealed distance that uses the same fuel. A straight line counts as sealed. */
function computeEquivalentKm(distances: RoadDistances): number {
  const { unsealedKm, unrecordedKm, trackKm } = distances;
  const unsealedExtraKm = (UNSEALED_FUEL_FACTOR - 1) * (unsealedKm + unrecordedKm);
  return getDrivenKm(distances) + unsealedExtraKm + TRACK_EXTRA_FUEL_FACTOR * trackKm;
}

function splitAtFills(allStops: TimelineStop[]): FuelSection[] {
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

function listFuelPoints({ from, to, stops }: FuelSection): [FuelPoint, ...FuelPoint[]] {
  let distanceKm = 0;
  let equivalentKm = 0;
  const start = { name: from.stop.name, distanceKm, equivalentKm, nextStop: stops[0] ?? to };
  const points: FuelPoint[] = [];
  for (const nextStop of stops) {
    if (!nextStop.leg) continue;
    for (const fuelStop of nextStop.leg.fuelStops) {
      points.push({
        name: fuelStop.name,
        distanceKm: distanceKm + getDrivenKm(fuelStop.fromStart),
        equivalentKm: equivalentKm + computeEquivalentKm(fuelStop.fromStart),
        nextStop,
        fuelStop,
      });
    }
    distanceKm += getDrivenKm(nextStop.leg);
    equivalentKm += computeEquivalentKm(nextStop.leg);
  }
  const end = { name: to.stop.name, distanceKm, equivalentKm, nextStop: to };
  const isBesideEndFill = (point: FuelPoint): boolean =>
    to.stop.hasFuel && end.distanceKm - point.distanceKm < SAME_FILL_KM;
  return [start, ...points.filter((point) => !isBesideEndFill(point)), end];
}

function createNoFuelWarning(start: FuelPoint, end: FuelPoint, options: FuelOptions): RouteWarning {
  const distance = formatDistance(end.distanceKm - start.distanceKm, options.units);
  const shortfallKm = Math.ceil(end.equivalentKm - start.equivalentKm - options.usableRangeKm);
  return createWarning(start.nextStop, {
    kind: 'noFuel',
    severity: 'danger',
    target: 'leg',
    title: `No fuel for ${distance}`,
    detail:
      `We know of none between ${start.name} and ${end.name}. ` +
      `Carry extra for at least ${formatDistance(shortfallKm, options.units)}.`,
  });
}

/** Returns null part-way along a track, where a stop before the track would double the route back. */
export function suggestFuelStop(
  fuelStop: LegFuelStop,
  { stop, leg }: TimelineStop,
): WarningFix | null {
  const remainingKm = (leg?.distanceKm ?? 0) - fuelStop.fromStart.distanceKm;
  if (stop.track && remainingKm < stop.track.lengthKm - SAME_FILL_KM) return null;
  const place = snapshotFuelStop(fuelStop);
  return { kind: 'addFuelStop', label: 'Add fuel stop', beforeStopId: stop.id, place };
}

function createFillWarning(lastFill: FuelPoint, point: FuelPoint, units: Units): RouteWarning[] {
  if (!point.fuelStop) return [];
  const distance = formatDistance(point.distanceKm - lastFill.distanceKm, units);
  return [
    createWarning(point.nextStop, {
      kind: 'fuelStopNeeded',
      severity: 'caution',
      target: 'leg',
      title: `Fill up at ${point.name}`,
      detail: `${distance} from ${lastFill.name}. The next fuel is beyond your range.`,
      fix: suggestFuelStop(point.fuelStop, point.nextStop),
    }),
  ];
}

/** Fills as late as the range allows, and reports each stretch that no fill can cover. */
function findRangeWarnings(section: FuelSection, options: FuelOptions): RouteWarning[] {
  const [start, ...points] = listFuelPoints(section);
  const warnings: RouteWarning[] = [];
  let lastFill = start;
  let previous = start;
  for (const point of points) {
    if (point.equivalentKm - lastFill.equivalentKm > options.usableRangeKm) {
      // A fill in the town where the tank was just filled would add no range.
      const isBesideLastFill = previous.distanceKm - lastFill.distanceKm < SAME_FILL_KM;
      const isStillBeyondRange = point.equivalentKm - previous.equivalentKm > options.usableRangeKm;
      if (!(isBesideLastFill && isStillBeyondRange)) {
        warnings.push(...createFillWarning(lastFill, previous, options.units));
        lastFill = previous;
      }
      if (isStillBeyondRange) warnings.push(createNoFuelWarning(lastFill, point, options));
    }
    previous = point;
  }
  return warnings;
}

function createUnknownRangeWarning({ from, to }: FuelSection, distance: string): RouteWarning {
  return createWarning(to, {
    kind: 'fuelUnknown',
    severity: 'danger',
    target: 'leg',
    title: 'Beyond your fuel range',
    detail: `At least ${distance} from ${from.stop.name} to ${to.stop.name} with no fuel stop planned.`,
  });
}

function assessSection(
  section: FuelSection,
  options: FuelOptions,
): { gap: FuelGap; warnings: RouteWarning[] } {
  const totals = sumLegs(section.stops.map(({ leg }) => leg));
  const { isApproximate } = totals;
  const distanceKm = getDrivenKm(totals);
  const gap: FuelGap = {
    from: section.from.stop,
    to: section.to.stop,
    startKm: Math.max(0, section.to.distanceFromStartKm - totals.distanceKm),
    endKm: section.to.distanceFromStartKm,
    distanceKm,
    equivalentKm: computeEquivalentKm(totals),
    isApproximate,
    status: isApproximate ? 'unknown' : 'withinRange',
  };
  if (gap.equivalentKm <= options.usableRangeKm) return { gap, warnings: [] };
  if (isApproximate) {
    const distance = formatDistance(distanceKm, options.units);
    return { gap, warnings: [createUnknownRangeWarning(section, distance)] };
  }
  const warnings = findRangeWarnings(section, options);
  const status = warnings.some(({ kind }) => kind === 'noFuel') ? 'noFuel' : 'fuelStopNeeded';
  return { gap: { ...gap, status }, warnings };
}

/** Assumes a full tank at the start, and a fill at every stop that sells fuel. */
export function planFuel(
  stops: TimelineStop[],
  vehicle: Vehicle,
  units: Units,
): { fuelPlan: FuelPlan; warnings: RouteWarning[] } {
  const rangeKm = vehicle.fuelRangeKm;
  const usableRangeKm = getUsableRangeKm(vehicle);
  const results = splitAtFills(stops).map((section) =>
    assessSection(section, { usableRangeKm, units }),
  );
  const gaps = results.map(({ gap }) => gap);
  const status =
    STATUSES_BY_SEVERITY.find((candidate) => gaps.some((gap) => gap.status === candidate)) ??
    'withinRange';
  const longestGap = gaps.reduce<FuelGap | null>(
    (longest, gap) => (gap.equivalentKm > (longest?.equivalentKm ?? 0) ? gap : longest),
    null,
  );
  return {
    fuelPlan: { status, gaps, longestGap, rangeKm, usableRangeKm },
    warnings: results.flatMap(({ warnings }) => warnings),
  };
}
