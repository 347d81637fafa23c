import layers from '@assets/generated/artwork-layers.json';

import { composeCoverSvg, type CoverOptions } from './compose-cover-svg';

/** Returns cover art that fills its container, cropped at the top or sides. */
export function buildCoverSvg(options: CoverOptions): string {
  return composeCoverSvg(layers, options);
}

export const APP_ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${layers['app-icon']}</svg>`;
