import type { ExportFuelGap, FuelMarker } from '../../../model/export-model';
import { measureTextWidthPt } from '../../text-layout';
import { CONTENT_WIDTH_PT, TEXT_STYLES } from '../metrics';

export const MARKER_SIZE_PT = 23;
export const MAX_LABEL_WIDTH_PT = 120;
const LABEL_SPACING_PT = 12;
const MAX_GAP_COUNT_PER_ROW = 3;
const MIN_GAP_WIDTH_PT = 150;

type PositionedGap = { gap: ExportFuelGap; leftPt: number; widthPt: number };
type PositionedMarker = { marker: FuelMarker; centerPt: number };
export type LabelledMarker = PositionedMarker & { labelLeftPt: number; labelWidthPt: number };
export type FuelDiagramRow = { gaps: PositionedGap[]; markers: LabelledMarker[] };

function getGapDistanceKm({ start, end }: ExportFuelGap): number {
  return end.distanceFromStartKm - start.distanceFromStartKm;
}

/** Gives each gap the width that its label needs, and shares the remainder by distance. */
function positionGaps(gaps: ExportFuelGap[]): PositionedGap[] {
  const totalKm = gaps.reduce((sumKm, gap) => sumKm + getGapDistanceKm(gap), 0);
  const remainingWidthPt = CONTENT_WIDTH_PT - MARKER_SIZE_PT - gaps.length * MIN_GAP_WIDTH_PT;
  let rightPt = MARKER_SIZE_PT / 2;
  return gaps.map((gap) => {
    const fraction = totalKm > 0 ? getGapDistanceKm(gap) / totalKm : 1 / gaps.length;
    const widthPt = MIN_GAP_WIDTH_PT + remainingWidthPt * fraction;
    rightPt += widthPt;
    return { gap, leftPt: rightPt - widthPt, widthPt };
  });
}

function positionOvernightMarkers({ gap, leftPt, widthPt }: PositionedGap): PositionedMarker[] {
  const insetPt = MARKER_SIZE_PT + 1;
  return gap.overnightMarkers.map((marker) => {
    const fraction =
      (marker.distanceFromStartKm - gap.start.distanceFromStartKm) / getGapDistanceKm(gap);
    return {
      marker,
      centerPt: leftPt + Math.min(Math.max(fraction * widthPt, insetPt), widthPt - insetPt),
    };
  });
}

/** Centres each label under its marker, then moves overlapping labels apart within the page. */
function positionLabels(markers: PositionedMarker[]): LabelledMarker[] {
  let minLeftPt = 0;
  const labelledMarkers = markers.map(({ marker, centerPt }, index) => {
    const labelWidthPt = Math.max(
      Math.min(measureTextWidthPt(marker.name, TEXT_STYLES.label), MAX_LABEL_WIDTH_PT),
      measureTextWidthPt(marker.detailText, TEXT_STYLES.caption),
    );
    const nextCenterPt = markers[index + 1]?.centerPt ?? Infinity;
    const preferredRightPt = Math.min(
      centerPt + labelWidthPt / 2,
      (centerPt + nextCenterPt - LABEL_SPACING_PT) / 2,
    );
    const labelLeftPt = Math.max(preferredRightPt - labelWidthPt, minLeftPt);
    minLeftPt = labelLeftPt + labelWidthPt + LABEL_SPACING_PT;
    return { marker, centerPt, labelLeftPt, labelWidthPt };
  });
  let maxRightPt = CONTENT_WIDTH_PT;
  for (const marker of [...labelledMarkers].reverse()) {
    marker.labelLeftPt = Math.min(marker.labelLeftPt, maxRightPt - marker.labelWidthPt);
    maxRightPt = marker.labelLeftPt - LABEL_SPACING_PT;
  }
  return labelledMarkers;
}

function isLegibleLayout(markers: LabelledMarker[]): boolean {
  return markers.every(({ centerPt, labelLeftPt, labelWidthPt }, index) => {
    const previousCenterPt = markers[index - 1]?.centerPt ?? -Infinity;
    const isAboveLabel = labelLeftPt <= centerPt && centerPt <= labelLeftPt + labelWidthPt;
    return labelLeftPt >= 0 && isAboveLabel && centerPt - previousCenterPt >= MARKER_SIZE_PT;
  });
}

function layOutRow(rowGaps: ExportFuelGap[]): FuelDiagramRow {
  const gaps = positionGaps(rowGaps);
  let markers = positionLabels(
    gaps.flatMap(({ gap, leftPt, widthPt }, index) => [
      ...(index === 0 ? [{ marker: gap.start, centerPt: leftPt }] : []),
      { marker: gap.end, centerPt: leftPt + widthPt },
    ]),
  );
  for (const overnightMarker of gaps.flatMap(positionOvernightMarkers)) {
    const candidate = positionLabels(
      [...markers, overnightMarker].sort((left, right) => left.centerPt - right.centerPt),
    );
    if (isLegibleLayout(candidate)) markers = candidate;
  }
  return { gaps, markers };
}

/** Splits `gaps` into rows that show every fill, and each overnight stop whose label fits. */
export function layOutFuelDiagram(gaps: ExportFuelGap[]): FuelDiagramRow[] {
  const rowCount = Math.ceil(gaps.length / MAX_GAP_COUNT_PER_ROW);
  const getStartIndex = (rowIndex: number): number =>
    Math.ceil((rowIndex * gaps.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    layOutRow(gaps.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1))),
  );
}
