export { APP_ICON_SVG, buildCoverSvg } from './build-svg';
export { getCoverPalette, type Cover, type CoverOptions } from './compose-cover-svg';
