import { buildCoverSvg } from '@/shared/artwork';
import { joinDetails } from '@/shared/lib';

import type { ExportDay, ExportModel, ExportTotals } from '../../../model/export-model';
import { markup, trustMarkup, type Markup } from '../../markup';
import { attachHeader } from '../../paginate';
import type { Block } from '../block';
import {
  buildSpacer,
  layOutText,
  MISSING_VALUE,
  renderLine,
  renderTruncatedLine,
  stackBlocks,
} from '../elements';
import type { TextStyleName } from '../metrics';

const COLUMNS = [
  { title: 'Distance', widthPt: 54 },
  { title: 'Unsealed', widthPt: 56 },
  { title: 'Drive time', widthPt: 68 },
  { title: 'Arrive', widthPt: 56 },
  { title: 'Sunset', widthPt: 52 },
];
const TITLE_WIDTH_PT = 178;

export const DAY_TABLE_CSS = `
.day-thumbnail { width: 43.5pt; height: 43.5pt; margin-right: 9pt; border-radius: 7pt; }
.day-cell { text-align: right; }
`;

function layOutCells(values: (string | null)[], style: TextStyleName): Block {
  const cells = COLUMNS.map(({ widthPt }, index) => {
    // A no-break space keeps each number on the line of its unit.
    const value = values[index]?.replace(/(\d) /g, '$1\u00A0') ?? MISSING_VALUE;
    const text = stackBlocks(layOutText(value, style, widthPt));
    return {
      ...text,
      content: markup`<div class="day-cell" style="width:${widthPt}pt">${text.content}</div>`,
    };
  });
  return { ...stackBlocks(cells), heightPt: Math.max(...cells.map((cell) => cell.heightPt)) };
}

function listTotalValues(totals: ExportTotals): (string | null)[] {
  const { distanceText, unsealedText, unrecordedText, durationText } = totals;
  return [
    distanceText,
    unrecordedText ? `${unsealedText}\n+${unrecordedText}*` : unsealedText,
    durationText,
  ];
}

function renderRow(className: string, firstCell: Markup, cells: Block): Markup {
  return markup`<div class="row ${className}"><div class="row grow">${firstCell}</div>${cells.content}</div>`;
}

function buildDayRow(day: ExportDay, dayIndex: number): Block {
  const artSvg = buildCoverSvg({ ...day.cover, crop: 'thumbnail', idPrefix: `day-${dayIndex}` });
  const title = stackBlocks(layOutText(day.title, 'entry', TITLE_WIDTH_PT));
  const firstCell = markup`<div class="picture day-thumbnail">${trustMarkup(artSvg)}</div>
    <div>
      ${renderLine(joinDetails(day.label, day.shortDateText), 'caption')}
      ${title.content}
      ${day.subtitle && renderTruncatedLine(day.subtitle, 'caption', TITLE_WIDTH_PT)}
    </div>`;
  const totalValues = day.totals ? listTotalValues(day.totals) : [null, null, null];
  const cells = layOutCells([...totalValues, day.arrivalText, day.sunsetText], 'body');
  return {
    heightPt: Math.max(title.heightPt + 38, 59),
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
  const { days, totals } = model;
  const headerCells = layOutCells(
    COLUMNS.map((column) => column.title),
    'label',
  );
  const header = {
    heightPt: 23,
    content: renderRow('table-header', renderLine('Day', 'label'), headerCells),
  };
  const totalCells = layOutCells([...listTotalValues(totals), '', ''], 'strong');
  const totalRow = {
    heightPt: totalCells.heightPt + 15,
    content: renderRow('ruled', renderLine('Whole trip', 'strong'), totalCells),
    keepsWithNext: true,
  };
  return [
    ...attachHeader(header, [...days.map(buildDayRow), totalRow]),
    buildSpacer(4),
    buildFootnoteBlock(model),
  ];
}
