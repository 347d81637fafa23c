import { buildLongItinerary, buildTestTimeline } from '@test/itineraries';

import { buildExportModel } from '../model/build-export-model';
import { FOOTER_HEIGHT_PT, IMAGE_WIDTH_PT, IMAGE_WIDTH_PX, layOutImages } from './image-layout';
import { sumHeightsPt } from './paginate';

function layOutItinerary(dayCount, stopsPerDay) {
  const timeline = buildTestTimeline(buildLongItinerary(dayCount, stopsPerDay));
  return layOutImages(
    buildExportModel(timeline, { units: 'metric', includesNotes: true, includesIntentions: true }),
  );
}

it('fits a week of 21 stops in one image', () => {
  expect(layOutItinerary(7, 3)).toHaveLength(1);
});

it('keeps each image of a long itinerary within 8,000 px', () => {
  const heightsPt = layOutItinerary(60, 4).map((rows) => sumHeightsPt(rows) + FOOTER_HEIGHT_PT);

  expect((Math.max(...heightsPt) * IMAGE_WIDTH_PX) / IMAGE_WIDTH_PT).toBeLessThanOrEqual(8000);
});

it('shows every stop once across the images', () => {
  const stopNumbers = layOutItinerary(14, 5)
    .flat()
    .flatMap(({ content }) => content.stop?.number ?? []);

  expect(stopNumbers).toEqual(Array.from({ length: 70 }, (_, index) => index + 1));
});

it('repeats the cover and the day heading on a further image', () => {
  const [, secondImage] = layOutItinerary(1, 40);

  expect(secondImage.slice(0, 3).map(({ content }) => content.kind)).toEqual([
    'cover',
    'day',
    'stop',
  ]);
});
