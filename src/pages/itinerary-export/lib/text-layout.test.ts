import fc from 'fast-check';

import { measureTextWidthPt, truncateText, wrapText } from './text-layout';

const STYLE = { sizePt: 10, lineHeightPt: 14, weight: 400 } as const;
const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };
const anyText = fc.string({
  unit: fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(' ', '\n')),
  maxLength: 40,
});

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('Air the tyres back up', STYLE, 65)).toEqual(['Air the tyres', 'back up']);
  });

  it('keeps a number on the line of its unit', () => {
    expect(wrapText('at least 105 km', STYLE, 60)).toEqual(['at least', '105 km']);
  });

  it('keeps line breaks of every convention', () => {
    expect(wrapText('ice\r\nwood\rgas\nmilk', STYLE, 200)).toEqual(['ice', 'wood', 'gas', 'milk']);
  });

  it('reduces consecutive blank lines to one', () => {
    expect(wrapText(`ice${'\n'.repeat(500)}wood`, STYLE, 200)).toEqual(['ice', '', 'wood']);
  });

  it('returns no line for blank text', () => {
    expect(wrapText(' \n ', STYLE, 200)).toEqual([]);
  });

  it.each(['👨‍👩‍👧‍👦', '🇦🇺', '👍🏽', 'e\u0301'])('does not break inside the grapheme %s', (grapheme) => {
    expect(wrapText(grapheme.repeat(3), STYLE, 1)).toEqual([grapheme, grapheme, grapheme]);
  });

  it('loses no visible character', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(wrapText(text, STYLE, 120).join('').replace(/\s/g, '')).toBe(
          text.replace(/\s/g, ''),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns no line wider than the limit', () => {
    fc.assert(
      fc.property(anyText, (text) =>
        wrapText(text, STYLE, 120).every((line) => measureTextWidthPt(line, STYLE) < 120.001),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('truncateText', () => {
  it('returns text that fits unchanged', () => {
    expect(truncateText('Polblue', STYLE, 100)).toBe('Polblue');
  });

  it('ends longer text with an ellipsis', () => {
    expect(truncateText('Polblue Campground', STYLE, 48)).toBe('Polblue…');
  });
});
