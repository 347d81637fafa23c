import { joinDetails } from '@/shared/lib';

import type { ExportDay } from '../../../model/export-model';
import { markup, trustMarkup } from '../../markup';
import { paginateItems, sumHeightsPt } from '../../paginate';
import { measureTextWidthPt } from '../../text-layout';
import type { Block } from '../block';
import { buildPageHeading, buildSpacer, layOutText, renderLine, stackBlocks } from '../elements';
import { CONTENT_HEIGHT_PT, CONTENT_WIDTH_PT, TEXT_STYLES } from '../metrics';
import { buildContentPage, type Page, type PrintMapSource } from '../page';
import { appendWritingLines } from '../writing-lines';
import { buildInlineWarning, layOutStopList, STOP_LIST_CSS } from './stop-list';

const MIN_MAP_HEIGHT_PT = 150;
const MAX_MAP_HEIGHT_PT = 360;
const MAP_MARGIN_PT = 8;
const MAX_DETAIL_LINE_WIDTH_PT = 180;

export const DAYS_CSS = `
${STOP_LIST_CSS}
.day-totals { position: absolute; right: 0; bottom: 12pt; text-align: right; }
`;

function listDetailLines({ totals, sunsetText }: ExportDay): string[] {
  const details = [totals?.surfaceText, sunsetText && `Sunset ${sunsetText}`].flatMap(
    (text) => text ?? [],
  );
  const singleLine = joinDetails(...details);
  return measureTextWidthPt(singleLine, TEXT_STYLES.caption) <= MAX_DETAIL_LINE_WIDTH_PT
    ? [singleLine]
    : details;
}

function buildDayHeading(day: ExportDay, isContinuation: boolean): Block {
  const summaryText = day.totals?.summaryText ?? '';
  const detailLines = listDetailLines(day);
  const totalsWidthPt = Math.max(
    measureTextWidthPt(summaryText, TEXT_STYLES.name),
    ...detailLines.map((line) => measureTextWidthPt(line, TEXT_STYLES.caption)),
  );
  const eyebrow = joinDetails(day.label, isContinuation ? 'continued' : day.longDateText);
  const heading = buildPageHeading(eyebrow, day.title, CONTENT_WIDTH_PT - totalsWidthPt - 12);
  return {
    ...heading,
    content: markup`${heading.content}
      <div class="day-totals">
        ${renderLine(summaryText, 'name')}
        ${detailLines.map((line) => renderLine(line, 'caption'))}
      </div>`,
  };
}

function layOutDayNotes(day: ExportDay): Block[] {
  const blocks = [
    ...(day.stops.length === 0 ? layOutText(day.subtitle ?? '', 'name') : []),
    ...day.warningTitles.map((title) => buildInlineWarning(title, CONTENT_WIDTH_PT)),
    ...layOutText(day.note, 'body'),
  ];
  return blocks.map((block, index) =>
    index === blocks.length - 1 ? stackBlocks([block], 5) : block,
  );
}

export async function buildDayPages(
  day: ExportDay,
  { renderMap, attribution }: PrintMapSource,
): Promise<Page[]> {
  const continuationHeading = buildDayHeading(day, true);
  const mapPlaceholder = {
    ...buildSpacer(day.mapOverlay ? MIN_MAP_HEIGHT_PT + MAP_MARGIN_PT : 0),
    keepsWithNext: false,
  };
  const blocks = [
    buildDayHeading(day, false),
    mapPlaceholder,
    ...layOutDayNotes(day),
    ...layOutStopList(day, CONTENT_HEIGHT_PT - continuationHeading.heightPt),
  ];
  const pages = paginateItems(blocks, continuationHeading, CONTENT_HEIGHT_PT);

  // The map is drawn after pagination, so that it takes the height that the stops leave unused.
  const [firstPage = []] = pages;
  if (day.mapOverlay) {
    const unusedHeightPt = CONTENT_HEIGHT_PT - sumHeightsPt(firstPage);
    const heightPt = Math.min(Math.floor(MIN_MAP_HEIGHT_PT + unusedHeightPt), MAX_MAP_HEIGHT_PT);
    const mapSvg = await renderMap({
      overlay: day.mapOverlay,
      widthPt: CONTENT_WIDTH_PT,
      heightPt,
    });
    firstPage[firstPage.indexOf(mapPlaceholder)] = {
      heightPt: heightPt + MAP_MARGIN_PT,
      content: markup`<div class="picture map" style="height:${heightPt}pt">${trustMarkup(mapSvg)}</div>`,
    };
  }

  return appendWritingLines(pages, 'Notes from the road').map((pageBlocks) =>
    buildContentPage(pageBlocks, `Map ${attribution}`),
  );
}
