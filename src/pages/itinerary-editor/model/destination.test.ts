import { setRestDay } from '@/entities/itinerary';
import { buildItinerary } from '@test/itineraries';

import { getDefaultDestination } from './destination';

describe('getDefaultDestination', () => {
  it('prefers the selected day', () => {
    expect(getDefaultDestination(buildItinerary([['A'], []]), 0)).toEqual({ dayId: 'day-0' });
  });

  it('chooses the first empty day that is not a rest day', () => {
    const itinerary = setRestDay(buildItinerary([['A'], [], [], ['B']]), 'day-1', true);

    expect(getDefaultDestination(itinerary, null)).toEqual({ dayId: 'day-2' });
  });

  it('falls back to the last day', () => {
    expect(getDefaultDestination(buildItinerary([['A'], ['B']]), null)).toEqual({ dayId: 'day-1' });
  });
});
