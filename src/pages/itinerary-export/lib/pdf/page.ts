import { APP_ICON_SVG } from '@/shared/artwork';
import { joinDetails } from '@/shared/lib';
import type { StaticMapRenderer } from '@/shared/map';

import type { ExportModel } from '../../model/export-model';
import { markup, trustMarkup, type Markup } from '../markup';
import { truncateText } from '../text-layout';
import type { Block } from './block';
import { renderLine } from './elements';
import { TEXT_STYLES } from './metrics';

export type Page = { body: Markup; footerText: string; hasHeader: boolean };

export type PrintMapSource = { renderMap: StaticMapRenderer; attribution: string };

const HEADER_TITLE_WIDTH_PT = 280;

export function buildContentPage(blocks: Block[], footerText: string): Page {
  const rows = blocks.map(
    ({ heightPt, content }) =>
      markup`<div class="block" style="height:${heightPt}pt">${content}</div>`,
  );
  return { body: markup`<div class="content">${rows}</div>`, footerText, hasHeader: true };
}

export const BRAND = markup`<div class="brand"><span class="picture">${trustMarkup(APP_ICON_SVG)}</span>Saltbush</div>`;

export function renderPages(pages: Page[], model: ExportModel): Markup[] {
  const title = truncateText(model.title, TEXT_STYLES.caption, HEADER_TITLE_WIDTH_PT);
  const headerLine = renderLine(joinDetails(title, model.shortDatesText), 'caption');
  return pages.map(
    ({ body, footerText, hasHeader }, index) => markup`<section class="sheet"><div class="page">
      ${hasHeader && markup`<header>${BRAND}${headerLine}</header>`}
      ${body}
      <footer>
        ${renderLine(footerText, 'caption')}
        ${renderLine(`Page ${index + 1} of ${pages.length}`, 'caption')}
      </footer>
    </div></section>`,
  );
}
