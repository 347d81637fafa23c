import {
  CUSTOM_LOCATION_LABEL,
  formatClockTime,
  formatDayDate,
  formatSurface,
  formatTimeZone,
  formatTotals,
  formatTrackDistance,
  formatZoneShift,
  shortenPlaceName,
  type FuelGap,
  type RouteWarning,
  type Stop,
  type Timeline,
  type TimelineDay,
  type TimelineLeg,
  type TimelineStop,
} from '@/entities/itinerary/index.core';
import { CATEGORY_LABELS } from '@/entities/place/index.core';
import type { Cover } from '@/shared/artwork';
import {
  buildMapUrl,
  formatCoordinates,
  formatDistance,
  formatDuration,
  joinDetails,
  type Units,
} from '@/shared/lib';

import { describeFill } from './build-fuel-plan';
import { buildDayOverlay } from './build-overlays';
import { buildTotals } from './build-totals';
import type {
  ExportDay,
  ExportDeparture,
  ExportLeg,
  ExportOptions,
  ExportStop,
} from './export-model';
import { formatWaypointName, summariseNames } from './place-names';
import { listSurfaceSections } from './surface-sections';

const CATEGORIES_BY_SCENERY: Cover['category'][] = [
  'track',
  'swimming',
  'lookout',
  'campsite',
  'town',
  'other',
  'fuel',
];

function listWarningTitles(warnings: RouteWarning[], target: RouteWarning['target']): string[] {
  return warnings.filter((warning) => warning.target === target).map((warning) => warning.title);
}

function describeSurface(leg: TimelineLeg, units: Units): string {
  if (leg.distanceKm === 0) return 'No driving';
  return joinDetails(formatSurface(leg, units), formatTrackDistance(leg, units));
}

function buildLeg(leg: TimelineLeg, warnings: RouteWarning[], units: Units): ExportLeg {
  return {
    summaryText: formatTotals(leg, units),
    surfaceText: describeSurface(leg, units),
    roadNames: leg.distanceKm > 0 ? leg.roadNames : [],
    warningTitles: listWarningTitles(warnings, 'leg'),
    sections: listSurfaceSections(leg),
    polyline: leg.isApproximate ? null : leg.polyline,
  };
}

function describeCategory({ placeId, category }: Stop): string {
  if (placeId === null) return CUSTOM_LOCATION_LABEL;
  return category === 'other' ? 'Point of interest' : CATEGORY_LABELS[category];
}

function buildStop(
  entry: TimelineStop,
  day: TimelineDay,
  fuelGaps: FuelGap[],
  options: ExportOptions,
): ExportStop {
  const { stop, leg, zoneShiftMin } = entry;
  const time = entry.arrival ?? entry.departure;
  const hasStay = leg !== null && entry !== day.stops.at(-1) && stop.stayDurationMin > 0;
  return {
    number: entry.number,
    name: stop.name,
    lat: stop.lat,
    lng: stop.lng,
    coordinatesText: formatCoordinates(stop),
    mapUrl: buildMapUrl(stop),
    category: stop.category,
    categoryText: describeCategory(stop),
    timeText: time && formatClockTime(time, day.departure),
    zoneChangeText:
      zoneShiftMin === 0
        ? null
        : joinDetails(formatZoneShift(zoneShiftMin), time && formatTimeZone(time)),
    stayText: hasStay ? `Stay ${formatDuration(stop.stayDurationMin)}` : null,
    trackText:
      stop.track &&
      `${formatDistance(stop.track.lengthKm, options.units)} long. The distance and time are to its far end.`,
    fillText: describeFill(entry, fuelGaps, options.units),
    isOvernight: entry.isOvernight,
    note: options.includesNotes ? stop.note : '',
    warningTitles: listWarningTitles(entry.warnings, 'stop'),
    leg: leg && buildLeg(leg, entry.warnings, options.units),
  };
}

function describeDay({ day, origin }: TimelineDay): Pick<ExportDay, 'title' | 'subtitle'> {
  const allNames = [...(origin ? [origin] : []), ...day.stops].map((stop) =>
    shortenPlaceName(stop.name),
  );
  const [startName, ...viaNames] = allNames.filter((name, index) => name !== allNames[index - 1]);
  if (day.stops.length === 0 || startName === undefined) {
    return {
      title: day.isRestDay ? 'Rest day' : 'No stops planned',
      subtitle: origin && `Staying at ${formatWaypointName(origin)}`,
    };
  }
  const endName = viaNames.pop();
  const subtitle = viaNames.length > 0 ? `via ${summariseNames(viaNames)}` : null;
  if (endName === undefined) return { title: startName, subtitle };
  return {
    title: startName === endName ? `Loop from ${startName}` : `${startName} to ${endName}`,
    subtitle,
  };
}

function describeDeparture({ origin, departure, stops }: TimelineDay): ExportDeparture | null {
  if (!origin || !departure || !stops[0]) return null;
  return {
    originNumber: stops[0].number - 1,
    originName: formatWaypointName(origin),
    timeText: formatClockTime(departure),
  };
}

/** Returns the cover of the day's most scenic stop whose category differs from that of the previous day. */
function chooseDayCover({ day, origin }: TimelineDay, previousCover: Cover): Cover {
  const candidates = CATEGORIES_BY_SCENERY.flatMap((category) =>
    day.stops.filter((stop) => stop.category === category),
  );
  const { landscape, category } =
    candidates.find((stop) => stop.category !== previousCover.category) ??
    candidates[0] ??
    origin ??
    previousCover;
  return { landscape, category };
}

export function buildDays(
  timeline: Timeline,
  itineraryCover: Cover,
  options: ExportOptions,
): ExportDay[] {
  let cover = itineraryCover;
  return timeline.days.map((timelineDay) => {
    cover = chooseDayCover(timelineDay, cover);
    const { day, date, departure, sunset, stops } = timelineDay;
    const arrival = stops.at(-1)?.arrival ?? null;
    return {
      ...describeDay(timelineDay),
      label: `Day ${day.index + 1}`,
      shortDateText: date && formatDayDate(date, 'short'),
      longDateText: date && formatDayDate(date, 'long'),
      cover,
      totals: stops.some((entry) => entry.leg)
        ? buildTotals(timelineDay.totals, options.units)
        : null,
      departure: describeDeparture(timelineDay),
      arrivalText: arrival && formatClockTime(arrival, departure),
      sunsetText: sunset && formatClockTime(sunset),
      note: options.includesNotes ? day.note : '',
      warningTitles: listWarningTitles(timelineDay.warnings, 'day'),
      stops: stops.map((entry) => buildStop(entry, timelineDay, timeline.fuelPlan.gaps, options)),
      mapOverlay: buildDayOverlay(timelineDay, timeline),
    };
  });
}
