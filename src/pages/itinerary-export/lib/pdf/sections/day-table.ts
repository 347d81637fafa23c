import { buildCoverSvg } from '@/shared/artwork';
import { joinDetails } from '@/shared/lib';

import type { ExportDay, ExportModel, ExportTotals } from '../../../model/export-model';
import { markup, trustMarkup, type Markup } from '../../markup';
import { attachHeader } from '../../paginate';
import { measureTextWidthPt, splitWords } from '../../text-layout';
import type { Block } from '../block';
import { buildSpacer, layOutText, MISSING_VALUE, renderLine, stackBlocks } from '../elements';
import { CONTENT_WIDTH_PT, TEXT_STYLES, type TextStyleName } from '../metrics';

type Column = { title: string; widthPt: number };
type CellValue = string | null;
type RowLayout = { thumbnailSizePt: number; paddingPt: number; hasSubtitle: boolean };

const MIN_COLUMNS: Column[] = [
  { title: 'Distance', widthPt: 54 },
  { title: 'Unsealed', widthPt: 56 },
  { title: 'Drive time', widthPt: 68 },
  { title: 'Arrive', widthPt: 56 },
  { title: 'Sunset', widthPt: 52 },
];
const COLUMN_SPACING_PT = 9;
const ROW_LAYOUTS = {
  full: { thumbnailSizePt: 43.5, paddingPt: 15.5, hasSubtitle: true },
  compact: { thumbnailSizePt: 28.5, paddingPt: 7, hasSubtitle: false },
};
// More full rows than this would push the fuel plan and the warnings onto another page.
const MAX_FULL_ROW_COUNT = 4;

export const DAY_TABLE_CSS = `
.day-thumbnail { margin-right: ${COLUMN_SPACING_PT}pt; border-radius: 16%; }
.day-cell { text-align: right; }
`;

function listTotalValues(totals: ExportTotals | null): CellValue[] {
  if (!totals) return [null, null, null];
  const { distanceText, unsealedText, unrecordedText, durationText } = totals;
  return [
    distanceText,
    unrecordedText ? `${unsealedText}\n+${unrecordedText}*` : unsealedText,
    durationText && durationText.replaceAll(' ', '\u00A0'),
  ];
}

/** Widens each column to fit its total, which is its largest value. */
function fitColumns(totalValues: CellValue[]): Column[] {
  return MIN_COLUMNS.map(({ title, widthPt }, index) => {
    const wordWidthsPt = splitWords(totalValues[index] ?? MISSING_VALUE).map(
      (word) => measureTextWidthPt(word, TEXT_STYLES.strong) + COLUMN_SPACING_PT,
    );
    return { title, widthPt: Math.max(widthPt, ...wordWidthsPt) };
  });
}

function layOutCells(columns: Column[], values: CellValue[], style: TextStyleName): Block {
  const cells = columns.map(({ widthPt }, index) => {
    const text = stackBlocks(layOutText(values[index] ?? MISSING_VALUE, style, widthPt));
    return {
      ...text,
      content: markup`<div class="day-cell" style="width:${widthPt}pt">${text.content}</div>`,
    };
  });
  return { ...stackBlocks(cells), heightPt: Math.max(...cells.map((cell) => cell.heightPt)) };
}

function renderRow(className: string, firstCell: Markup, cells: Block): Markup {
  return markup`<div class="row ${className}"><div class="row grow">${firstCell}</div>${cells.content}</div>`;
}

function buildDayRow(
  day: ExportDay,
  dayIndex: number,
  columns: Column[],
  { thumbnailSizePt, paddingPt, hasSubtitle }: RowLayout,
): Block {
  const artSvg = buildCoverSvg({ ...day.cover, crop: 'thumbnail', idPrefix: `day-${dayIndex}` });
  const titleWidthPt = columns.reduce(
    (remainingPt, column) => remainingPt - column.widthPt,
    CONTENT_WIDTH_PT - thumbnailSizePt - COLUMN_SPACING_PT,
  );
  const description = stackBlocks([
    ...layOutText(joinDetails(day.label, day.shortDateText), 'caption', titleWidthPt),
    ...layOutText(day.title, 'entry', titleWidthPt),
    ...(hasSubtitle && day.subtitle ? layOutText(day.subtitle, 'caption', titleWidthPt) : []),
  ]);
  const firstCell = markup`
    <div class="picture day-thumbnail" style="width:${thumbnailSizePt}pt;height:${thumbnailSizePt}pt">${trustMarkup(artSvg)}</div>
    <div>${description.content}</div>`;
  const values = [...listTotalValues(day.totals), day.arrivalText, day.sunsetText];
  const cells = layOutCells(columns, values, 'body');
  return {
    heightPt: Math.max(thumbnailSizePt, description.heightPt, cells.heightPt) + paddingPt,
    content: renderRow('ruled', firstCell, cells),
  };
}

function buildFootnoteBlock({ totals, roadDataText }: ExportModel): Block {
  const footnotes = [
    totals.unrecordedText && '* Surface not recorded: it may be unsealed.',
    totals.isApproximate &&
      'Distances marked approx. include straight lines, so the drive will be longer.',
    roadDataText,
  ];
  return stackBlocks(layOutText(footnotes.filter(Boolean).join(' '), 'caption'));
}

export function layOutDayTable(model: ExportModel): Block[] {
  const totalValues = [...listTotalValues(model.totals), '', ''];
  const columns = fitColumns(totalValues);
  const titles = columns.map((column) => column.title);
  const header = {
    heightPt: 23,
    content: renderRow(
      'table-header',
      renderLine('Day', 'label'),
      layOutCells(columns, titles, 'label'),
    ),
  };
  const rowLayout = ROW_LAYOUTS[model.days.length > MAX_FULL_ROW_COUNT ? 'compact' : 'full'];
  const dayRows = model.days.map((day, dayIndex, days) => ({
    ...buildDayRow(day, dayIndex, columns, rowLayout),
    keepsWithNext: dayIndex === days.length - 1,
  }));
  const totalCells = layOutCells(columns, totalValues, 'strong');
  const totalRow = {
    heightPt: totalCells.heightPt + 15,
    content: renderRow('ruled', renderLine('Whole trip', 'strong'), totalCells),
    keepsWithNext: true,
  };
  return [
    ...attachHeader(header, [...dayRows, totalRow]),
    buildSpacer(4),
    buildFootnoteBlock(model),
  ];
}
