import {
  formatClockTime,
  formatDayDate,
  formatSurface,
  formatTimeZone,
  formatTotals,
  formatZoneShift,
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
  formatDuration,
  joinDetails,
  type Units,
} from '@/shared/lib';

import { buildDayOverlay } from './build-overlays';
import { buildTotals } from './build-totals';
import type { ExportDay, ExportLeg, ExportOptions, ExportStop } from './export-model';
import { shortenPlaceName, summariseNames } from './place-names';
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

function buildLeg(leg: TimelineLeg, units: Units): ExportLeg {
  return {
    summaryText: formatTotals(leg, units),
    surfaceText: leg.distanceKm > 0 ? formatSurface(leg, units) : 'No driving',
    roadNames: leg.roadNames,
    sections: listSurfaceSections(leg),
    polyline: leg.isApproximate ? null : leg.polyline,
  };
}

function buildStop(entry: TimelineStop, day: TimelineDay, options: ExportOptions): ExportStop {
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
    categoryText: stop.placeId === null ? 'Dropped pin' : CATEGORY_LABELS[stop.category],
    timeText: time && formatClockTime(time, day.departure),
    zoneChangeText:
      zoneShiftMin === 0
        ? null
        : joinDetails(formatZoneShift(zoneShiftMin), time && formatTimeZone(time)),
    stayText: hasStay ? `Stay ${formatDuration(stop.stayDurationMin)}` : null,
    isOvernight: entry.isOvernight,
    note: options.includesNotes ? stop.note : '',
    warningTitles: entry.warnings.map((warning) => warning.title),
    leg: leg && buildLeg(leg, options.units),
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
      subtitle: origin && `Staying at ${origin.name}`,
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
    const { day, date, origin, departure, sunset, stops } = timelineDay;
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
      departure: origin &&
        departure && { originName: origin.name, timeText: formatClockTime(departure) },
      arrivalText: arrival && formatClockTime(arrival, departure),
      sunsetText: sunset && formatClockTime(sunset),
      note: options.includesNotes ? day.note : '',
      warningTitles: timelineDay.warnings.map((warning) => warning.title),
      stops: stops.map((entry) => buildStop(entry, timelineDay, options)),
      mapOverlay: buildDayOverlay(timelineDay, timeline),
    };
  });
}
