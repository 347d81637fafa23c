import { joinDetails } from '@/shared/lib';

import type { ExportDay, ExportModel, ExportStop } from '../model/export-model';
import { attachHeader, paginateItems, type PageItem } from './paginate';
import { wrapText, type TextStyle } from './text-layout';

/** The width that the image is designed at. It is scaled to the preview's width and to `IMAGE_WIDTH_PX`. */
export const IMAGE_WIDTH_PT = 330;
export const IMAGE_WIDTH_PX = 1080;
// 35 MB as a bitmap, which Android allocates whole, and within a texture size of 8,192 px.
const MAX_IMAGE_HEIGHT_PX = 8000;

export const ART_HEIGHT_PT = 168;
export const FOOTER_HEIGHT_PT = 44;
// A map URL needs 37 modules a side, which this makes 5 px each.
export const QR_CODE_SIZE_PT = (37 * 5 * IMAGE_WIDTH_PT) / IMAGE_WIDTH_PX;

export const IMAGE_TEXT_STYLES = {
  title: { sizePt: 17, lineHeightPt: 22, weight: 700, letterSpacingEm: -0.015 },
  name: { sizePt: 14, lineHeightPt: 19, weight: 600, letterSpacingEm: -0.01 },
  day: { sizePt: 13, lineHeightPt: 18, weight: 600 },
  caption: { sizePt: 12, lineHeightPt: 16.5, weight: 400 },
  number: { sizePt: 11, lineHeightPt: 14, weight: 700 },
} satisfies Record<string, TextStyle>;

const TITLE_WIDTH_PT = 296;
const STOP_TEXT_WIDTH_PT = 196;

export type ImageText = { variant: keyof typeof IMAGE_TEXT_STYLES; lines: string[] };

export type ImageRow = PageItem<
  | { kind: 'cover'; texts: ImageText[] }
  | { kind: 'day'; day: ExportDay }
  | { kind: 'stop'; stop: ExportStop; texts: ImageText[] }
>;

function layOutText(text: string, variant: ImageText['variant'], maxWidthPt: number): ImageText {
  return { variant, lines: wrapText(text, IMAGE_TEXT_STYLES[variant], maxWidthPt) };
}

function measureHeightPt(texts: ImageText[]): number {
  return texts.reduce(
    (totalPt, { variant, lines }) =>
      totalPt + lines.length * IMAGE_TEXT_STYLES[variant].lineHeightPt,
    0,
  );
}

function buildCoverRow(model: ExportModel): ImageRow {
  const texts = [
    layOutText(model.title, 'title', TITLE_WIDTH_PT),
    layOutText(
      joinDetails(model.shortDatesText, model.totals.summaryText),
      'caption',
      TITLE_WIDTH_PT,
    ),
  ];
  return {
    heightPt: ART_HEIGHT_PT + measureHeightPt(texts) + 11,
    content: { kind: 'cover', texts },
  };
}

function buildStopRow(stop: ExportStop): ImageRow {
  const detailText = joinDetails(stop.timeText, stop.isOvernight ? 'Overnight' : stop.categoryText);
  const texts = [
    layOutText(stop.name, 'name', STOP_TEXT_WIDTH_PT),
    ...[detailText, stop.zoneChangeText ?? '', stop.coordinatesText].map((text) =>
      layOutText(text, 'caption', STOP_TEXT_WIDTH_PT),
    ),
  ];
  return {
    heightPt: Math.max(measureHeightPt(texts), QR_CODE_SIZE_PT) + 18,
    content: { kind: 'stop', stop, texts },
  };
}

function layOutDay(day: ExportDay): ImageRow[] {
  const heading: ImageRow = { heightPt: 37, content: { kind: 'day', day } };
  return day.stops.length > 0 ? attachHeader(heading, day.stops.map(buildStopRow)) : [heading];
}

/** Returns the rows of each image. There are several images if one would exceed `MAX_IMAGE_HEIGHT_PX`. */
export function layOutImages(model: ExportModel): ImageRow[][] {
  const coverRow = buildCoverRow(model);
  const maxHeightPt = (MAX_IMAGE_HEIGHT_PX * IMAGE_WIDTH_PT) / IMAGE_WIDTH_PX - FOOTER_HEIGHT_PT;
  return paginateItems([coverRow, ...model.days.flatMap(layOutDay)], coverRow, maxHeightPt);
}
