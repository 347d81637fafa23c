import {
  buildMapOverlay,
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
import type { MapOverlay } from '@/shared/map';

import { buildTotals } from './build-totals';
import type { ExportDay, ExportLeg, ExportOptions, ExportStop } from './export-model';
import { shortenPlaceName, summariseNames } from './place-names';
import { listSurfaceSections } from './surface-sections';

// A day's map draws this many stops of other days on each side, so its cost does not grow with the trip.
const CONTEXT_STOP_COUNT = 3;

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

function buildDayOverlay(
  { day, stops, origin }: TimelineDay,
  timeline: Timeline,
): MapOverlay | null {
  const [firstStop] = stops;
  if (!firstStop) {
    const originStops = timeline.stops.filter((entry) => entry.stop === origin);
    return (
      origin &&
      buildMapOverlay({ ...timeline, stops: originStops.map((entry) => ({ ...entry, leg: null })) })
    );
  }
  const startIndex = firstStop.number - 1;
  const nearbyStops = timeline.stops.slice(
    Math.max(0, startIndex - CONTEXT_STOP_COUNT),
    startIndex + stops.length + CONTEXT_STOP_COUNT,
  );
  return buildMapOverlay({ ...timeline, stops: nearbyStops }, { dayIndex: day.index });
}

/** Prefers a track, lookout or swimming spot, so that the days do not all show a campsite. */
function chooseDayCover({ day, origin }: TimelineDay, defaultCover: Cover): Cover {
  const highlight = day.stops.find((stop) =>
    ['track', 'lookout', 'swimming'].includes(stop.category),
  );
  const { landscape, category } = highlight ?? day.stops.at(-1) ?? origin ?? defaultCover;
  return { landscape, category };
}

export function buildDays(
  timeline: Timeline,
  defaultCover: Cover,
  options: ExportOptions,
): ExportDay[] {
  return timeline.days.map((timelineDay) => {
    const { day, date, origin, departure, sunset, stops } = timelineDay;
    const arrival = stops.at(-1)?.arrival ?? null;
    return {
      ...describeDay(timelineDay),
      label: `Day ${day.index + 1}`,
      shortDateText: date && formatDayDate(date, 'short'),
      longDateText: date && formatDayDate(date, 'long'),
      cover: chooseDayCover(timelineDay, defaultCover),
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
