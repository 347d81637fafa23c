import { buildCoverSvg } from '@/shared/artwork';

import type { ExportModel } from '../../../model/export-model';
import { markup, trustMarkup, type Markup } from '../../markup';
import { truncateText } from '../../text-layout';
import { PRINT_COLORS } from '../base-css';
import { layOutFittedText, layOutText, MISSING_VALUE, renderLine, stackBlocks } from '../elements';
import { CONTENT_WIDTH_PT, TEXT_STYLES } from '../metrics';
import { BRAND, type Page, type PrintMapSource } from '../page';

const MAP_SIZE = { widthPt: 364, heightPt: 295 };
const FIGURE_WIDTH_PT = 132;

const { outline, surface, text } = PRINT_COLORS;

export const COVER_CSS = `
.cover-layout { position: absolute; inset: 21pt 21pt 49pt; display: flex; flex-direction: column; }
.cover-art { flex: 1; border-radius: 12pt; }
.cover-art .brand {
  position: absolute; top: 16.5pt; left: 18pt; padding: 4.5pt 10.5pt 4.5pt 4.5pt;
  border-radius: 10pt; background: ${surface}; font-size: 13.5pt;
}
.cover-art .brand .picture { width: 21pt; height: 21pt; }
.cover-heading { position: relative; margin: 20pt 18pt 19pt; display: grid; gap: 3pt; }
.cover-summary { position: relative; display: flex; justify-content: space-between; margin: 0 18pt; }
.cover-summary .map { width: ${MAP_SIZE.widthPt}pt; height: ${MAP_SIZE.heightPt}pt; }
.cover-figures { display: flex; flex-direction: column; width: ${FIGURE_WIDTH_PT}pt; border-top: 1.5pt solid ${text}; }
.cover-figure { flex: auto; display: flex; flex-direction: column; justify-content: center; }
.cover-figure + .cover-figure { border-top: 0.75pt solid ${outline}; }
`;

function renderFigure(value: string, caption: string): Markup {
  const shortCaption = truncateText(caption, TEXT_STYLES.caption, 2 * FIGURE_WIDTH_PT);
  const lines = [
    ...layOutFittedText(value, ['figure', 'time'], FIGURE_WIDTH_PT),
    ...layOutText(shortCaption, 'caption', FIGURE_WIDTH_PT),
  ];
  return markup`<div class="cover-figure">${stackBlocks(lines).content}</div>`;
}

export async function buildCoverPage(
  model: ExportModel,
  { renderMap, attribution }: PrintMapSource,
): Promise<Page> {
  const { totals } = model;
  const artSvg = buildCoverSvg({ ...model.cover, crop: 'hero', idPrefix: 'cover-art' });
  const mapSvg = await renderMap({ overlay: model.mapOverlay, ...MAP_SIZE });
  const distanceCaption = totals.ferryText
    ? `Total distance, with ${totals.ferryText} by ferry`
    : 'Total distance';
  const unsealedCaption = totals.unrecordedText
    ? `Unsealed, plus ${totals.unrecordedText} with no surface recorded`
    : 'Unsealed';
  const body = markup`<div class="cover-layout">
    <div class="picture cover-art">${trustMarkup(artSvg)}${BRAND}</div>
    <div class="cover-heading">
      <div>${stackBlocks(layOutText(model.scopeText.toUpperCase(), 'eyebrow')).content}</div>
      <div>${stackBlocks(layOutFittedText(model.title, ['cover', 'title'], CONTENT_WIDTH_PT)).content}</div>
      ${model.longDatesText && markup`<div class="secondary">${renderLine(model.longDatesText, 'dates')}</div>`}
    </div>
    <div class="cover-summary">
      <div class="cover-figures">
        ${renderFigure(totals.distanceText, distanceCaption)}
        ${renderFigure(totals.durationText ?? 'Unknown', totals.ferryText ? 'Drive and ferry time' : 'Drive time')}
        ${renderFigure(totals.unsealedText, unsealedCaption)}
        ${renderFigure(model.fuelPlan?.longestGapText ?? MISSING_VALUE, 'Longest run between fills')}
        ${renderFigure(model.nightCountText, model.overnightNamesText)}
      </div>
      <div class="picture map">${trustMarkup(mapSvg)}</div>
    </div>
  </div>`;
  return { body, footerText: `Map ${attribution}`, hasHeader: false };
}
