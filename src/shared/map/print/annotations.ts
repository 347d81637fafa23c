import { formatDistance, KM_PER_MILE, type Units } from '@/shared/lib';

import { estimateTextWidth } from '../drawing/label-layout';
import { MAP_COLORS } from '../style/colors';
import { getWorldSize, type Box, type View } from '../tiles/projection';

// Print engines round sizes down, so exactly 9.5 would print below the 9.5 pt minimum.
export const MIN_FONT_SIZE_PT = 9.55;

const EQUATOR_KM = 40_075;
const MAX_SCALE_BAR_PT = 70;
const INSET_PT = 10;
const { label: inkColor, land: landColor } = MAP_COLORS.light;

type Annotation = { markup: string; box: Box };

/** Returns a bar of a round length, true at the latitude of the view's centre. */
export function buildScaleBar(view: View, units: Units): Annotation {
  const worldSize = getWorldSize(view.zoom);
  const mercatorY = (0.5 - (view.top + view.height / 2) / worldSize) * 2 * Math.PI;
  const kmPerPt = EQUATOR_KM / worldSize / Math.cosh(mercatorY);
  const kmPerUnit = units === 'metric' ? 1 : KM_PER_MILE;
  const maxDistance = (MAX_SCALE_BAR_PT * kmPerPt) / kmPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const multiple = [5, 2].find((factor) => factor * magnitude <= maxDistance) ?? 1;
  const distanceKm = multiple * magnitude * kmPerUnit;

  const text = formatDistance(distanceKm, units);
  const length = Number((distanceKm / kmPerPt).toFixed(1));
  const width = length + estimateTextWidth(text, MIN_FONT_SIZE_PT) + 14;
  const y = view.height - INSET_PT;
  return {
    box: [0, y - 14, INSET_PT + width, view.height],
    markup:
      `<g transform="translate(${INSET_PT} ${y})">` +
      `<rect x="-4" y="-11" width="${width.toFixed(1)}" height="15" rx="4" fill="${landColor}" fill-opacity=".85"/>` +
      `<path d="M0-5v4h${length}v-4" fill="none" stroke="${inkColor}"/>` +
      `<text x="${length + 5}" font-size="${MIN_FONT_SIZE_PT}" fill="${inkColor}">${text}</text></g>`,
  };
}

export function buildNorthArrow(view: View): Annotation {
  const x = view.width - INSET_PT - 7;
  return {
    box: [x - 12, 0, view.width, 40],
    markup:
      `<g transform="translate(${x} ${INSET_PT})" fill="${inkColor}"><path d="M0 0 4.5 12 0 9.5-4.5 12z"/>` +
      `<text y="23" text-anchor="middle" font-size="${MIN_FONT_SIZE_PT}" font-weight="700">N</text></g>`,
  };
}
