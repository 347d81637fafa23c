import type { Config } from 'tailwindcss';

import { COLORS } from './src/shared/theme/tokens';

// ThemeScope assigns these variables for the current colour scheme.
const tokenColors = Object.fromEntries(
  Object.keys(COLORS.light).map((name) => [name, `var(--${name})`]),
);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...tokenColors, transparent: 'transparent' },
    extend: { borderRadius: { thumbnail: '10px', button: '12px', card: '16px', sheet: '24px' } },
  },
} satisfies Config;
