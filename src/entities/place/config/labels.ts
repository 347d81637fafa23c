import type { Category, State } from '@/shared/api';

export const CATEGORY_LABELS: Record<Category, string> = {
  campsite: 'Campsite',
  track: '4WD track',
  lookout: 'Lookout',
  swimming: 'Swimming',
  fuel: 'Fuel stop',
  town: 'Town',
  other: 'Other',
};

export const STATE_NAMES: Record<State, string> = {
  NSW: 'New South Wales',
  VIC: 'Victoria',
  QLD: 'Queensland',
  WA: 'Western Australia',
  SA: 'South Australia',
  TAS: 'Tasmania',
  NT: 'Northern Territory',
  ACT: 'Australian Capital Territory',
};

export const STATES = Object.keys(STATE_NAMES) as State[];
