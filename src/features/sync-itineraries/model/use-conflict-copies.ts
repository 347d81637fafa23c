import { useRecordState, type ItineraryRecord } from '@/entities/itinerary';

/** Returns the account's unresolved conflict copies: all, or those of `itineraryId`. */
export function useConflictCopies(itineraryId?: string): ItineraryRecord[] {
  return useRecordState(({ records, accountId }) =>
    Object.values(records).filter(
      ({ ownerId, isDeleted, conflictOfId }) =>
        ownerId === accountId &&
        !isDeleted &&
        conflictOfId !== null &&
        (itineraryId === undefined || conflictOfId === itineraryId),
    ),
  );
}
