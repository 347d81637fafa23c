import { Category } from '@/shared/api';
import type { IconName } from '@/shared/ui';

export const CATEGORIES = Object.values(Category);

export const CATEGORY_ICONS: Record<Category, IconName> = {
  campsite: 'tent',
  track: 'car-estate',
  lookout: 'binoculars',
  swimming: 'waves',
  fuel: 'gas-station-outline',
  town: 'storefront-outline',
  other: 'map-marker-star-outline',
};
