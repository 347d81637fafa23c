import { buildItinerary, buildTestStop } from '@test/itineraries';

import { getSuggestionArea } from './suggestion-area';

describe('getSuggestionArea', () => {
  it('uses the leg into the next day for the end of a day', () => {
    const [start, end] = [buildTestStop('A'), buildTestStop('B')];

    const area = getSuggestionArea(buildItinerary([[start], [], [end]]), { dayId: 'day-0' });

    expect(area).toMatchObject({ kind: 'leg', start: { lng: start.lng }, end: { lng: end.lng } });
  });

  it('centres on the far end of a track that ends the itinerary', () => {
    const points = [
      { lat: -33, lng: 143 },
      { lat: -33, lng: 144 },
    ];
    const track = buildTestStop('T', { track: { lengthKm: 100, points } });

    const area = getSuggestionArea(buildItinerary([['A', track]]), { dayId: 'day-0' });

    expect(area).toEqual({ kind: 'nearby', name: 'T', centre: points[1] });
  });

  it('is unrestricted for an itinerary with no stops', () => {
    expect(getSuggestionArea(buildItinerary([[]]), { dayId: 'day-0' })).toEqual({
      kind: 'anywhere',
    });
  });
});
