import { formatDistance, type Units } from '@/shared/lib';

import { createWarning } from './create-warning';
import type { RouteWarning, TimelineStop } from './timeline';

const MIN_REPORTED_SNAP_DISTANCE_KM = 1;

const NO_ROUTE_CAUSES = {
  farFromRoad: 'One end of this drive is a long way from any mapped road.',
  acrossSea: 'This crosses the sea, and we know of no vehicle ferry.',
  notConnected: 'No mapped public road joins these stops.',
};

export function findLegWarnings(entry: TimelineStop, units: Units): RouteWarning[] {
  const { leg } = entry;
  const warnings: RouteWarning[] = [];
  if (!leg) return warnings;
  if (leg.approximateReason && leg.approximateReason !== 'routingUnavailable') {
    warnings.push(
      createWarning(entry, {
        kind: 'noRoute',
        severity: 'caution',
        target: 'leg',
        title: `No road found to ${entry.stop.name}`,
        detail: `${NO_ROUTE_CAUSES[leg.approximateReason]} The distance is a straight line.`,
      }),
    );
  }
  if (leg.ferryKm > 0) {
    warnings.push(
      createWarning(entry, {
        kind: 'ferry',
        severity: 'info',
        target: 'leg',
        title: 'Includes a ferry',
        detail: 'Check the timetable and whether to book. Waiting can add to these times.',
      }),
    );
  }
  if (!leg.isApproximate && leg.snapDistanceKm >= MIN_REPORTED_SNAP_DISTANCE_KM) {
    warnings.push(
      createWarning(entry, {
        kind: 'offRoad',
        severity: 'info',
        target: 'stop',
        title: `${formatDistance(leg.snapDistanceKm, units)} from the road`,
        detail: `The mapped road stops short of ${entry.stop.name}. The rest isn’t counted.`,
      }),
    );
  }
  return warnings;
}
