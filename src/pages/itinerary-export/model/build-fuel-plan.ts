import {
  describeFuelPlan,
  formatRouteDistance,
  type FuelGap,
  type Stop,
  type Timeline,
  type TimelineStop,
} from '@/entities/itinerary/index.core';
import { joinDetails, KM_PER_MILE, type Units } from '@/shared/lib';

import type { ExportFuelGap, ExportFuelPlan, FuelMarker } from './export-model';
import { shortenPlaceName } from './place-names';
import { listSurfaceSections } from './surface-sections';

// A town and its roadhouse are drawn as one fill.
const MIN_DRAWN_GAP_KM = 1;

function formatRoutePosition(distanceKm: number, units: Units): string {
  return units === 'metric'
    ? `km ${Math.round(distanceKm)}`
    : `mile ${Math.round(distanceKm / KM_PER_MILE)}`;
}

type GapOptions = {
  usableRangeKm: number;
  units: Units;
  /** A marker's distance from the start is printed only when every leg is routed. */
  isApproximate: boolean;
};

/** `stops` are those reached during `gap`. */
function buildGap(gap: FuelGap, stops: TimelineStop[], options: GapOptions): ExportFuelGap {
  const { usableRangeKm, units, isApproximate } = options;
  function buildMarker(
    kind: FuelMarker['kind'],
    label: string,
    stop: Pick<Stop, 'name'>,
    distanceFromStartKm: number,
  ): FuelMarker {
    const detailText = joinDetails(
      label,
      !isApproximate && formatRoutePosition(distanceFromStartKm, units),
    );
    return { kind, name: shortenPlaceName(stop.name), detailText, distanceFromStartKm };
  }
  const { endKm } = gap;
  const overnightStops = stops.filter(
    (entry) =>
      entry.isOvernight &&
      entry.distanceFromStartKm < endKm &&
      entry.distanceFromStartKm > gap.startKm,
  );
  return {
    label: `${formatRouteDistance(gap, units)} ${gap.to.hasFuel ? 'between fills' : 'to the finish'}`,
    exceedsRange: gap.equivalentKm > usableRangeKm,
    start: buildMarker('fill', gap.from.hasFuel ? 'Fill up' : 'Start full', gap.from, gap.startKm),
    end: gap.to.hasFuel
      ? buildMarker('fill', 'Fill up', gap.to, endKm)
      : buildMarker('finish', 'Finish', gap.to, endKm),
    overnightMarkers: overnightStops.map((entry) =>
      buildMarker(
        'overnight',
        `Night ${entry.dayIndex + 1}`,
        entry.stop,
        entry.distanceFromStartKm,
      ),
    ),
    sections: stops.flatMap(({ leg }) => (leg ? listSurfaceSections(leg) : [])),
  };
}

export function buildFuelPlan({ fuelPlan, stops }: Timeline, units: Units): ExportFuelPlan | null {
  if (!fuelPlan.longestGap) return null;
  // Any approximate gap could be the longest once it is routed.
  const isApproximate = fuelPlan.gaps.some((gap) => gap.isApproximate);
  const options = { usableRangeKm: fuelPlan.usableRangeKm, units, isApproximate };
  const gaps = fuelPlan.gaps.map((gap) => {
    const gapStops = stops.filter(
      ({ leg, distanceFromStartKm }) =>
        distanceFromStartKm > gap.startKm &&
        distanceFromStartKm - (leg?.distanceKm ?? 0) < gap.endKm - MIN_DRAWN_GAP_KM,
    );
    return buildGap(gap, gapStops, options);
  });
  return {
    ...describeFuelPlan(fuelPlan, units),
    isWithinRange: fuelPlan.status === 'withinRange',
    longestGapText: formatRouteDistance({ ...fuelPlan.longestGap, isApproximate }, units),
    gaps: gaps.filter(
      ({ start, end }) => end.distanceFromStartKm - start.distanceFromStartKm >= MIN_DRAWN_GAP_KM,
    ),
  };
}
