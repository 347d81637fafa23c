import dayjs from 'dayjs';

import {
  chooseCoverArt,
  formatDateRange,
  formatDayDate,
  listStates,
  shortenPlaceName,
  type Timeline,
} from '@/entities/itinerary/index.core';
import { STATE_NAMES } from '@/entities/place/index.core';
import { formatCount, joinDetails } from '@/shared/lib';

import { buildDays } from './build-days';
import { buildFuelPlan } from './build-fuel-plan';
import { buildIntentions } from './build-intentions';
import { buildOverviewOverlay } from './build-overlays';
import { buildTotals } from './build-totals';
import { buildWarnings } from './build-warnings';
import type { ExportModel, ExportOptions } from './export-model';
import { summariseNames } from './place-names';

/** Returns "Friday 14 to Sunday 16 May 2027". */
function formatLongDateRange({ days }: Timeline): string | null {
  const startDate = days[0]?.date;
  const endDate = days.at(-1)?.date;
  if (!startDate || !endDate) return null;
  const start = dayjs(startDate);
  const endText = formatDayDate(endDate, 'full');
  if (startDate === endDate) return endText;
  if (start.isSame(endDate, 'month')) return `${start.format('dddd D')} to ${endText}`;
  return `${formatDayDate(startDate, start.isSame(endDate, 'year') ? 'long' : 'full')} to ${endText}`;
}

function describeScope({ itinerary, days, stops }: Timeline): string {
  const states = listStates(itinerary);
  const stateNames = states.length > 1 ? states : states.map((state) => STATE_NAMES[state]);
  return joinDetails(
    formatCount(days.length, 'day'),
    formatCount(stops.length, 'stop'),
    stateNames.join(', '),
  );
}

/** An OpenStreetMap graph's version starts with its extract's date, or with "undated". */
function describeRoadSource(dataVersion: string): string {
  const extractDate = /^\d{4}-\d{2}-\d{2}/.exec(dataVersion)?.[0];
  if (extractDate) return `OpenStreetMap, ${dayjs(extractDate).format('D MMMM YYYY')}`;
  return dataVersion.startsWith('undated') ? 'OpenStreetMap' : dataVersion;
}

/** Formats the editor's `timeline` for export. It calculates no distance or drive time itself. */
export function buildExportModel(timeline: Timeline, options: ExportOptions): ExportModel {
  const { itinerary, dataVersion } = timeline;
  const cover = chooseCoverArt(itinerary);
  const overnightStops = timeline.days.flatMap((day) => day.overnightStop ?? []);
  const overnightNames = new Set(overnightStops.map((stop) => shortenPlaceName(stop.name)));
  return {
    title: itinerary.title,
    scopeText: describeScope(timeline),
    shortDatesText: formatDateRange(itinerary),
    longDatesText: formatLongDateRange(timeline),
    cover,
    totals: buildTotals(timeline.totals, options.units),
    stopCount: timeline.stops.length,
    nightCountText:
      timeline.days.length > 1 ? formatCount(timeline.days.length - 1, 'night') : 'Day trip',
    overnightNamesText: summariseNames([...overnightNames]),
    notes: options.includesNotes ? itinerary.notes : '',
    days: buildDays(timeline, cover, options),
    mapOverlay: buildOverviewOverlay(timeline),
    fuelPlan: buildFuelPlan(timeline, options.units),
    warnings: buildWarnings(timeline, options.units),
    intentions: options.includesIntentions ? buildIntentions(timeline) : null,
    roadDataText: dataVersion && `Road data: ${describeRoadSource(dataVersion)}.`,
  };
}
