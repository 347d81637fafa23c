import { z } from 'zod';

import { itinerarySchema } from '../itinerary';

const STORAGE_VERSION = 1;

export const RECORD_KEY_PREFIX = 'saltbush:itinerary:';

const recordSchema = z.object({
  itinerary: itinerarySchema,
  /** Null for an anonymous user's draft. */
  ownerId: z.string().nullable(),
  /** A draft stays on the device, and is never uploaded. */
  isDraft: z.boolean(),
  /** The record is kept until the server has acknowledged the deletion. */
  isDeleted: z.boolean(),
  /** Set on the losing version of a sync conflict, until the user keeps or discards it. */
  conflictOfId: z.string().nullable(),
  /** The server revision that this record is based on, or 0 before the first upload. */
  revision: z.int().min(0),
  /**
   * The record's entry in the upload queue. `id` lasts until the server has acknowledged every
   * edit, and `sequence` rises with each edit, so the server can recognise a repeated request.
   */
  pendingChange: z.object({ id: z.string(), sequence: z.int() }).nullable(),
});

const rowSchema = z.object({ version: z.literal(STORAGE_VERSION), record: recordSchema });

export type ItineraryRecord = z.infer<typeof recordSchema>;

export function serialiseRecord(record: ItineraryRecord): string {
  return JSON.stringify({ version: STORAGE_VERSION, record });
}

/** Returns null when `row` is not a valid row of a known version. */
export function parseRecord(row: string): ItineraryRecord | null {
  try {
    return rowSchema.parse(JSON.parse(row)).record;
  } catch {
    return null;
  }
}
