import type { Stop } from '@/entities/itinerary';
import type { Cover } from '@/shared/artwork';
import type { Units } from '@/shared/lib';
import type { MapOverlay, MapRouteLine } from '@/shared/map';

export type ContentOptions = { includesNotes: boolean; includesIntentions: boolean };

export const DEFAULT_CONTENT_OPTIONS: ContentOptions = {
  includesNotes: true,
  includesIntentions: true,
};

export type ExportOptions = ContentOptions & { units: Units };

export type SurfaceSection = { kind: MapRouteLine['kind']; distanceKm: number };

export type ExportTotals = {
  /** "308 km", or "approx. 308 km". */
  distanceText: string;
  /** Null when a leg is approximate. */
  durationText: string | null;
  /** "57 km", "None", or "Unknown" when a leg is approximate. */
  unsealedText: string;
  /** Null when the surface of the whole distance is recorded. */
  unrecordedText: string | null;
  /** Null when there is no ferry. */
  ferryText: string | null;
  /** "308 km · 5 h 36 min". */
  summaryText: string;
  surfaceText: string | null;
  isApproximate: boolean;
};

export type ExportLeg = {
  summaryText: string;
  surfaceText: string;
  roadNames: string[];
  warningTitles: string[];
  sections: SurfaceSection[];
  /** An encoded polyline. Null for an approximate leg, whose straight line is not a road. */
  polyline: string | null;
};

export type ExportStop = {
  number: number;
  name: string;
  lat: number;
  lng: number;
  coordinatesText: string;
  mapUrl: string;
  category: Stop['category'];
  categoryText: string;
  /** The arrival time, or the departure time at the first stop. Null after an approximate leg. */
  timeText: string | null;
  /** Set where the time zone differs from that of the previous stop. */
  zoneChangeText: string | null;
  stayText: string | null;
  /** Set for a track, whose coordinates are part-way along it. */
  trackText: string | null;
  /** Set where the fuel plan relies on a full tank. */
  fillText: string | null;
  isOvernight: boolean;
  note: string;
  warningTitles: string[];
  /** The leg that ends here. */
  leg: ExportLeg | null;
};

export type ExportDeparture = { originNumber: number; originName: string; timeText: string };

export type ExportDay = {
  /** "Day 2". */
  label: string;
  shortDateText: string | null;
  longDateText: string | null;
  title: string;
  subtitle: string | null;
  cover: Cover;
  /** Null when the day has no leg. */
  totals: ExportTotals | null;
  /** Null on the first day and on a day with no stops. */
  departure: ExportDeparture | null;
  arrivalText: string | null;
  sunsetText: string | null;
  note: string;
  warningTitles: string[];
  stops: ExportStop[];
  /** Null when the day has no stops. */
  mapOverlay: MapOverlay | null;
};

export type FuelMarker = {
  kind: 'fill' | 'overnight' | 'finish';
  name: string;
  detailText: string;
  distanceFromStartKm: number;
};

export type ExportFuelGap = {
  label: string;
  exceedsRange: boolean;
  start: FuelMarker;
  end: FuelMarker;
  overnightMarkers: FuelMarker[];
  sections: SurfaceSection[];
};

export type ExportFuelPlan = {
  isWithinRange: boolean;
  title: string;
  detail: string;
  longestGapText: string;
  gaps: ExportFuelGap[];
};

export type ExportWarning = {
  icon:
    'approximate' | 'clock' | 'closure' | 'ferry' | 'fuel' | 'permit' | 'road' | 'sunset' | 'water';
  title: string;
  /** "Day 2", "Days 1–2" or "Night 1". */
  daysText: string;
  detail: string;
  sourceText: string | null;
};

/** A null `timeText` is printed as a blank line to fill in. */
export type ScheduledTime = { dayText: string; timeText: string | null; zoneText: string };

export type DayEndPosition = {
  dayText: string;
  name: string;
  coordinatesText: string;
  dueText: string | null;
};

export type ExportIntentions = {
  originName: string;
  hasDates: boolean;
  departure: ScheduledTime;
  finish: ScheduledTime;
  overdue: ScheduledTime;
  positions: DayEndPosition[];
  roadNames: string[];
};

/** Everything that the previews, the PDF, the image and the GPX file show, already formatted. */
export type ExportModel = {
  title: string;
  /** "3 days · 11 stops · New South Wales". */
  scopeText: string;
  shortDatesText: string | null;
  longDatesText: string | null;
  cover: Cover;
  totals: ExportTotals;
  stopCount: number;
  nightCountText: string;
  overnightNamesText: string;
  notes: string;
  days: ExportDay[];
  mapOverlay: MapOverlay;
  /** Null when there is no leg. */
  fuelPlan: ExportFuelPlan | null;
  warnings: ExportWarning[];
  /** Null when left out. */
  intentions: ExportIntentions | null;
  /** Null when no leg is routed. */
  roadDataText: string | null;
};
