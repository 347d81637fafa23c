import { XMLParser } from 'fast-xml-parser';

import { buildItinerary, buildTestStop, buildTestTimeline } from '@test/itineraries';

import { buildExportModel } from '../model/build-export-model';
import { buildGpx } from './gpx';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  htmlEntities: true,
  isArray: (name) => ['wpt', 'trk', 'trkseg'].includes(name),
});

function exportGpx(itinerary, legs = {}) {
  const options = { units: 'metric', includesNotes: true, includesIntentions: true } as const;
  const validatesXml = true;
  return parser.parse(
    buildGpx(buildExportModel(buildTestTimeline(itinerary, legs), options)),
    validatesXml,
  ).gpx;
}

it('declares GPX 1.1', () => {
  expect(exportGpx(buildItinerary([['A']]))).toMatchObject({
    version: '1.1',
    xmlns: 'http://www.topografix.com/GPX/1/1',
  });
});

it('orders its elements as the schema requires', () => {
  expect(Object.keys(exportGpx(buildItinerary([['A', 'B']]))).slice(0, 3)).toEqual([
    'metadata',
    'wpt',
    'trk',
  ]);
});

it('has a numbered waypoint at each stop', () => {
  const stop = buildTestStop('B', { lat: -31.95694, lng: 151.42666 });

  expect(exportGpx(buildItinerary([['A'], [stop]])).wpt[1]).toMatchObject({
    name: '2. B',
    lat: '-31.95694',
    lon: '151.42666',
  });
});

it('has a track for each day with a drive', () => {
  const { trk } = exportGpx(buildItinerary([['A', 'B'], [], ['C']]));

  expect(trk.map((track) => track.name)).toEqual(['Day 1: A to B', 'Day 3: B to C']);
});

it('draws no line for an approximate leg', () => {
  const { trk, wpt } = exportGpx(buildItinerary([['A', 'B', 'C', 'D']]), { C: null });

  const longitudesBySegment = trk[0].trkseg.map((segment) =>
    segment.trkpt.map((point) => point.lon),
  );

  expect(longitudesBySegment).toEqual([
    [wpt[0].lon, wpt[1].lon],
    [wpt[2].lon, wpt[3].lon],
  ]);
});

it('keeps markup, emoji and other scripts as text', () => {
  const title = `</name> "Mum's" & ]]> 🚙 旅行`;

  expect(exportGpx(buildItinerary([['A']], { title })).metadata.name).toBe(title);
});
