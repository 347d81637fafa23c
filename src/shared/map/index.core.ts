/** The part of the map that runs without React Native. */
export { MAP_ATTRIBUTION } from './credits';
export { renderStaticMap } from './print/render-static-map';
export { createTileReader } from './tiles/tile-reader';
