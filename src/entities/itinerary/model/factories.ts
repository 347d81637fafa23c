import { randomUUID } from 'expo-crypto';

import type { PlanStop, RoadPreference } from '@/shared/api';

import { DEFAULT_DEPARTURE_MINUTE, DEFAULT_STAY_DURATION_MIN } from '../config/defaults';
import { replaceDays } from './edits/replace-days';
import { directTrack } from './edits/track-directions';
import type { Day, Itinerary, PlaceSnapshot, Position, Stop } from './itinerary';
import { MAX_TITLE_LENGTH, removeLoneSurrogates } from './limits';
import { snapshotPlace } from './place-snapshot';
import { buildWaypoint, resolveTrackDirection } from './waypoints';

/** The part that plans, templates and guide proposals have in common. */
export type PlanContent = {
  title: string;
  days: { stops: PlanStop[] }[];
  roadPreference?: RoadPreference;
};

export function createStop(place: PlaceSnapshot): Stop {
  return {
    ...place,
    id: randomUUID(),
    order: 0,
    note: '',
    stayDurationMin: DEFAULT_STAY_DURATION_MIN[place.category],
    trackDirection: 'auto',
  };
}

export function createDay(fields: Partial<Day> = {}): Day {
  return {
    id: randomUUID(),
    index: 0,
    note: '',
    departureMinute: DEFAULT_DEPARTURE_MINUTE,
    isRestDay: false,
    stops: [],
    ...fields,
  };
}

/** Returns an itinerary with `fields`. It has one empty day unless `fields.days` has any. */
export function createItinerary(fields: Partial<Itinerary> = {}): Itinerary {
  const itinerary: Itinerary = {
    id: randomUUID(),
    title: 'New trip',
    notes: '',
    startDate: null,
    roadPreference: 'any',
    sourceItineraryId: null,
    planRequest: null,
    updatedAt: new Date().toISOString(),
    ...fields,
    days: [],
  };
  return replaceDays(itinerary, fields.days?.length ? fields.days : [createDay()]);
}

function createPlannedStop({ place, waypoint }: PlanStop, origin: Position | null): Stop {
  const stop = createStop(snapshotPlace(place));
  const plannedDirection = resolveTrackDirection(stop, waypoint.viaPoints?.[0] ?? origin);
  return directTrack(stop, plannedDirection, origin);
}

export function createItineraryFromPlan(
  plan: PlanContent,
  fields: Partial<Itinerary> = {},
): Itinerary {
  let origin: Position | null = null;
  const days = plan.days.map((planDay) => {
    const stops = planDay.stops.map((planStop) => {
      const stop = createPlannedStop(planStop, origin);
      origin = buildWaypoint(stop, origin);
      return stop;
    });
    return createDay({ stops, isRestDay: stops.length === 0 });
  });
  const roadPreference = plan.roadPreference ?? 'any';
  return createItinerary({ title: plan.title, roadPreference, days, ...fields });
}

/** Returns `itinerary` under a new id, with `fields` replaced. */
export function copyItinerary(itinerary: Itinerary, fields: Partial<Itinerary> = {}): Itinerary {
  return { ...itinerary, id: randomUUID(), ...fields };
}

export function buildCopyTitle(title: string): string {
  const suffix = ' (copy)';
  return removeLoneSurrogates(title.slice(0, MAX_TITLE_LENGTH - suffix.length)).trimEnd() + suffix;
}

/** The copy has no plan request, so that the editor does not take it for an unedited plan. */
export function duplicateItinerary(itinerary: Itinerary): Itinerary {
  return copyItinerary(itinerary, { title: buildCopyTitle(itinerary.title), planRequest: null });
}
