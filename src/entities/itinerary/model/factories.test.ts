import { buildItinerary } from '@test/itineraries';

import { duplicateItinerary } from './factories';

describe('duplicateItinerary', () => {
  it('drops the plan request', () => {
    const itinerary = buildItinerary([['A']], { planRequest: { dayCount: 1 } });

    expect(duplicateItinerary(itinerary).planRequest).toBeNull();
  });

  it('shortens a title of 80 characters to fit the suffix', () => {
    const itinerary = buildItinerary([['A']], { title: 't'.repeat(80) });

    expect(duplicateItinerary(itinerary).title).toBe(`${'t'.repeat(73)} (copy)`);
  });
});
