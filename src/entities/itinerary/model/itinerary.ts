import { z } from 'zod';

import type { PlanRequest } from '@/shared/api';

// These schemas define the stored format, so they do not reuse the generated API validators.
const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const placeSnapshotSchema = coordinatesSchema.extend({
  /** Null for a custom location. */
  placeId: z.string().nullable(),
  name: z.string(),
  category: z.enum(['campsite', 'track', 'lookout', 'swimming', 'fuel', 'town', 'other']),
  /** Null for a custom location. */
  state: z.enum(['NSW', 'VIC', 'QLD', 'WA', 'SA', 'TAS', 'NT', 'ACT']).nullable(),
  timeZone: z.string(),
  landscape: z.enum(['red-centre', 'tropical-north', 'high-country', 'coast', 'golden-plains']),
  parkName: z.string().nullable(),
  hasFuel: z.boolean(),
  /** Null when not recorded. */
  hasDrinkingWater: z.boolean().nullable(),
  track: z.object({ lengthKm: z.number(), points: z.array(coordinatesSchema) }).nullable(),
});

const stopSchema = placeSnapshotSchema.extend({
  id: z.string(),
  /** The index within `Day.stops`. */
  order: z.int().min(0),
  note: z.string(),
  stayDurationMin: z.int().min(0),
  /** The order in which `track.points` are driven. `auto` enters at the nearer end. */
  trackDirection: z.enum(['auto', 'forward', 'backward']),
});

const daySchema = z.object({
  id: z.string(),
  /** The index within `Itinerary.days`. */
  index: z.int().min(0),
  note: z.string(),
  /** Minutes after midnight, in the time zone where the day starts. */
  departureMinute: z.int().min(0).max(1439),
  /** True only while `stops` is empty. */
  isRestDay: z.boolean(),
  stops: z.array(stopSchema),
});

export const itinerarySchema = z.object({
  id: z.string(),
  title: z.string(),
  notes: z.string(),
  /** A calendar date, `YYYY-MM-DD`. */
  startDate: z.iso.date().nullable(),
  roadPreference: z.enum(['any', 'preferSealed']),
  /** The shared itinerary that this one was copied from. */
  sourceItineraryId: z.string().nullable(),
  /** The request that planned this itinerary, if the planner did. */
  planRequest: z.custom<PlanRequest>((value) => typeof value === 'object').nullable(),
  days: z.array(daySchema).min(1),
  /** Set by the store on each edit. */
  updatedAt: z.iso.datetime({ offset: true }),
});

export type Position = z.infer<typeof coordinatesSchema>;
/** The fields of a place that a stop keeps, so that it works offline and outlives the place. */
export type PlaceSnapshot = z.infer<typeof placeSnapshotSchema>;
export type Stop = z.infer<typeof stopSchema>;
export type Day = z.infer<typeof daySchema>;
export type Itinerary = z.infer<typeof itinerarySchema>;

/** A pure edit. It returns its argument when it changes nothing. */
export type ItineraryEdit = (itinerary: Itinerary) => Itinerary;
