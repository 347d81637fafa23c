import { getUsableRangeKm, type Units } from '@/shared/lib';
import type { Vehicle } from '@/shared/preferences';

import {
  isAlongTrack,
  locateFuelPoints,
  SAME_FILL_KM,
  splitIntoFuelSections,
  type FuelPoint,
  type SectionPoints,
} from './fuel-points';
import {
  createFillWarning,
  createNoFuelWarning,
  createUnknownRangeWarning,
  type FuelOptions,
} from './fuel-warnings';
import type { FuelGap, FuelPlan, RouteWarning, TimelineStop } from './timeline';

type FuelStatus = FuelGap['status'];
type SectionResult = { gaps: FuelGap[]; warnings: RouteWarning[] };

const STATUSES_BY_SEVERITY: FuelStatus[] = ['noFuel', 'fuelStopNeeded', 'unknown'];

function findWorstStatus(statuses: FuelStatus[]): FuelStatus {
  return STATUSES_BY_SEVERITY.find((status) => statuses.includes(status)) ?? 'withinRange';
}

function exceedsRange(start: FuelPoint, end: FuelPoint, { usableRangeKm }: FuelOptions): boolean {
  return end.equivalentKm - start.equivalentKm > usableRangeKm;
}

function buildGap(start: FuelPoint, end: FuelPoint, status: FuelStatus): FuelGap {
  return {
    from: { name: start.name, hasFuel: start.hasFuel },
    to: { name: end.name, hasFuel: end.hasFuel },
    startKm: start.distanceFromStartKm,
    endKm: end.distanceFromStartKm,
    distanceKm: end.drivenKm - start.drivenKm,
    equivalentKm: end.equivalentKm - start.equivalentKm,
    isApproximate: status === 'unknown',
    status,
  };
}

/** Returns the passed points at which to fill, each as late as the range allows. */
function chooseFills(
  { start, passedPoints, end }: SectionPoints,
  options: FuelOptions,
): FuelPoint[] {
  const fills: FuelPoint[] = [];
  for (const [index, point] of passedPoints.entries()) {
    const lastFill = fills.at(-1) ?? start;
    const next = passedPoints[index + 1] ?? end;
    // A second fill in the same town is useful only if it brings `next` within range.
    const isRedundant =
      point.drivenKm - lastFill.drivenKm < SAME_FILL_KM && exceedsRange(point, next, options);
    if (exceedsRange(lastFill, next, options) && !isRedundant) fills.push(point);
  }
  return fills;
}

/** A fill along a track ends a gap, because the route passes it and no stop can be added there. */
function assessRoutedSection(points: SectionPoints, options: FuelOptions): SectionResult {
  const gaps: FuelGap[] = [];
  const warnings: RouteWarning[] = [];
  let lastFill = points.start;
  let gapStart = points.start;
  let gapStatuses: FuelStatus[] = [];
  for (const point of [...chooseFills(points, options), points.end]) {
    const { fuelStop, nextStop } = point;
    if (exceedsRange(lastFill, point, options)) {
      warnings.push(createNoFuelWarning(lastFill, point, options));
      gapStatuses.push('noFuel');
    }
    if (fuelStop) warnings.push(createFillWarning(lastFill, { ...point, fuelStop }, options));
    if (fuelStop && !isAlongTrack(fuelStop, nextStop)) {
      gapStatuses.push('fuelStopNeeded');
    } else {
      gaps.push(buildGap(gapStart, point, findWorstStatus(gapStatuses)));
      gapStart = point;
      gapStatuses = [];
    }
    lastFill = point;
  }
  return { gaps, warnings };
}

function assessApproximateSection(
  { start, end }: SectionPoints,
  options: FuelOptions,
): SectionResult {
  return {
    gaps: [buildGap(start, end, 'unknown')],
    warnings: exceedsRange(start, end, options)
      ? [createUnknownRangeWarning(start, end, options)]
      : [],
  };
}

/** Assumes a full tank at the start, and a fill at every stop that sells fuel. */
export function planFuel(
  stops: TimelineStop[],
  vehicle: Vehicle,
  units: Units,
): { fuelPlan: FuelPlan; warnings: RouteWarning[] } {
  const usableRangeKm = getUsableRangeKm(vehicle);
  const results = splitIntoFuelSections(stops).map((section) => {
    const isApproximate = section.stops.some(({ leg }) => leg?.isApproximate);
    const assessSection = isApproximate ? assessApproximateSection : assessRoutedSection;
    return assessSection(locateFuelPoints(section), { usableRangeKm, units });
  });
  const gaps = results.flatMap((result) => result.gaps);
  const status = findWorstStatus(gaps.map((gap) => gap.status));
  const longestGap = gaps.reduce<FuelGap | null>(
    (longest, gap) => (gap.equivalentKm > (longest?.equivalentKm ?? 0) ? gap : longest),
    null,
  );
  return {
    fuelPlan: { status, gaps, longestGap, rangeKm: vehicle.fuelRangeKm, usableRangeKm },
    warnings: results.flatMap(({ warnings }) => warnings),
  };
}
