import type { MapOverlay } from './overlay';

export type StaticMapRequest = { overlay: MapOverlay; widthPt: number; heightPt: number };
export type StaticMapRenderer = (request: StaticMapRequest) => Promise<string>;

const renderStaticMap: StaticMapRenderer = async ({ widthPt, heightPt }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${widthPt} ${heightPt}"/>`;

export function useStaticMapRenderer(): StaticMapRenderer {
  return renderStaticMap;
}
