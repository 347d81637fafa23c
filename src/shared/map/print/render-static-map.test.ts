import { encode } from '@mapbox/polyline';
import { getDistance } from 'geolib';

import { createMapFiles } from '@test/map-adapters';

import { createTileReader } from '../tiles/tile-reader';
import { renderStaticMap } from './render-static-map';

const GLOUCESTER = { lat: -32.007, lng: 151.96 };
const SCONE = { lat: -32.05, lng: 150.868 };
const overview = createTileReader(createMapFiles().readOverview);

function renderStops(positions, { units = 'metric', detailed = undefined } = {}) {
  const overlay = {
    stopPins: positions.map((position, index) => ({ label: `${index + 1}`, ...position })),
    routeLines: [
      { kind: 'unsealed', polyline: encode(positions.map(({ lat, lng }) => [lat, lng])) },
    ],
  };
  return renderStaticMap({ overview, detailed }, { overlay, widthPt: 517, heightPt: 220 }, units);
}

const listTexts = (svg) => [...svg.matchAll(/<text[^>]*>([^<]*)</g)].map((match) => match[1]);

it('draws the stop numbers, their towns and a north arrow', async () => {
  const svg = await renderStops([GLOUCESTER, SCONE]);

  expect(listTexts(svg)).toEqual(expect.arrayContaining(['1', '2', 'Gloucester', 'Scone', 'N']));
});

it('sets no text below 9.5 pt', async () => {
  const svg = await renderStops([GLOUCESTER, SCONE]);

  const sizes = [...svg.matchAll(/font-size="([\d.]+)"/g)].map((match) => Number(match[1]));
  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(9.5);
});

it.each([
  ['metric', 1000],
  ['imperial', 1609.344],
])('draws a %s scale bar that measures the distance between two stops', async (units, unitM) => {
  const svg = await renderStops([GLOUCESTER, SCONE], { units });

  const [, barLength, barDistance] = svg.match(/v4h([\d.]+)v-4.*?>(\d+) (km|mi)</);
  const [firstX, secondX] = [...svg.matchAll(/translate\(([\d.]+) [\d.]+\)"><circle r="2.2"/g)].map(
    (match) => match[1],
  );
  const measuredM = ((firstX - secondX) / barLength) * barDistance * unitM;
  expect(measuredM / getDistance(GLOUCESTER, SCONE)).toBeCloseTo(1, 2);
});

it('numbers every one of five stops at one position', async () => {
  const svg = await renderStops(Array(5).fill(SCONE));

  expect(listTexts(svg)).toEqual(expect.arrayContaining(['1', '2', '3', '4', '5']));
});

it('draws Australia for no stops', async () => {
  expect(listTexts(await renderStops([]))).toContain('Perth');
});

it('keeps markup in a label as text', async () => {
  expect(listTexts(await renderStops([{ ...SCONE, label: '<b>' }]))).toContain('&lt;b&gt;');
});

it('draws the map on a retry after a failed read', async () => {
  const readBytes = jest.fn(createMapFiles().readOverview).mockRejectedValueOnce(new Error('EIO'));
  const readers = { overview: createTileReader(readBytes) };
  const request = { overlay: {}, widthPt: 517, heightPt: 220 };
  await expect(renderStaticMap(readers, request, 'metric')).rejects.toThrow('EIO');

  expect(listTexts(await renderStaticMap(readers, request, 'metric'))).toContain('Perth');
});

it('draws the overview when the detailed archive cannot be read', async () => {
  const detailed = createTileReader(() => Promise.reject(new Error('Network Error')));

  const svg = await renderStops([GLOUCESTER, SCONE], { detailed });

  expect(svg).toBe(await renderStops([GLOUCESTER, SCONE]));
});
