import { z } from 'zod';

import { itinerarySchema } from '@/entities/itinerary/index.core';
import {
  apiSchemas,
  deleteSavedItinerary,
  getSavedItinerary,
  listItineraryRevisions,
  putSavedItinerary,
  type DeleteSavedItineraryParams,
  type ItineraryChangeResult,
  type ItineraryRevision,
  type ItineraryWrite,
} from '@/shared/api';

// The stored format's own schema, so that no download can create a row that fails to load.
const remoteRecordSchema = z.object({
  revision: z.int(),
  itinerary: itinerarySchema.nullable(),
  conflictOfId: z.string().nullable(),
  isBaseRevisionLost: z.boolean(),
});

/** `itinerary` is null for a tombstone. */
export type RemoteRecord = z.infer<typeof remoteRecordSchema>;

export type SyncApi = {
  listRevisions(): Promise<ItineraryRevision[]>;
  getRecord(id: string, baseRevision?: number): Promise<RemoteRecord>;
  putRecord(id: string, change: ItineraryWrite): Promise<ItineraryChangeResult>;
  deleteRecord(id: string, change: DeleteSavedItineraryParams): Promise<ItineraryChangeResult>;
};

/** Validates every reply, because a Wi-Fi sign-in page can answer any request with a 200. */
export const syncApi: SyncApi = {
  listRevisions: async () =>
    apiSchemas.listItineraryRevisionsResponse.parse(await listItineraryRevisions()).items,
  getRecord: async (id, baseRevision) =>
    remoteRecordSchema.parse(await getSavedItinerary(id, { baseRevision })),
  putRecord: async (id, change) =>
    apiSchemas.putSavedItineraryResponse.parse(await putSavedItinerary(id, change)),
  deleteRecord: async (id, change) =>
    apiSchemas.deleteSavedItineraryResponse.parse(await deleteSavedItinerary(id, change)),
};
