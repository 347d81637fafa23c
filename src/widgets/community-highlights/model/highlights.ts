import { formatStates } from '@/entities/community';
import { CATEGORY_LABELS, getPlaceCover } from '@/entities/place';
import type { Author, PlaceSubmission, SharedItinerarySummary } from '@/shared/api';
import type { Cover } from '@/shared/artwork';
import { formatCount, joinDetails } from '@/shared/lib';

export type Highlight = Cover & {
  id: string;
  kind: 'itinerary' | 'place';
  title: string;
  details: string;
  author: Author | null;
  ratingAvg: number;
  ratingCount: number;
  photoUrl?: string;
};

/** Merges `shares` and `places`, best rated first. */
export function buildHighlights(
  shares: SharedItinerarySummary[],
  places: PlaceSubmission[],
): Highlight[] {
  const highlights = [
    ...shares.map<Highlight>((share) => ({
      ...share,
      kind: 'itinerary',
      category: share.coverCategory,
      details: joinDetails(formatCount(share.dayCount, 'day'), formatStates(share.states)),
    })),
    ...places.map<Highlight>((place) => ({
      ...place,
      ...getPlaceCover(place, 'thumbnail'),
      kind: 'place',
      title: place.name,
      details: joinDetails(CATEGORY_LABELS[place.category], place.state),
    })),
  ];
  return highlights.sort((first, second) => second.ratingAvg - first.ratingAvg);
}
