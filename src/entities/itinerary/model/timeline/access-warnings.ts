import type { LegRoad } from '@/shared/api';

import { ACCESS_RULES, type AccessArea, type AccessRule } from '../../config/access-rules';
import type { Position, Stop } from '../itinerary';
import { createWarning } from './create-warning';
import type { RouteWarning, TimelineDay, TimelineLeg } from './timeline';

/** Shorter stretches are campground driveways, or town streets whose surface is not recorded. */
const MIN_MATCHED_KM = { track: 1, unsealed: 5 };

// Stops and routed legs keep their identity across edits, so each is matched only once.
const rulesBySubject = new WeakMap<Stop | TimelineLeg, AccessRule[]>();

function isInArea({ bounds, excludedName }: AccessArea, position: Position, name: string): boolean {
  const { lat, lng } = position;
  const isInBounds =
    lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
  return isInBounds && !excludedName?.test(name);
}

function matchesRoad(area: AccessArea, road: LegRoad): boolean {
  if (!isInArea(area, road, road.name ?? '')) return false;
  if ('name' in area) return area.name.test(road.name ?? '');
  const surfaceKm = area.surface === 'track' ? road.trackKm : road.distanceKm - road.sealedKm;
  return surfaceKm >= MIN_MATCHED_KM[area.surface];
}

function matchesStop(area: AccessArea, stop: Stop): boolean {
  // Towns and roadhouses are often named after a desert or road that they lie outside.
  if (stop.category === 'town' || stop.category === 'fuel') return false;
  if (!isInArea(area, stop, stop.name)) return false;
  if ('name' in area) return area.name.test(`${stop.name} ${stop.parkName ?? ''}`);
  return area.surface === 'unsealed' || stop.category === 'track';
}

function findRules(
  subject: Stop | TimelineLeg,
  matchesArea: (area: AccessArea) => boolean,
): AccessRule[] {
  const rules =
    rulesBySubject.get(subject) ?? ACCESS_RULES.filter((rule) => rule.areas.some(matchesArea));
  rulesBySubject.set(subject, rules);
  return rules;
}

/** With no `date`, every rule may apply. */
function appliesOnDate({ period }: AccessRule, date: string | null): boolean {
  if (!period || date === null) return true;
  const monthDay = date.slice('YYYY-'.length);
  return period.start <= period.end
    ? monthDay >= period.start && monthDay <= period.end
    : monthDay >= period.start || monthDay <= period.end;
}

function getSeverity(rule: AccessRule, date: string | null): RouteWarning['severity'] {
  if (rule.kind === 'permit') return 'caution';
  return date === null ? 'info' : 'danger';
}

/** Returns one warning a rule, at the first leg or stop where it applies on that day's date. */
export function findAccessWarnings(days: TimelineDay[]): RouteWarning[] {
  const warnings = new Map<AccessRule, RouteWarning>();
  let lastStops: TimelineDay['stops'] = [];
  for (const { date, stops } of days) {
    // The previous night's stop is checked again, because a closure can begin during a stay.
    for (const entry of [...lastStops, ...stops]) {
      const { stop } = entry;
      const leg = lastStops.includes(entry) ? null : entry.leg;
      const stopRules = findRules(stop, (area) => matchesStop(area, stop));
      const legRules = leg
        ? findRules(leg, (area) => leg.roads.some((road) => matchesRoad(area, road)))
        : [];
      for (const rule of [...legRules, ...stopRules]) {
        if (warnings.has(rule) || !appliesOnDate(rule, date)) continue;
        const { kind, title, detail, source } = rule;
        const target = stopRules.includes(rule) ? 'stop' : 'leg';
        const severity = getSeverity(rule, date);
        warnings.set(rule, createWarning(entry, { kind, title, detail, source, target, severity }));
      }
    }
    if (stops.length > 0) lastStops = stops.slice(-1);
  }
  return [...warnings.values()];
}
