import type { MapColorName } from './colors';

type LabelStyle = {
  size: number;
  weight: 400 | 600 | 700;
  color: MapColorName;
  isItalic?: boolean;
  symbol?: 'ring' | 'triangle';
  /** The clear space around the label, which sets how densely its kind fills the map. */
  margin: number;
};

const labelStyles = {
  selectedPin: { size: 13, weight: 700, color: 'label', margin: 0 },
  city: { size: 13.5, weight: 700, color: 'label', symbol: 'ring', margin: 8 },
  town: { size: 12.5, weight: 600, color: 'label', symbol: 'ring', margin: 14 },
  village: { size: 11.5, weight: 600, color: 'label', symbol: 'ring', margin: 18 },
  region: { size: 12, weight: 600, color: 'regionLabel', isItalic: true, margin: 8 },
  park: { size: 11.5, weight: 600, color: 'parkLabel', isItalic: true, margin: 12 },
  water: { size: 11.5, weight: 400, color: 'waterLabel', isItalic: true, margin: 10 },
  road: { size: 10.5, weight: 400, color: 'label', margin: 14 },
  peak: { size: 10.5, weight: 400, color: 'regionLabel', symbol: 'triangle', margin: 34 },
  locality: { size: 11, weight: 400, color: 'minorLabel', margin: 24 },
} satisfies Record<string, LabelStyle>;

export type LabelKind = keyof typeof labelStyles;

export const LABEL_STYLES: Record<LabelKind, LabelStyle> = labelStyles;
