import type { ExportModel, ExportWarning } from '../../../model/export-model';
import { markup } from '../../markup';
import { attachHeader, paginateItems } from '../../paginate';
import { PRINT_COLORS } from '../base-css';
import type { Block } from '../block';
import {
  buildPageHeading,
  buildSectionHeading,
  CHECKBOX,
  layOutLabelledText,
  layOutText,
  renderIcon,
  stackBlocks,
} from '../elements';
import { CONTENT_HEIGHT_PT } from '../metrics';
import { buildContentPage, type Page } from '../page';
import { appendWritingLines } from '../writing-lines';
import { DAY_TABLE_CSS, layOutDayTable } from './day-table';
import { FUEL_PLAN_CSS, layOutFuelPlan } from './fuel-plan';

const FOOTER_TEXT = 'Times and surfaces are estimates. Check conditions before you leave.';
const WARNING_TEXT_WIDTH_PT = 452;

const { outline, text, warning, warningContainer } = PRINT_COLORS;

export const OVERVIEW_CSS = `
${DAY_TABLE_CSS}
${FUEL_PLAN_CSS}
.warning-row { border-top: 0.75pt solid ${outline}; }
.warning-row b { color: ${text}; }
.warning-row .marker { width: 30pt; height: 30pt; margin-right: 9pt; background: ${warningContainer}; color: ${warning}; }
.warning-row .icon { width: 16pt; height: 16pt; }
`;

function buildWarningRow({ icon, title, daysText, detail, sourceText }: ExportWarning): Block {
  const description = stackBlocks([
    ...layOutLabelledText(title, `· ${daysText}`, WARNING_TEXT_WIDTH_PT),
    ...layOutText(detail, 'body', WARNING_TEXT_WIDTH_PT),
    ...layOutText(sourceText ?? '', 'caption', WARNING_TEXT_WIDTH_PT),
  ]);
  return {
    heightPt: description.heightPt + 13,
    content: markup`<div class="row warning-row">
      <div class="marker">${renderIcon(icon)}</div>
      <div class="grow secondary">${description.content}</div>
      ${CHECKBOX}
    </div>`,
  };
}

export function buildOverviewPages(model: ExportModel): Page[] {
  const blocks = [
    buildPageHeading('At a glance', 'Trip overview'),
    ...layOutDayTable(model),
    ...(model.fuelPlan ? layOutFuelPlan(model.fuelPlan) : []),
    ...attachHeader(
      buildSectionHeading('Check before you go'),
      model.warnings.map(buildWarningRow),
    ),
    ...attachHeader(buildSectionHeading('Trip notes'), layOutText(model.notes, 'body')),
  ];
  const continuationHeading = buildPageHeading('At a glance · continued', 'Trip overview');
  const pages = paginateItems(blocks, continuationHeading, CONTENT_HEIGHT_PT);
  return appendWritingLines(pages, 'To pack and to book').map((pageBlocks) =>
    buildContentPage(pageBlocks, FOOTER_TEXT),
  );
}
