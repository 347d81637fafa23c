import { createDay, createItinerary } from '@/entities/itinerary';

import { chooseFeaturedItinerary } from './featured-itinerary';

const TODAY = '2027-05-08';

function buildThreeDayItinerary(startDate) {
  return createItinerary({ startDate, days: [createDay(), createDay(), createDay()] });
}

it('returns null when there is no itinerary', () => {
  expect(chooseFeaturedItinerary([], TODAY)).toBeNull();
});

it('chooses the itinerary that starts soonest', () => {
  const itineraries = [null, '2027-07-01', '2027-05-14'].map(buildThreeDayItinerary);

  expect(chooseFeaturedItinerary(itineraries, TODAY)).toMatchObject({
    itinerary: itineraries[2],
    timing: 'In 6 days',
  });
});

it('prefers an itinerary on its final day to a future one', () => {
  const itineraries = ['2027-05-09', '2027-05-06'].map(buildThreeDayItinerary);

  expect(chooseFeaturedItinerary(itineraries, TODAY)).toMatchObject({
    itinerary: itineraries[1],
    timing: 'Day 3 of 3',
  });
});

it('falls back to the first itinerary when every dated one has ended', () => {
  const itineraries = [null, '2027-05-05'].map(buildThreeDayItinerary);

  expect(chooseFeaturedItinerary(itineraries, TODAY).itinerary).toBe(itineraries[0]);
});
