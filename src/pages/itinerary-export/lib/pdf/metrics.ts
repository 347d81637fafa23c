import type { TextStyle } from '../text-layout';

export const PAGE_WIDTH_PT = 595;
// A4 is 842 pt high. WebKit rounds its page height down, and any overflow adds a blank page.
export const PAGE_HEIGHT_PT = 840;
export const PAGE_MARGIN_PT = 39;
export const CONTENT_TOP_PT = 74;
export const CONTENT_WIDTH_PT = PAGE_WIDTH_PT - 2 * PAGE_MARGIN_PT;
export const CONTENT_HEIGHT_PT = 720;

// Print engines round sizes down, so exactly 9.5 pt would come out below the 9.5 pt minimum.
const MIN_TEXT_SIZE_PT = 9.55;

export const TEXT_STYLES = {
  cover: {
    sizePt: 34,
    lineHeightPt: 40,
    weight: 700,
    letterSpacingEm: -0.032,
    wordSpacingEm: 0.04,
  },
  title: {
    sizePt: 24,
    lineHeightPt: 29,
    weight: 700,
    letterSpacingEm: -0.028,
    wordSpacingEm: 0.04,
  },
  figure: {
    sizePt: 19,
    lineHeightPt: 24,
    weight: 700,
    letterSpacingEm: -0.022,
    wordSpacingEm: 0.05,
  },
  time: { sizePt: 14, lineHeightPt: 19, weight: 700, letterSpacingEm: -0.02, wordSpacingEm: 0.04 },
  dates: { sizePt: 13.5, lineHeightPt: 19, weight: 400 },
  section: { sizePt: 13, lineHeightPt: 18, weight: 700, letterSpacingEm: -0.012 },
  name: { sizePt: 11.5, lineHeightPt: 16, weight: 600, letterSpacingEm: -0.008 },
  entry: { sizePt: 11, lineHeightPt: 14.5, weight: 600, letterSpacingEm: -0.008 },
  strong: { sizePt: 10, lineHeightPt: 14.5, weight: 600 },
  body: { sizePt: 10, lineHeightPt: 14.5, weight: 400 },
  eyebrow: { sizePt: MIN_TEXT_SIZE_PT, lineHeightPt: 15, weight: 700, letterSpacingEm: 0.07 },
  label: { sizePt: MIN_TEXT_SIZE_PT, lineHeightPt: 14, weight: 600 },
  caption: { sizePt: MIN_TEXT_SIZE_PT, lineHeightPt: 14, weight: 400 },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
