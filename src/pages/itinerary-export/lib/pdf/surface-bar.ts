import type { SurfaceSection } from '../../model/export-model';
import { markup, type Markup } from '../markup';

const BAR_HEIGHT_UNITS = 10;

/** Draws `sections` end to end. Each kind has its own dash pattern, which survives greyscale. */
export function renderSurfaceBar(
  sections: SurfaceSection[],
  widthPt: number,
  heightPt: number,
): Markup {
  const width = Math.round((widthPt / heightPt) * BAR_HEIGHT_UNITS);
  const totalKm = sections.reduce((sumKm, section) => sumKm + section.distanceKm, 0);
  let endKm = 0;
  let startX = 0;
  const paths: Markup[] = [];
  sections.forEach(({ kind, distanceKm }, index) => {
    endKm += distanceKm;
    const endX = Math.round((endKm / totalKm) * width);
    if (endX > startX && kind !== sections[index + 1]?.kind) {
      paths.push(markup`<path class="${kind}" d="M${startX} ${BAR_HEIGHT_UNITS / 2}H${endX}"/>`);
      startX = endX;
    }
  });
  return markup`<svg class="surface-bar" style="width:${widthPt}pt;height:${heightPt}pt" viewBox="0 0 ${width} ${BAR_HEIGHT_UNITS}">${paths}</svg>`;
}
