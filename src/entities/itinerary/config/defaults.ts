import type { Category } from '@/shared/api';

/** Also the name of a custom location that the user has not named. */
export const CUSTOM_LOCATION_LABEL = 'Dropped pin';

export const DEFAULT_DEPARTURE_MINUTE = 8 * 60;

export const DEFAULT_STAY_DURATION_MIN: Record<Category, number> = {
  campsite: 30,
  // The time on a track is the drive time of its leg.
  track: 0,
  lookout: 30,
  swimming: 60,
  fuel: 15,
  town: 30,
  other: 30,
};
