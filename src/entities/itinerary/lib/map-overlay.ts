import { decode, encode } from '@mapbox/polyline';

import type { MapOverlay, MapPin, MapRouteLine } from '@/shared/map';

import type { Timeline, TimelineLeg, TimelineStop } from '../model/timeline/timeline';

type MapOverlayOptions = {
  /** Dims every other day. */
  dayIndex?: number | null;
  showsFuel?: boolean;
};

// Routed legs keep their identity across edits, so each polyline is split only once.
const routeLinesByLeg = new WeakMap<TimelineLeg, MapRouteLine[]>();

function splitBySurface(leg: TimelineLeg): MapRouteLine[] {
  if (leg.isApproximate) return [{ kind: 'approximate', polyline: leg.polyline }];
  const points = decode(leg.polyline);
  return leg.segments.map(({ surface, startIndex, endIndex }) => ({
    kind: surface,
    polyline: encode(points.slice(startIndex, endIndex + 1)),
  }));
}

function getRouteLines(leg: TimelineLeg | null): MapRouteLine[] {
  if (!leg) return [];
  const routeLines = routeLinesByLeg.get(leg) ?? splitBySurface(leg);
  routeLinesByLeg.set(leg, routeLines);
  return routeLines;
}

/** Returns each fuel stop beside the legs of `stops` once, omitting those that are stops already. */
function listFuelPins(stops: TimelineStop[]): MapPin[] {
  const pins = new Map<string | null, MapPin>();
  for (const { placeId, name, lat, lng } of stops.flatMap(({ leg }) => leg?.fuelStops ?? [])) {
    pins.set(placeId, { id: placeId, name, lat, lng });
  }
  for (const { stop } of stops) pins.delete(stop.placeId);
  return [...pins.values()];
}

/** A stop pin's id is the stop's id. A fuel pin's id is the place's id. */
export function buildMapOverlay(
  { stops }: Timeline,
  { dayIndex = null, showsFuel = false }: MapOverlayOptions = {},
): MapOverlay {
  const isDimmed = (entry: TimelineStop): boolean =>
    dayIndex !== null && entry.dayIndex !== dayIndex;
  return {
    routeLines: stops.flatMap((entry) =>
      getRouteLines(entry.leg).map((line) => ({ ...line, isDimmed: isDimmed(entry) })),
    ),
    stopPins: stops.map((entry) => {
      const { id, name, lat, lng } = entry.stop;
      return { id, name, lat, lng, label: String(entry.number), isDimmed: isDimmed(entry) };
    }),
    fuelPins: showsFuel ? listFuelPins(stops) : [],
  };
}
