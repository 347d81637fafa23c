import hashText from '@emotion/hash';
import { encode } from '@mapbox/polyline';

import type { RoadPreference } from '@/shared/api';

import type { Itinerary, Position } from '../itinerary';
import { listStops } from '../selectors';
import type { TimelineLeg } from '../timeline/timeline';
import { buildWaypoint, measureStraightKm, type StopWaypoint } from '../waypoints';

export type LegRequest = {
  /**
   * Derived from every input of the route, so a leg that is found by its key is never stale.
   * It is also a valid file name.
   */
  key: string;
  /** The stop at which the leg ends. */
  stopId: string;
  start: Position;
  end: StopWaypoint;
  roadPreference: RoadPreference;
};

export type GetLeg = (request: LegRequest) => TimelineLeg | undefined;

const requestsByItinerary = new WeakMap<Itinerary, LegRequest[]>();

function serialisePosition({ lat, lng }: Position): string {
  return `${Math.round(lat * 1e5)}_${Math.round(lng * 1e5)}`;
}

export function isSamePosition(first: Position, second: Position): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

function buildLegKey(start: Position, end: StopWaypoint, roadPreference: RoadPreference): string {
  const viaHash = hashText(end.viaPoints.map(serialisePosition).join());
  return `${roadPreference}_${serialisePosition(start)}_${serialisePosition(end)}_${viaHash}`;
}

function buildLegRequests(itinerary: Itinerary): LegRequest[] {
  const { roadPreference } = itinerary;
  const requests: LegRequest[] = [];
  let origin: Position | null = null;
  for (const stop of listStops(itinerary)) {
    const end = buildWaypoint(stop, origin);
    // A track that opens the itinerary is still driven, from its own first point.
    const start = origin ?? end.viaPoints.shift();
    if (start) {
      const key = buildLegKey(start, end, roadPreference);
      requests.push({ key, stopId: stop.id, start, end, roadPreference });
    }
    origin = { lat: end.lat, lng: end.lng };
  }
  return requests;
}

/** Returns one request a leg, in driving order. */
export function listLegRequests(itinerary: Itinerary): LegRequest[] {
  const requests = requestsByItinerary.get(itinerary) ?? buildLegRequests(itinerary);
  requestsByItinerary.set(itinerary, requests);
  return requests;
}

/** False for two consecutive stops at one position. */
export function needsRouting({ start, end }: LegRequest): boolean {
  return end.viaPoints.length > 0 || !isSamePosition(start, end);
}

export function buildStraightLeg(
  { start, end }: LegRequest,
  status: 'pending' | 'approximate',
): TimelineLeg {
  const points = [start, ...end.viaPoints, end];
  return {
    status,
    distanceKm: points.reduce(
      (totalKm, point, index) => totalKm + measureStraightKm(points[index - 1] ?? point, point),
      0,
    ),
    durationMin: null,
    isApproximate: true,
    approximateReason: 'routingUnavailable',
    sealedKm: 0,
    unsealedKm: 0,
    unrecordedKm: 0,
    ferryKm: 0,
    ferryMin: 0,
    trackKm: 0,
    snapDistanceKm: 0,
    polyline: encode(points.map(({ lat, lng }) => [lat, lng])),
    segments: [],
    roadNames: [],
    roads: [],
    fuelStops: [],
    dataVersion: null,
  };
}

/** Returns the known leg for `request`, or else a pending straight line. */
export function resolveLeg(request: LegRequest, getLeg: GetLeg): TimelineLeg {
  if (needsRouting(request)) return getLeg(request) ?? buildStraightLeg(request, 'pending');
  return {
    ...buildStraightLeg(request, 'pending'),
    status: 'routed',
    durationMin: 0,
    isApproximate: false,
    approximateReason: null,
  };
}

/** True when a later request could still route `leg`. */
export function isUnrouted(leg: TimelineLeg): boolean {
  return leg.approximateReason === 'routingUnavailable';
}
