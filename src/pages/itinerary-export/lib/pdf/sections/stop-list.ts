import { joinDetails } from '@/shared/lib';

import type {
  ExportDay,
  ExportDeparture,
  ExportLeg,
  ExportStop,
} from '../../../model/export-model';
import { markup, type Markup } from '../../markup';
import { sumHeightsPt } from '../../paginate';
import { measureTextWidthPt } from '../../text-layout';
import { PRINT_COLORS } from '../base-css';
import type { Block } from '../block';
import { layOutText, MISSING_VALUE, renderIcon, renderLine, stackBlocks } from '../elements';
import { TEXT_STYLES } from '../metrics';
import { renderQrCode } from '../qr-code';
import { renderSurfaceBar } from '../surface-bar';

const TIME_WIDTH_PT = 56;
const TEXT_LEFT_PT = 90;
const TEXT_WIDTH_PT = 352;
const SURFACE_TEXT_WIDTH_PT = 240;
const QR_CODE_SIZE_PT = 58;
const STOP_PADDING_PT = 9.5;
const MIN_STOP_HEIGHT_PT = QR_CODE_SIZE_PT + STOP_PADDING_PT;
// A badge's margin, padding and icon.
const BADGE_EXTRA_WIDTH_PT = 32;
const WARNING_ICON_WIDTH_PT = 16;

const { accentContainer, outline, overnight, overnightContainer, surface, textSecondary, warning } =
  PRINT_COLORS;

export const STOP_LIST_CSS = `
.timeline-row { position: relative; }
.timeline-row::before {
  content: ""; position: absolute; inset: 0 auto 0 8.25pt; width: 1.5pt; background: ${outline};
}
.timeline-row.first::before { top: min(50%, ${MIN_STOP_HEIGHT_PT / 2}pt); }
.timeline-row.last::before { bottom: calc(100% - ${MIN_STOP_HEIGHT_PT / 2}pt); }
.timeline-row .row { align-self: flex-start; max-height: ${MIN_STOP_HEIGHT_PT}pt; }
.timeline-marker {
  position: relative; display: flex; justify-content: center;
  width: 18pt; padding: 2.5pt 0; background: ${surface};
}
.timeline-marker .marker { flex: none; width: auto; min-width: 18pt; padding: 0.75pt 2pt 0; }
.timeline-time { width: ${TEXT_LEFT_PT - 18}pt; padding-left: 10.5pt; }
.timeline-time, .timeline-row .grow { position: relative; }
.indented { padding-left: ${TEXT_LEFT_PT}pt; }
.leg { gap: 6pt; }
.leg .icon { color: ${textSecondary}; }
.leg > .label { min-width: 94pt; }
.leg .grow { border-top: 0.75pt solid ${outline}; }
.badge-row { display: flex; gap: 6pt; }
.badge {
  display: flex; align-items: center; gap: 3pt; width: max-content; height: 15pt; padding: 0 6pt 0 5pt;
  border-radius: 6pt;
}
.badge.overnight { background: ${overnightContainer}; color: ${overnight}; }
.badge.fuel { background: ${accentContainer}; }
.inline-warning { display: flex; gap: 4pt; color: ${warning}; }
.inline-warning .icon { margin-top: 1pt; }
.qr-code svg { width: ${QR_CODE_SIZE_PT}pt; height: ${QR_CODE_SIZE_PT}pt; }
`;

type Badge = { icon: 'overnight' | 'fuel'; label: string };

export function buildInlineWarning(title: string, maxWidthPt: number): Block {
  const lines = stackBlocks(layOutText(title, 'label', maxWidthPt - WARNING_ICON_WIDTH_PT));
  return {
    ...lines,
    content: markup`<div class="inline-warning">${renderIcon('alert')}<div>${lines.content}</div></div>`,
  };
}

function buildTimelineRow(className: string, heightPt: number, content: Markup): Block {
  return {
    heightPt,
    content: markup`<div class="row timeline-row ${className}" style="height:${heightPt}pt">${content}</div>`,
  };
}

function renderTimelineCells(marker: Markup, timeText: string | null, description: Block): Markup {
  const time = stackBlocks(layOutText(timeText ?? MISSING_VALUE, 'strong', TIME_WIDTH_PT));
  return markup`<div class="row">
      <div class="timeline-marker">${marker}</div>
      <div class="timeline-time">${time.content}</div>
    </div>
    <div class="grow">${description.content}</div>`;
}

function buildDepartureRow({ originNumber, originName, timeText }: ExportDeparture): Block {
  const description = stackBlocks(layOutText(`Leave ${originName}`, 'strong', TEXT_WIDTH_PT));
  const marker = markup`<div class="marker outlined">${originNumber}</div>`;
  return buildTimelineRow(
    'first',
    description.heightPt + 8.5,
    renderTimelineCells(marker, timeText, description),
  );
}

function layOutLeg(leg: ExportLeg): Block[] {
  const surfaceText = stackBlocks(layOutText(leg.surfaceText, 'caption', SURFACE_TEXT_WIDTH_PT));
  const content = markup`${renderIcon('vehicle')}
    ${renderLine(leg.summaryText, 'label')}
    ${renderSurfaceBar(leg.sections, 48, 3)}
    <div>${surfaceText.content}</div>
    <div class="grow"></div>`;
  const warningRows = leg.warningTitles
    .map((title) => buildInlineWarning(title, TEXT_WIDTH_PT))
    .map((warning) => buildTimelineRow('indented', warning.heightPt, warning.content));
  return [buildTimelineRow('leg indented', surfaceText.heightPt + 7, content), ...warningRows];
}

function renderBadge({ icon, label }: Badge): Markup {
  return markup`<div class="badge ${icon}">${renderIcon(icon)}${renderLine(label, 'label')}</div>`;
}

/** Puts the stop's badges beside its name, or below it if the line is too short. */
function layOutStopName({ name, isOvernight, fillText }: ExportStop): Block[] {
  const badges: Badge[] = [];
  if (isOvernight) badges.push({ icon: 'overnight', label: 'Overnight' });
  if (fillText) badges.push({ icon: 'fuel', label: fillText });
  const nameLines = layOutText(name, 'name', TEXT_WIDTH_PT);
  if (badges.length === 0) return nameLines;

  const widthPt = badges.reduce(
    (sumPt, { label }) =>
      sumPt + measureTextWidthPt(label, TEXT_STYLES.label) + BADGE_EXTRA_WIDTH_PT,
    measureTextWidthPt(name, TEXT_STYLES.name),
  );
  const fitsOneLine = nameLines.length === 1 && widthPt <= TEXT_WIDTH_PT;
  const badgeRow = {
    heightPt: TEXT_STYLES.name.lineHeightPt,
    content: markup`<div class="badge-row">${fitsOneLine && nameLines[0]?.content}${badges.map(renderBadge)}</div>`,
  };
  return fitsOneLine ? [badgeRow] : [...nameLines, badgeRow];
}

/** Returns the stop with its leg as one block, then any lines of its note that no page could hold. */
function layOutStop(stop: ExportStop, className: string, maxHeightPt: number): Block[] {
  const legRows = stop.leg ? layOutLeg(stop.leg) : [];
  const roadsText = stop.leg?.roadNames.join(', ') ?? '';
  const details = [
    ...layOutStopName(stop),
    ...layOutText(
      joinDetails(stop.coordinatesText, stop.categoryText, stop.stayText),
      'caption',
      TEXT_WIDTH_PT,
    ),
    ...layOutText(stop.trackText ?? '', 'caption', TEXT_WIDTH_PT),
    ...layOutText(roadsText && `Via ${roadsText}`, 'caption', TEXT_WIDTH_PT),
    ...layOutText(stop.zoneChangeText ?? '', 'label', TEXT_WIDTH_PT),
    ...stop.warningTitles.map((title) => buildInlineWarning(title, TEXT_WIDTH_PT)),
  ];
  const noteLines = layOutText(stop.note, 'body', TEXT_WIDTH_PT);
  const maxNoteHeightPt = maxHeightPt - sumHeightsPt([...legRows, ...details]) - STOP_PADDING_PT;
  const maxLineCount = Math.floor(maxNoteHeightPt / TEXT_STYLES.body.lineHeightPt);

  const description = stackBlocks([...details, ...noteLines.slice(0, maxLineCount)]);
  const marker = markup`<div class="marker">${stop.number}</div>`;
  const stopRow = buildTimelineRow(
    className,
    Math.max(description.heightPt, QR_CODE_SIZE_PT) + STOP_PADDING_PT,
    markup`${renderTimelineCells(marker, stop.timeText, description)}
      <div class="row">${renderQrCode(stop.mapUrl)}</div>`,
  );
  const overflowLines = noteLines
    .slice(maxLineCount)
    .map((line) => ({ ...line, content: markup`<div class="indented">${line.content}</div>` }));
  return [stackBlocks([...legRows, stopRow]), ...overflowLines];
}

export function layOutStopList({ departure, stops }: ExportDay, maxBlockHeightPt: number): Block[] {
  const departureRows = departure ? [buildDepartureRow(departure)] : [];
  const stopBlocks = stops.flatMap((stop, index) => {
    const className = [stop.leg ? '' : 'first', index === stops.length - 1 ? 'last' : ''].join(' ');
    return layOutStop(stop, className, maxBlockHeightPt);
  });
  return [...departureRows, ...stopBlocks];
}
