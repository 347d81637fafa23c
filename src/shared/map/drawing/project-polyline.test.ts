import { encode } from '@mapbox/polyline';

import { projectPolyline } from './project-polyline';

const WORLD_VIEW = { zoom: 0, left: 0, top: 0, width: 256, height: 256 };
const EQUATOR = encode([0, 0.1, 45, 89.9, 90].map((lng) => [0, lng]));

it('reduces a straight line to its exact ends', () => {
  expect(projectPolyline(EQUATOR, WORLD_VIEW)).toEqual([
    [128, 128],
    [192, 128],
  ]);
});

it('returns no vertex for a line outside the view', () => {
  expect(projectPolyline(EQUATOR, { ...WORLD_VIEW, height: 100 })).toEqual([]);
});
