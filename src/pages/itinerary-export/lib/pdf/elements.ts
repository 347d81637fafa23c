import icons from '@assets/generated/print-icons.json';

import { markup, type Markup } from '../markup';
import { sumHeightsPt } from '../paginate';
import { measureTextWidthPt, truncateText, wrapText } from '../text-layout';
import type { Block } from './block';
import { CONTENT_WIDTH_PT, TEXT_STYLES, type TextStyleName } from './metrics';

type IconName = keyof typeof icons;

export const CHECKBOX = markup`<span class="checkbox"></span>`;
export const MISSING_VALUE = '–';

export function renderIcon(name: IconName): Markup {
  return markup`<svg class="icon" viewBox="0 0 24 24"><path d="${icons[name]}"/></svg>`;
}

export function renderLine(content: string | Markup, style: TextStyleName): Markup {
  return markup`<div class="line ${style}">${content}</div>`;
}

export function renderTruncatedLine(
  text: string,
  style: TextStyleName,
  maxWidthPt: number,
): Markup {
  return renderLine(truncateText(text, TEXT_STYLES[style], maxWidthPt), style);
}

function buildLineBlock(content: string | Markup, style: TextStyleName): Block {
  return { heightPt: TEXT_STYLES[style].lineHeightPt, content: renderLine(content, style) };
}

/** Returns one block a line, so that the text can continue on the next page. */
export function layOutText(
  text: string,
  style: TextStyleName,
  maxWidthPt = CONTENT_WIDTH_PT,
): Block[] {
  return wrapText(text, TEXT_STYLES[style], maxWidthPt).map((line) => buildLineBlock(line, style));
}

/** Lays out `text` in the first of `styles` that fits one line, or else wraps it in the last. */
export function layOutFittedText(
  text: string,
  [style, ...smallerStyles]: [TextStyleName, ...TextStyleName[]],
  maxWidthPt: number,
): Block[] {
  const [nextStyle, ...remainingStyles] = smallerStyles;
  return nextStyle && measureTextWidthPt(text, TEXT_STYLES[style]) > maxWidthPt
    ? layOutFittedText(text, [nextStyle, ...remainingStyles], maxWidthPt)
    : layOutText(text, style, maxWidthPt);
}

/** Lays out one paragraph that begins with `boldText` and continues with `text`. */
export function layOutLabelledText(boldText: string, text: string, maxWidthPt: number): Block[] {
  const label = boldText.trim().replace(/\s+/g, ' ');
  const paragraph = `${label} ${text}`.replace(/\s+/g, ' ');
  let lineEndIndex = 0;
  return wrapText(paragraph, TEXT_STYLES.strong, maxWidthPt).map((line) => {
    const lineStartIndex = paragraph.indexOf(line, lineEndIndex);
    lineEndIndex = lineStartIndex + line.length;
    const boldLength = Math.max(0, label.length - lineStartIndex);
    return buildLineBlock(
      markup`<b>${line.slice(0, boldLength)}</b>${line.slice(boldLength)}`,
      'body',
    );
  });
}

export function stackBlocks(blocks: Block[], paddingBottomPt = 0): Block {
  return {
    heightPt: sumHeightsPt(blocks) + paddingBottomPt,
    content: markup`${blocks.map((block) => block.content)}`,
  };
}

export function buildSpacer(heightPt: number): Block {
  return { heightPt, content: markup``, keepsWithNext: true };
}

export function buildPageHeading(
  eyebrow: string,
  title: string,
  titleWidthPt = CONTENT_WIDTH_PT,
): Block {
  const titleLines = layOutFittedText(title, ['title', 'figure'], titleWidthPt);
  // A title in the smaller style keeps the baseline of the larger one.
  const paddingPt = Math.max(0, TEXT_STYLES.title.lineHeightPt - sumHeightsPt(titleLines));
  const eyebrowLine = markup`<div style="padding-bottom:${paddingPt}pt">${renderLine(eyebrow, 'eyebrow')}</div>`;
  const eyebrowBlock = {
    heightPt: TEXT_STYLES.eyebrow.lineHeightPt + paddingPt,
    content: eyebrowLine,
  };
  return stackBlocks([eyebrowBlock, ...titleLines], 10);
}

export function buildSectionHeading(title: string, aside?: Markup): Block {
  return {
    heightPt: 42,
    keepsWithNext: true,
    content: markup`<div class="section-heading">${renderLine(title, 'section')}${aside}</div>`,
  };
}
