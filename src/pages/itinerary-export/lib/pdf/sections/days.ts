import { joinDetails } from '@/shared/lib';
import type { MapOverlay, StaticMapRenderer } from '@/shared/map';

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
const MAP_PLACEHOLDER: Block = { heightPt: MIN_MAP_HEIGHT_PT + MAP_MARGIN_PT, content: markup`` };
const MAX_DETAIL_LINE_WIDTH_PT = 180;
const DAY_SPACING_PT = 18;

/** Consecutive days that share `pages`. At most one of them has a map. */
type DayGroup = { pages: Block[][]; mapOverlay: MapOverlay | null; dayCount: number };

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

function paginateDay(day: ExportDay): Block[][] {
  const continuationHeading = buildDayHeading(day, true);
  const blocks = [
    buildDayHeading(day, false),
    ...(day.mapOverlay ? [MAP_PLACEHOLDER] : []),
    ...layOutDayNotes(day),
    ...layOutStopList(day, CONTENT_HEIGHT_PT - continuationHeading.heightPt),
  ];
  return paginateItems(blocks, continuationHeading, CONTENT_HEIGHT_PT);
}

/** Replaces `MAP_PLACEHOLDER` with a map that takes the height that `page` leaves unused. */
async function insertMap(
  page: Block[],
  overlay: MapOverlay,
  renderMap: StaticMapRenderer,
): Promise<Block[]> {
  const unusedHeightPt = CONTENT_HEIGHT_PT - sumHeightsPt(page);
  const heightPt = Math.min(Math.floor(MIN_MAP_HEIGHT_PT + unusedHeightPt), MAX_MAP_HEIGHT_PT);
  const mapSvg = await renderMap({ overlay, widthPt: CONTENT_WIDTH_PT, heightPt });
  const mapBlock = {
    heightPt: heightPt + MAP_MARGIN_PT,
    content: markup`<div class="picture map" style="height:${heightPt}pt">${trustMarkup(mapSvg)}</div>`,
  };
  return page.map((block) => (block === MAP_PLACEHOLDER ? mapBlock : block));
}

/** Paginates `days` lazily. A day with no map shares a page with its neighbour if both fit. */
export function* groupDays(days: ExportDay[]): Generator<DayGroup> {
  let group: DayGroup | undefined;
  for (const day of days) {
    const pages = paginateDay(day);
    const sharedPage = [
      ...(group?.pages.at(-1) ?? []),
      buildSpacer(DAY_SPACING_PT),
      ...pages.flat(),
    ];
    const hasTwoMaps = Boolean(group?.mapOverlay && day.mapOverlay);
    if (group && !hasTwoMaps && sumHeightsPt(sharedPage) <= CONTENT_HEIGHT_PT) {
      group = {
        pages: [...group.pages.slice(0, -1), sharedPage],
        mapOverlay: group.mapOverlay ?? day.mapOverlay,
        dayCount: group.dayCount + 1,
      };
    } else {
      if (group) yield group;
      group = { pages, mapOverlay: day.mapOverlay, dayCount: 1 };
    }
  }
  if (group) yield group;
}

export async function buildDayPages(
  { pages, mapOverlay }: DayGroup,
  { renderMap, attribution }: PrintMapSource,
): Promise<Page[]> {
  const drawnPages = await Promise.all(
    pages.map((page) =>
      mapOverlay && page.includes(MAP_PLACEHOLDER) ? insertMap(page, mapOverlay, renderMap) : page,
    ),
  );
  return appendWritingLines(drawnPages, 'Notes from the road').map((pageBlocks) =>
    buildContentPage(pageBlocks, `Map ${attribution}`),
  );
}
