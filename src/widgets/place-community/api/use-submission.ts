import { useGetPlaceSubmission, type PlaceRead, type PlaceSubmission } from '@/shared/api';

/** Returns the author and photos of `place`, if a user submitted it. */
export function useSubmission(place: PlaceRead): PlaceSubmission | undefined {
  return useGetPlaceSubmission(place.id, { query: { enabled: place.source === 'submission' } })
    .data;
}
