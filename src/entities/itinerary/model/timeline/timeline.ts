import type { Leg, RoadDistances } from '@/shared/api';

import type { ZonedTime } from '../../lib/zoned-time';
import type { Day, Itinerary, PlaceSnapshot, Position, Stop } from '../itinerary';

/**
 * `pending` awaits a route request. `approximate` is a straight line because that request failed
 * or no road connects the ends (see `approximateReason`). Both have `isApproximate` set.
 */
type LegStatus = 'routed' | 'pending' | 'approximate';

export type TimelineLeg = Leg & { status: LegStatus; dataVersion: string | null };

export type ZonedPosition = Position & { timeZone: string };

export type RouteTotals = RoadDistances & {
  /** Null when `isApproximate`. */
  durationMin: number | null;
  isApproximate: boolean;
};

export type WarningFix = { label: string } & (
  | { kind: 'leaveEarlier'; dayId: string; departureMinute: number }
  | { kind: 'splitDay'; afterStopId: string }
  | { kind: 'addFuelStop'; beforeStopId: string; place: PlaceSnapshot }
);

export type RouteWarning = {
  id: string;
  kind:
    | 'lateArrival'
    | 'longDay'
    | 'fuelStopNeeded'
    | 'noFuel'
    | 'fuelUnknown'
    | 'closure'
    | 'permit'
    | 'ferry'
    | 'offRoad'
    | 'noRoute';
  severity: 'info' | 'caution' | 'danger';
  /** `leg` is the leg that ends at `stopId`. `stopId` is null only for `day`. */
  target: 'day' | 'leg' | 'stop';
  dayIndex: number;
  stopId: string | null;
  title: string;
  detail: string;
  fix: WarningFix | null;
  /** Set for closures and permits. `name` ends with the page's year. */
  source: { name: string; url: string } | null;
};

/** The drive between two consecutive fills. The trip starts with a full tank. */
export type FuelGap = {
  /** Each is a stop, or a fuel stop part-way along a track. */
  from: Pick<Stop, 'name' | 'hasFuel'>;
  to: Pick<Stop, 'name' | 'hasFuel'>;
  /** The distances from the start of the trip to `from` and `to`. */
  startKm: number;
  endKm: number;
  /** Excludes ferries. */
  distanceKm: number;
  /** The sealed distance that uses the same fuel. */
  equivalentKm: number;
  isApproximate: boolean;
  /** Never `withinRange` while `isApproximate`. */
  status: 'withinRange' | 'unknown' | 'fuelStopNeeded' | 'noFuel';
};

export type FuelPlan = {
  /** The worst status of `gaps`. */
  status: FuelGap['status'];
  gaps: FuelGap[];
  /** The gap that uses the most fuel. */
  longestGap: FuelGap | null;
  rangeKm: number;
  /** `rangeKm` less the reserve. */
  usableRangeKm: number;
};

export type TimelineStop = {
  stop: Stop;
  /** One-based, counted across the whole itinerary. */
  number: number;
  dayIndex: number;
  /** The leg that ends here. Null for the first stop, unless it is a track. */
  leg: TimelineLeg | null;
  /** Where `leg` ends: the stop, or the far end of a track. */
  exit: ZonedPosition;
  distanceFromStartKm: number;
  /** Null when `leg` is null, and from the day's first approximate leg onward. */
  arrival: ZonedTime | null;
  /** Null at the last stop of a day's drive, and from the day's first approximate leg onward. */
  departure: ZonedTime | null;
  /** The UTC offset here less that of the previous stop: -30 when clocks go back 30 minutes. */
  zoneShiftMin: number;
  /** True for the last stop of every day but the final one. */
  isOvernight: boolean;
  /** The warnings whose target is this stop or its leg. */
  warnings: RouteWarning[];
};

export type TimelineDay = {
  day: Day;
  /** A calendar date. Null when the itinerary has no start date. */
  date: string | null;
  /** The last stop of the previous non-empty day. */
  origin: Stop | null;
  /** When the day's drive starts, from `origin` or else the first stop. Null for an empty day. */
  departure: ZonedTime | null;
  stops: TimelineStop[];
  totals: RouteTotals;
  /** Where the night is spent: the last stop, or `origin` on an empty day. Null on the final day. */
  overnightStop: Stop | null;
  /** Where the day's drive starts. Null when `date` or `departure` is null. */
  sunrise: ZonedTime | null;
  /** Where the day ends. Null when `date` is null. */
  sunset: ZonedTime | null;
  /** The next morning's, where the day ends. Null when `date` is null. */
  nextSunrise: ZonedTime | null;
  /** The warnings whose target is the day itself. */
  warnings: RouteWarning[];
};

export type Timeline = {
  itinerary: Itinerary;
  days: TimelineDay[];
  /** The stops of all days, in driving order. */
  stops: TimelineStop[];
  totals: RouteTotals;
  fuelPlan: FuelPlan;
  /** Every warning, in driving order. */
  warnings: RouteWarning[];
  /** True while any leg is `pending`. */
  isRouting: boolean;
  /** The legs that are pending or that a later request could still route. */
  unroutedLegCount: number;
  /** The version of the road data. Null when no leg is routed. */
  dataVersion: string | null;
};
