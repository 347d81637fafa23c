import type { Facility } from '@/shared/api';
import type { IconName } from '@/shared/ui';

export const FACILITY_CHIPS: Record<Facility, { label: string; icon: IconName }> = {
  toilets: { label: 'Toilets', icon: 'human-male-female' },
  drinkingWater: { label: 'Drinking water', icon: 'water-outline' },
  free: { label: 'Free', icon: 'currency-usd-off' },
  dogs: { label: 'Dogs allowed', icon: 'dog-side' },
  diesel: { label: 'Diesel', icon: 'fuel' },
};
