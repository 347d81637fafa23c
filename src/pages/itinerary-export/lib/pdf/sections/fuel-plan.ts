import type { ExportFuelPlan, SurfaceSection } from '../../../model/export-model';
import { markup, type Markup } from '../../markup';
import { attachHeader } from '../../paginate';
import { PRINT_COLORS } from '../base-css';
import type { Block } from '../block';
import {
  buildSectionHeading,
  layOutLabelledText,
  renderIcon,
  renderLine,
  renderTruncatedLine,
  stackBlocks,
} from '../elements';
import { renderSurfaceBar } from '../surface-bar';
import {
  layOutFuelDiagram,
  MARKER_SIZE_PT,
  MAX_LABEL_WIDTH_PT,
  type FuelDiagramRow,
  type LabelledMarker,
} from './fuel-diagram-layout';

const LEGEND: { kind: SurfaceSection['kind']; label: string }[] = [
  { kind: 'sealed', label: 'Sealed' },
  { kind: 'unsealed', label: 'Unsealed' },
  { kind: 'unrecorded', label: 'Not recorded' },
  { kind: 'ferry', label: 'Ferry, not counted' },
  { kind: 'approximate', label: 'Straight line' },
];
const STATUS_TEXT_WIDTH_PT = 476;

const { secondary, secondaryContainer, textSecondary, warning, warningContainer } = PRINT_COLORS;

export const FUEL_PLAN_CSS = `
.fuel-legend { display: flex; align-items: center; gap: 6pt; }
.fuel-legend .surface-bar { margin-left: 9pt; }
.fuel-diagram > * { position: absolute; }
.fuel-gap { top: 4pt; display: flex; flex-direction: column; align-items: center; }
.fuel-gap-label { display: flex; align-items: center; gap: 3pt; }
.fuel-gap-label.exceeds-range { color: ${warning}; }
.fuel-bracket { align-self: stretch; height: 6.5pt; margin: 2pt 2pt 15pt; border: 0.75pt solid ${textSecondary}; border-bottom: 0; }
.fuel-diagram .marker { top: 32.5pt; width: ${MARKER_SIZE_PT}pt; height: ${MARKER_SIZE_PT}pt; }
.fuel-diagram .marker .icon, .fuel-status .icon { width: 14pt; height: 14pt; }
.fuel-label { top: 60pt; display: flex; flex-direction: column; }
.fuel-status { gap: 6pt; padding: 0 10.5pt; border-radius: 8pt; background: ${warningContainer}; }
.fuel-status .icon { color: ${warning}; }
.fuel-status.within-range { background: ${secondaryContainer}; }
.fuel-status.within-range .icon { color: ${secondary}; }
`;

function renderLegend({ gaps }: ExportFuelPlan): Markup {
  const kinds = new Set(gaps.flatMap((gap) => gap.sections.map((section) => section.kind)));
  const entries = LEGEND.filter(({ kind }) => kinds.has(kind)).map(({ kind, label }) => [
    renderSurfaceBar([{ kind, distanceKm: 1 }], 16.5, 3),
    renderLine(label, 'caption'),
  ]);
  return markup`<div class="fuel-legend">${entries}</div>`;
}

function getLabelAlignment({ centerPt, labelLeftPt, labelWidthPt }: LabelledMarker): string {
  const fraction = (centerPt - labelLeftPt) / labelWidthPt;
  if (fraction < 1 / 3) return 'flex-start';
  return fraction > 2 / 3 ? 'flex-end' : 'center';
}

function renderMarker(labelledMarker: LabelledMarker): Markup {
  const { marker, centerPt, labelLeftPt, labelWidthPt } = labelledMarker;
  return markup`
    <div class="marker ${marker.kind !== 'fill' && 'outlined'}" style="left:${centerPt - MARKER_SIZE_PT / 2}pt">
      ${renderIcon(marker.kind === 'fill' ? 'fuel' : marker.kind)}
    </div>
    <div class="fuel-label" style="left:${labelLeftPt}pt;width:${labelWidthPt}pt;align-items:${getLabelAlignment(labelledMarker)}">
      ${renderTruncatedLine(marker.name, 'label', MAX_LABEL_WIDTH_PT)}
      ${renderLine(marker.detailText, 'caption')}
    </div>`;
}

function buildDiagramBlock({ gaps, markers }: FuelDiagramRow): Block {
  const gapElements = gaps.map(
    ({
      gap,
      leftPt,
      widthPt,
    }) => markup`<div class="fuel-gap" style="left:${leftPt}pt;width:${widthPt}pt">
      <div class="fuel-gap-label ${gap.exceedsRange && 'exceeds-range'}">
        ${gap.exceedsRange && renderIcon('alert')}${renderLine(gap.label, 'label')}
      </div>
      <div class="fuel-bracket"></div>
      ${renderSurfaceBar(gap.sections, widthPt, 5)}
    </div>`,
  );
  return {
    heightPt: 94,
    content: markup`<div class="fuel-diagram">${gapElements}${markers.map(renderMarker)}</div>`,
  };
}

function buildStatusBlock({ isWithinRange, title, detail }: ExportFuelPlan): Block {
  const text = stackBlocks(layOutLabelledText(`${title}.`, detail, STATUS_TEXT_WIDTH_PT));
  return {
    heightPt: text.heightPt + 15,
    content: markup`<div class="row fuel-status ${isWithinRange && 'within-range'}">
      ${renderIcon(isWithinRange ? 'check' : 'alert')}<div>${text.content}</div>
    </div>`,
  };
}

export function layOutFuelPlan(fuelPlan: ExportFuelPlan): Block[] {
  const diagramBlocks = layOutFuelDiagram(fuelPlan.gaps).map((row, index, rows) => ({
    ...buildDiagramBlock(row),
    keepsWithNext: index === rows.length - 1,
  }));
  const heading = buildSectionHeading('Fuel plan', renderLegend(fuelPlan));
  return attachHeader(heading, [...diagramBlocks, buildStatusBlock(fuelPlan)]);
}
