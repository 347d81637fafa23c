import { decode as decodePolyline } from '@mapbox/polyline';

import { joinDetails } from '@/shared/lib';

import type { ExportDay, ExportModel, ExportStop } from '../model/export-model';
import { markup, trustMarkup, type Markup } from './markup';

// Garmin's symbol names, which most other navigators also recognise.
const WAYPOINT_SYMBOLS: Record<ExportStop['category'], string> = {
  campsite: 'Campground',
  track: 'Trail Head',
  lookout: 'Scenic Area',
  swimming: 'Swimming Area',
  fuel: 'Gas Station',
  town: 'City (Small)',
  other: 'Flag, Blue',
};

function renderWaypoint(stop: ExportStop, day: ExportDay): Markup {
  const description = joinDetails(
    day.label,
    stop.timeText,
    stop.isOvernight && 'Overnight',
    stop.trackText,
    stop.fillText,
    stop.note,
  );
  return markup`
  <wpt lat="${stop.lat.toFixed(5)}" lon="${stop.lng.toFixed(5)}">
    <name>${stop.number}. ${stop.name}</name>
    <desc>${description}</desc>
    <sym>${WAYPOINT_SYMBOLS[stop.category]}</sym>
    <type>${stop.categoryText}</type>
  </wpt>`;
}

/** Joins consecutive routed legs. An approximate leg ends a segment, so that no line is drawn for it. */
function listSegmentPolylines({ stops }: ExportDay): string[][] {
  const segments: string[][] = [[]];
  for (const { leg } of stops) {
    if (leg?.polyline) segments.at(-1)?.push(leg.polyline);
    else segments.push([]);
  }
  return segments.filter((polylines) => polylines.length > 0);
}

function renderSegment(polylines: string[]): Markup {
  const points = polylines
    .flatMap((polyline) => decodePolyline(polyline))
    .map(([lat, lng]) => `<trkpt lat="${lat.toFixed(5)}" lon="${lng.toFixed(5)}"/>\n`);
  return trustMarkup(`<trkseg>\n${points.join('')}</trkseg>`);
}

function renderTrack(day: ExportDay): Markup | null {
  const segments = listSegmentPolylines(day);
  if (segments.length === 0) return null;
  const description = joinDetails(
    day.totals?.summaryText,
    day.totals?.isApproximate && 'Drives with no known road are left out',
  );
  return markup`
  <trk>
    <name>${day.label}: ${day.title}</name>
    <desc>${description}</desc>
    ${segments.map(renderSegment)}
  </trk>`;
}

/** Returns a GPX 1.1 document with a waypoint for each stop and a track for each day. */
export function buildGpx(model: ExportModel): string {
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Saltbush" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    <name>${model.title}</name>
    <desc>${joinDetails(model.scopeText, model.totals.summaryText, model.notes)}</desc>
    <copyright author="OpenStreetMap contributors">
      <license>https://www.openstreetmap.org/copyright</license>
    </copyright>
  </metadata>${model.days.map((day) => day.stops.map((stop) => renderWaypoint(stop, day)))}${model.days.map(renderTrack)}
</gpx>
`.source;
}
