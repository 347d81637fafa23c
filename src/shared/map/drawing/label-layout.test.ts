import { layOutLabels } from './label-layout';

const SCONE = { name: 'Scone', kind: 'town', x: 150, y: 150, rank: 0, angle: 0 };
const OPTIONS = {
  view: { width: 300, height: 300 },
  visibleBox: [0, 0, 300, 300],
  obstacleBoxes: [],
  obstacleLines: [],
};

it('keeps the more important of two colliding names', () => {
  const labels = layOutLabels([SCONE, { ...SCONE, name: 'Satur', x: 154 }], OPTIONS);

  expect(labels.map((label) => label.name)).toEqual(['Scone']);
});

it('draws a repeated name once', () => {
  expect(layOutLabels([SCONE, { ...SCONE, y: 40 }], OPTIONS)).toHaveLength(1);
});

it('moves a name beside a route that runs through the town', () => {
  const obstacleLines = [
    [
      [150, 0],
      [150, 300],
    ],
  ];

  const [label] = layOutLabels([SCONE], { ...OPTIONS, obstacleLines });

  expect(label.offset.x).toBeGreaterThan(20);
});

it('moves a name away from the edge of the view', () => {
  const [label] = layOutLabels([{ ...SCONE, x: 296 }], OPTIONS);

  expect(label.offset.x).toBeLessThan(-20);
});

it('omits a name whose position is outside the visible box', () => {
  expect(layOutLabels([SCONE], { ...OPTIONS, visibleBox: [0, 152, 300, 300] })).toEqual([]);
});

it('wraps a long name near its middle', () => {
  const [label] = layOutLabels([{ ...SCONE, name: 'Barrington Tops National Park' }], OPTIONS);

  expect(label.lines).toEqual(['Barrington Tops', 'National Park']);
});
