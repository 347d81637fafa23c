import palettes from '@assets/artwork/palettes.json';

import type { Category, Landscape } from '../api';

const VIEW_BOXES = {
  hero: '0 0 400 300',
  banner: '0 100 400 190',
  thumbnail: '106 86 192 192',
  titled: '0 91 400 266',
  onboarding: '14 -160 366 507',
};

export type Cover = { landscape: Landscape; category: Category };

export type CoverOptions = Cover & {
  crop: keyof typeof VIEW_BOXES;
  /** Makes gradient ids unique among the covers of one document. */
  idPrefix: string;
};

export function getCoverPalette(
  landscape: Landscape,
): typeof palettes.shared & typeof palettes.regions.coast {
  return { ...palettes.shared, ...palettes.regions[landscape] };
}

/** Stacks backdrop, subject and foreground, recolouring each shape by its class. */
export function composeCoverSvg(
  layers: Record<string, string>,
  { landscape, category, crop, idPrefix }: CoverOptions,
): string {
  const palette: Record<string, string> = getCoverPalette(landscape);
  const foreground = crop === 'thumbnail' ? '' : layers[`foreground-${landscape}`];
  const content = `${layers[`backdrop-${landscape}`]}${layers[`subject-${category}`]}${foreground}`
    .replace(/"#\w{6}" class="(\w+)"/g, (_, role: string) => `"${palette[role]}"`)
    .replace(/( id="|url\(#)/g, `$1${idPrefix}-`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${VIEW_BOXES[crop]}" preserveAspectRatio="xMidYMax slice">${content}</svg>`;
}
