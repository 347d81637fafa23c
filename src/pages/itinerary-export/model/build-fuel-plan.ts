import {
  describeFuelPlan,
  formatRouteDistance,
  shortenPlaceName,
  type FuelGap,
  type Timeline,
  type TimelineStop,
} from '@/entities/itinerary/index.core';
import { joinDetails, KM_PER_MILE, type Units } from '@/shared/lib';

import type { ExportFuelGap, ExportFuelPlan, FuelMarker } from './export-model';
import { listSurfaceSectionsBetween } from './surface-sections';

// A town, its roadhouse and its campsite are drawn as one marker.
const MIN_MARKER_SPACING_KM = 1;

/** Appends `drivenKm`, which excludes ferries as an odometer does, to a marker's `label`. */
type DetailFormatter = (label: string, drivenKm: number) => string;

function formatOdometerReading(drivenKm: number, units: Units): string {
  return units === 'metric'
    ? `km ${Math.round(drivenKm)}`
    : `mile ${Math.round(drivenKm / KM_PER_MILE)}`;
}

function isDrawnGap({ startKm, endKm }: FuelGap): boolean {
  return endKm - startKm >= MIN_MARKER_SPACING_KM;
}

function getStartLabel({ from }: FuelGap): string {
  return from.hasFuel ? 'Fill up' : 'Start full';
}

function listOvernightMarkers(stops: TimelineStop[], formatDetail: DetailFormatter): FuelMarker[] {
  let ferryKm = 0;
  return stops.flatMap(({ stop, leg, dayIndex, distanceFromStartKm, isOvernight }) => {
    ferryKm += leg?.ferryKm ?? 0;
    if (!isOvernight) return [];
    return {
      kind: 'overnight',
      name: shortenPlaceName(stop.name),
      detailText: formatDetail(`Night ${dayIndex + 1}`, distanceFromStartKm - ferryKm),
      distanceFromStartKm,
    };
  });
}

/** Returns "Fill up · next fill 482 km" for a stop at which a fuel gap starts, or else null. */
export function describeFill(entry: TimelineStop, gaps: FuelGap[], units: Units): string | null {
  const gap = gaps.find(
    (candidate) =>
      candidate.from.name === entry.stop.name &&
      Math.abs(candidate.startKm - entry.distanceFromStartKm) < MIN_MARKER_SPACING_KM &&
      isDrawnGap(candidate),
  );
  if (!gap) return null;
  if (gap.status === 'fuelStopNeeded')
    return joinDetails(getStartLabel(gap), 'fill again on the way');
  const distanceText = formatRouteDistance(gap, units);
  return joinDetails(
    getStartLabel(gap),
    gap.to.hasFuel ? `next fill ${distanceText}` : `${distanceText} to the finish`,
  );
}

export function buildFuelPlan({ fuelPlan, stops }: Timeline, units: Units): ExportFuelPlan | null {
  if (!fuelPlan.longestGap) return null;
  // Any approximate gap could be the longest once it is routed, and moves every later marker.
  const isApproximate = fuelPlan.gaps.some((gap) => gap.isApproximate);
  const formatDetail: DetailFormatter = (label, drivenKm) =>
    joinDetails(label, !isApproximate && formatOdometerReading(drivenKm, units));
  const overnightMarkers = listOvernightMarkers(stops, formatDetail);

  function buildGap(gap: FuelGap, drivenStartKm: number): ExportFuelGap {
    const { from, to, startKm, endKm } = gap;
    return {
      label: `${formatRouteDistance(gap, units)} ${to.hasFuel ? 'between fills' : 'to the finish'}`,
      exceedsRange: gap.equivalentKm > fuelPlan.usableRangeKm,
      start: {
        kind: 'fill',
        name: shortenPlaceName(from.name),
        detailText: formatDetail(getStartLabel(gap), drivenStartKm),
        distanceFromStartKm: startKm,
      },
      end: {
        kind: to.hasFuel ? 'fill' : 'finish',
        name: shortenPlaceName(to.name),
        detailText: formatDetail(to.hasFuel ? 'Fill up' : 'Finish', drivenStartKm + gap.distanceKm),
        distanceFromStartKm: endKm,
      },
      overnightMarkers: overnightMarkers.filter(
        ({ distanceFromStartKm }) =>
          distanceFromStartKm > startKm + MIN_MARKER_SPACING_KM &&
          distanceFromStartKm < endKm - MIN_MARKER_SPACING_KM,
      ),
      sections: listSurfaceSectionsBetween(stops, startKm, endKm),
    };
  }

  const gaps: ExportFuelGap[] = [];
  let drivenKm = 0;
  for (const gap of fuelPlan.gaps) {
    if (isDrawnGap(gap)) gaps.push(buildGap(gap, drivenKm));
    drivenKm += gap.distanceKm;
  }
  return {
    ...describeFuelPlan(fuelPlan, units),
    isWithinRange: fuelPlan.status === 'withinRange',
    longestGapText: formatRouteDistance({ ...fuelPlan.longestGap, isApproximate }, units),
    gaps,
  };
}
