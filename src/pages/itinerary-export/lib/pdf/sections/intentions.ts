import type { DayEndPosition, ExportIntentions, ScheduledTime } from '../../../model/export-model';
import { markup, type Markup } from '../../markup';
import { attachHeader, paginateItems, sumHeightsPt } from '../../paginate';
import { PRINT_COLORS } from '../base-css';
import type { Block } from '../block';
import {
  buildPageHeading,
  buildSectionHeading,
  buildSpacer,
  CHECKBOX,
  layOutLabelledText,
  layOutText,
  MISSING_VALUE,
  renderLine,
  renderTruncatedLine,
  stackBlocks,
} from '../elements';
import { CONTENT_HEIGHT_PT, CONTENT_WIDTH_PT } from '../metrics';
import { buildContentPage, type Page } from '../page';
import { appendWritingLines } from '../writing-lines';

const FOOTER_TEXT = 'Saltbush does not track this trip or alert anyone.';
const SCHEDULE_TEXT_WIDTH_PT = 152;
const PLACE_NAME_WIDTH_PT = 156;
const DUE_TIME_WIDTH_PT = 86;

const OVERDUE_STEPS = [
  markup`Call and text every number below, including the satellite phone.`,
  markup`Still no answer? Call the police on <b>131 444</b> and read them this page. You don’t have to wait 24 hours.`,
  markup`If you believe a life is at risk, call <b>Triple Zero (000)</b> straight away.`,
];
const PARTY_FIELDS = [
  ['Trip leader', 'Mobile', 'Satellite phone'],
  ['Others in the party', 'Mobile', 'Medical needs'],
];
const VEHICLE_FIELDS = [
  ['Make, model and colour', 'Registration and state', 'Trailer or camper'],
  ['Distress beacon ID', 'Water (litres)', 'Food (days)'],
];
const EQUIPMENT = ['Distress beacon', 'UHF radio', 'First aid kit', 'Recovery gear', 'Paper maps'];

const { outline, surface, text } = PRINT_COLORS;

export const INTENTIONS_CSS = `
.schedule { display: flex; height: 100%; overflow: hidden; border: 1.5pt solid ${text}; border-radius: 9pt; }
.schedule-cell { flex: 1; min-width: 0; padding: 8pt 0 0 12pt; }
.schedule-cell + .schedule-cell { border-left: 0.75pt solid ${outline}; }
.schedule-cell .line.caption { color: inherit; }
.schedule-cell.inverted { border: 0; background: ${text}; color: ${surface}; }
.schedule-cell .writing-line { display: inline-block; width: 56pt; }
.overdue-step .marker { margin-right: 9pt; background: ${text}; }
.row.position-row { display: grid; grid-template-columns: 69pt 162pt 131pt 88pt 1fr; }
.position-row > :last-child { justify-self: end; }
.form-row { display: grid; grid-template-columns: 199pt 1fr 1fr; gap: 16.5pt; height: 100%; padding-top: 2pt; }
.equipment { justify-content: space-between; padding-top: 12pt; }
.equipment .row { gap: 6pt; }
`;

const BLANK_FIELD = markup`<span class="writing-line"></span>`;

function buildSchedule({
  originName,
  hasDates,
  departure,
  finish,
  overdue,
}: ExportIntentions): Block {
  function renderCell(label: string, time: ScheduledTime, isInverted: boolean): Markup {
    return markup`<div class="schedule-cell ${isInverted && 'inverted'}">
      ${renderTruncatedLine(label, 'caption', SCHEDULE_TEXT_WIDTH_PT)}
      ${renderLine(markup`${time.dayText}, ${time.timeText ?? BLANK_FIELD}`, 'time')}
      ${renderLine(time.zoneText, 'caption')}
      ${!hasDates && renderLine(markup`Date ${BLANK_FIELD}${BLANK_FIELD}`, 'time')}
    </div>`;
  }
  // A cell with a blank field stays white, so that it can be written in.
  const isOverdueComplete = hasDates && overdue.timeText !== null;
  return {
    heightPt: hasDates ? 66 : 86,
    content: markup`<div class="schedule">
      ${renderCell(`We leave ${originName}`, departure, false)}
      ${renderCell('We expect to finish', finish, false)}
      ${renderCell('No word? Raise the alarm at', overdue, isOverdueComplete)}
    </div>`,
  };
}

function buildOverdueStep(step: Markup, index: number): Block {
  return {
    heightPt: 22,
    content: markup`<div class="row overdue-step"><div class="marker">${index + 1}</div>${renderLine(step, 'body')}</div>`,
  };
}

function buildPositionRow({ dayText, name, coordinatesText, dueText }: DayEndPosition): Block {
  const nameText = stackBlocks(layOutText(name, 'strong', PLACE_NAME_WIDTH_PT));
  const dueTime = stackBlocks(layOutText(dueText ?? MISSING_VALUE, 'body', DUE_TIME_WIDTH_PT));
  return {
    heightPt: Math.max(nameText.heightPt, dueTime.heightPt) + 7,
    content: markup`<div class="row ruled position-row">
      ${renderLine(dayText, 'body')}
      <div>${nameText.content}</div>
      ${renderLine(coordinatesText, 'body')}
      <div>${dueTime.content}</div>
      ${CHECKBOX}
    </div>`,
  };
}

function layOutPositions({ positions, roadNames }: ExportIntentions): Block[] {
  const titles = ['Date', 'Place', 'Coordinates', 'Due', 'Heard from us'].map((title) =>
    renderLine(title, 'label'),
  );
  const header = {
    heightPt: 20,
    content: markup`<div class="row table-header position-row">${titles}</div>`,
  };
  const roadLines = layOutLabelledText('Roads:', `${roadNames.join(', ')}.`, CONTENT_WIDTH_PT);
  return [
    buildSectionHeading('Where we will be'),
    ...attachHeader(header, positions.map(buildPositionRow)),
    ...(roadNames.length > 0 ? [buildSpacer(7), ...roadLines] : []),
  ];
}

function buildFormRow(labels: string[]): Block {
  const fields = labels.map(
    (label) => markup`<div class="writing-line">${renderLine(label, 'caption')}</div>`,
  );
  return {
    heightPt: 38,
    content: markup`<div class="form-row">${fields}</div>`,
  };
}

function buildEquipmentRow(): Block {
  const items = EQUIPMENT.map(
    (label) => markup`<div class="row">${CHECKBOX}${renderLine(label, 'body')}</div>`,
  );
  return { heightPt: 28, content: markup`<div class="row equipment">${items}</div>` };
}

export function buildIntentionsPages(intentions: ExportIntentions): Page[] {
  const eyebrow = 'Leave this page with someone you trust';
  const continuationHeading = buildPageHeading(eyebrow, 'Trip intentions, continued');
  const instructions = [
    buildPageHeading(eyebrow, 'Trip intentions'),
    buildSchedule(intentions),
    buildSectionHeading('If you have not heard from us'),
    ...OVERDUE_STEPS.map(buildOverdueStep),
  ];
  const positions = layOutPositions(intentions);
  const party = [buildSectionHeading('Who is going'), ...PARTY_FIELDS.map(buildFormRow)];
  const vehicle = [...VEHICLE_FIELDS.map(buildFormRow), buildEquipmentRow()];
  const form = [...party, buildSectionHeading('Vehicle and gear'), ...vehicle];
  const singlePage = [
    [...instructions, ...positions, ...form],
    [...instructions, ...positions, ...party, ...vehicle],
  ].find((blocks) => sumHeightsPt(blocks) <= CONTENT_HEIGHT_PT);
  // The instructions refer to the form's phone numbers, so the two always share the first page.
  const firstPage = singlePage ?? [...instructions, ...form];
  const positionPages = singlePage
    ? []
    : paginateItems([continuationHeading, ...positions], continuationHeading, CONTENT_HEIGHT_PT);
  return [
    ...appendWritingLines([firstPage], 'Check-ins and changes of plan'),
    ...positionPages,
  ].map((pageBlocks) => buildContentPage(pageBlocks, FOOTER_TEXT));
}
