import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';

const MAX_CONTENT_FONT_SCALE = 2;
export const MAX_BAR_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(MAX_CONTENT_FONT_SCALE);

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}

/** Limits the font scale of a fixed bar, overlay or trailing control, which would displace content. */
export function FontScaleLimit({ children }: PropsWithChildren): ReactNode {
  return <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
