import {
  mdiBinoculars,
  mdiCarEstate,
  mdiGasStationOutline,
  mdiMapMarkerStarOutline,
  mdiStorefrontOutline,
  mdiTent,
  mdiWaves,
} from '@mdi/js';

import type { Category } from '@/shared/api';
import { CATEGORY_COLORS, COLORS, MIN_TOUCH_TARGET } from '@/shared/theme';

import { buildNumberMarkup } from '../drawing/pin-markup';
import type { MapColors } from '../style/colors';

const CATEGORY_ICON_PATHS: Record<Category, string> = {
  campsite: mdiTent,
  track: mdiCarEstate,
  lookout: mdiBinoculars,
  swimming: mdiWaves,
  fuel: mdiGasStationOutline,
  town: mdiStorefrontOutline,
  other: mdiMapMarkerStarOutline,
};

const WHITE = COLORS.light.surface;

export const TOUCH_TARGET_MARKUP = `<circle class="touch-target" r="${MIN_TOUCH_TARGET / 2}"/>`;

export function buildIconMarkup(category: Category, size: number): string {
  return `<path transform="scale(${size / 24}) translate(-12 -12)" d="${CATEGORY_ICON_PATHS[category]}"/>`;
}

function buildDiscMarkup(radius: number, fill: string, colors: MapColors): string {
  return (
    `<circle cy="1.5" r="${radius + 1.5}" fill-opacity=".14"/>` +
    `<circle r="${radius}" fill="${fill}" stroke="${colors.routeEdge}" stroke-width="2"/>`
  );
}

export function buildCategoryMarkup(category: Category, radius: number, colors: MapColors): string {
  const icon = buildIconMarkup(category, radius * 1.2);
  return `${buildDiscMarkup(radius, CATEGORY_COLORS[category], colors)}<g fill="${WHITE}">${icon}</g>${TOUCH_TARGET_MARKUP}`;
}

export function buildClusterMarkup(label: string, radius: number, colors: MapColors): string {
  const count = buildNumberMarkup(label, 12.5);
  return `${buildDiscMarkup(radius, colors.label, colors)}<g fill="${colors.routeEdge}">${count}</g>${TOUCH_TARGET_MARKUP}`;
}

export function buildUserLocationMarkup({ userLocation }: MapColors): string {
  return (
    `<circle r="18" fill="${userLocation}" fill-opacity=".18"/>` +
    `<circle r="7.5" fill="${userLocation}" stroke="${WHITE}" stroke-width="3"/>`
  );
}
