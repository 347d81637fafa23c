import type { FeedSort, State } from '@/shared/api';

export type CommunitySection = 'itineraries' | 'places' | 'own';

export type FeedFilters = { sort: FeedSort; state: State[] };
