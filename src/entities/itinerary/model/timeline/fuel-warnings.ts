import type { LegFuelStop } from '@/shared/api';
import { formatDistance, type Units } from '@/shared/lib';

import { snapshotFuelStop } from '../place-snapshot';
import { createWarning } from './create-warning';
import { isAlongTrack, type FuelPoint } from './fuel-points';
import type { RouteWarning, TimelineStop, WarningFix } from './timeline';

export type FuelOptions = { usableRangeKm: number; units: Units };

function formatDrivenDistance(start: FuelPoint, end: FuelPoint, { units }: FuelOptions): string {
  return formatDistance(end.drivenKm - start.drivenKm, units);
}

/** Returns null part-way along a track, where a stop before the track would double the route back. */
export function suggestFuelStop(fuelStop: LegFuelStop, legEnd: TimelineStop): WarningFix | null {
  if (isAlongTrack(fuelStop, legEnd)) return null;
  const place = snapshotFuelStop(fuelStop);
  return { kind: 'addFuelStop', label: 'Add fuel stop', beforeStopId: legEnd.stop.id, place };
}

export function createFillWarning(
  lastFill: FuelPoint,
  fill: FuelPoint & { fuelStop: LegFuelStop },
  options: FuelOptions,
): RouteWarning {
  const fix = suggestFuelStop(fill.fuelStop, fill.nextStop);
  const distance = `${formatDrivenDistance(lastFill, fill, options)} from ${lastFill.name}`;
  const detail = fix
    ? `${distance}. The next fuel is beyond your range.`
    : `It’s on the track, ${distance}. Your fuel plan counts on it.`;
  return createWarning(fill.nextStop, {
    kind: 'fuelStopNeeded',
    severity: fix ? 'caution' : 'info',
    target: 'leg',
    title: `Fill up at ${fill.name}`,
    detail: fill.fuelStop.hasDiesel === false ? `${detail} It has no diesel.` : detail,
    fix,
  });
}

export function createNoFuelWarning(
  start: FuelPoint,
  end: FuelPoint,
  options: FuelOptions,
): RouteWarning {
  const shortfallKm = Math.ceil(end.equivalentKm - start.equivalentKm - options.usableRangeKm);
  return createWarning(start.nextStop, {
    kind: 'noFuel',
    severity: 'danger',
    target: 'leg',
    title: `No fuel for ${formatDrivenDistance(start, end, options)}`,
    detail:
      `We know of none between ${start.name} and ${end.name}. ` +
      `Carry extra for at least ${formatDistance(shortfallKm, options.units)}.`,
  });
}

export function createUnknownRangeWarning(
  start: FuelPoint,
  end: FuelPoint,
  options: FuelOptions,
): RouteWarning {
  const distance = formatDrivenDistance(start, end, options);
  return createWarning(end.nextStop, {
    kind: 'fuelUnknown',
    severity: 'danger',
    target: 'leg',
    title: 'Beyond your fuel range',
    detail: `At least ${distance} from ${start.name} to ${end.name} with no fuel stop planned.`,
  });
}
