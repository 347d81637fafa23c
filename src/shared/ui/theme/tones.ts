import type { ColorName } from '@/shared/theme';

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'secondary', background: 'secondaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  overnight: { foreground: 'overnight', background: 'overnightContainer' },
  surface: { foreground: 'text', background: 'surface' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
