import escapeHtml from 'escape-html';

import type { MapColors } from '../style/colors';
import { BASELINE_OFFSET_EM } from './label-markup';
import { getHeadCentre, PIN_LENGTH_RADII, type PinPose } from './pin-layout';

/** A head of radius 1 above a tip at the origin. */
const TEARDROP_PATH = `M0 0C-.3-.45-1-.85-1-${PIN_LENGTH_RADII}a1 1 0 0 1 2 0C1-.85 .3-.45 0 0z`;

/** Returns SVG elements for a pin with its tip at the origin and `content` centred on its head. */
export function buildPinMarkup(
  content: string,
  pose: PinPose,
  radius: number,
  colors: MapColors,
): string {
  const head = getHeadCentre({ x: 0, y: 0 }, pose, radius);
  const leader =
    pose.leaderLength > 0
      ? `<path d="M0 0v-${pose.leaderLength + 2}" stroke="${colors.route}"/>`
      : '';
  return (
    `<g transform="rotate(${pose.angle})">` +
    `<path d="${TEARDROP_PATH}" transform="translate(0 -${pose.leaderLength}) scale(${radius})" ` +
    `fill="${colors.route}" stroke="${colors.routeEdge}" stroke-width=".13" stroke-linejoin="round"/>` +
    `${leader}</g><g transform="translate(${head.x.toFixed(1)} ${head.y.toFixed(1)})" ` +
    `fill="${colors.onRoute}">${content}</g>`
  );
}

export function buildNumberMarkup(label: string, size: number): string {
  const y = (size * BASELINE_OFFSET_EM).toFixed(1);
  return `<text y="${y}" text-anchor="middle" font-size="${size}" font-weight="700">${escapeHtml(label)}</text>`;
}

/** Marks a stop that has no numbered pin. */
export function buildStopRingMarkup(radius: number, isDimmed: boolean, colors: MapColors): string {
  return (
    `<circle r="${radius}" fill="${colors.routeEdge}" stroke="${colors.route}" ` +
    `stroke-width="${radius / 2}" stroke-opacity="${isDimmed ? 0.55 : 1}"/>`
  );
}
