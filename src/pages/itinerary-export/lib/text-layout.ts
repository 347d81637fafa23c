import { insertNonBreakingSpaces } from '@/shared/lib';
import fonts from '@assets/generated/print-fonts.json';

export type TextStyle = {
  sizePt: number;
  lineHeightPt: number;
  weight: 400 | 600 | 700;
  letterSpacingEm?: number;
  wordSpacingEm?: number;
};

type FontMetrics = Record<'widthsEm' | 'kerningEm', Record<string, number>>;

// Glyphs outside the inlined font come from a system font, so their widths are upper estimates.
const FALLBACK_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\u0590-\u06FF\u0900-\u097F\u0E00-\u0EFF]/, 0.9], // Hebrew, Arabic, Devanagari, Thai, Lao
  [/[\u0180-\u058F\u1E00-\u1FFF\u3000-\uD7A3\uFF00-\uFFEF]/, 1.05], // Latin, Greek, Cyrillic, CJK
];
const DEFAULT_FALLBACK_WIDTH_EM = 1.45;

// Hermes has no Intl.Segmenter. This keeps flags, combining marks and joined emoji whole.
const GRAPHEME = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\u200D.|[\p{M}\p{Cf}\u{1F3FB}-\u{1F3FF}])*/gu;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

function estimateFallbackWidthEm(character: string): number {
  const match = FALLBACK_WIDTHS_EM.find(([pattern]) => pattern.test(character));
  return match ? match[1] : DEFAULT_FALLBACK_WIDTH_EM;
}

export function measureTextWidthPt(text: string, style: TextStyle): number {
  const { widthsEm, kerningEm }: FontMetrics = fonts[style.weight];
  let widthEm = 0;
  let previousCharacter = '';
  for (const character of text) {
    widthEm += widthsEm[character] ?? estimateFallbackWidthEm(character);
    widthEm += (kerningEm[previousCharacter + character] ?? 0) + (style.letterSpacingEm ?? 0);
    if (character === ' ') widthEm += style.wordSpacingEm ?? 0;
    previousCharacter = character;
  }
  return widthEm * style.sizePt;
}

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

/** Splits `text` where a line may break, which is never between a number and its unit. */
export function splitWords(text: string): string[] {
  return insertNonBreakingSpaces(text)
    .split(/[ \n]/)
    .map((word) => word.replaceAll('\u00A0', ' '));
}

function wrapParagraph(paragraph: string, style: TextStyle, maxWidthPt: number): string[] {
  const fitsLine = (text: string): boolean => measureTextWidthPt(text, style) <= maxWidthPt;
  if (fitsLine(paragraph)) return [paragraph];
  const lines: string[] = [];
  let line = '';
  for (const word of splitWords(paragraph)) {
    const segments = fitsLine(word) ? [word] : splitGraphemes(word);
    segments.forEach((segment, index) => {
      const extendedLine = line && index === 0 ? `${line} ${segment}` : line + segment;
      if (line && !fitsLine(extendedLine)) {
        lines.push(line);
        line = segment;
      } else {
        line = extendedLine;
      }
    });
  }
  return [...lines, line];
}

/**
 * Breaks `text` into lines of at most `maxWidthPt`. Line breaks are kept, consecutive blank lines
 * become one, and a word wider than a line is broken between graphemes.
 */
export function wrapText(text: string, style: TextStyle, maxWidthPt: number): string[] {
  return text
    .trim()
    .split(LINE_BREAK)
    .map((paragraph) => paragraph.trim().replace(/[ \t]+/g, ' '))
    .filter((paragraph, index, paragraphs) => paragraph || paragraphs[index - 1])
    .flatMap((paragraph) => wrapParagraph(paragraph, style, maxWidthPt));
}

/** Shortens `text` to one line with an ellipsis. For labels whose full text is printed elsewhere. */
export function truncateText(text: string, style: TextStyle, maxWidthPt: number): string {
  if (measureTextWidthPt(text, style) <= maxWidthPt) return text;
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (measureTextWidthPt(`${prefix}${grapheme}…`, style) > maxWidthPt) break;
    prefix += grapheme;
  }
  return `${prefix.trimEnd()}…`;
}
