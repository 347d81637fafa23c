import { PROPOSAL } from '../../../../dev/gallery/fixtures/guide';
import { createProposalItinerary } from './proposal-itinerary';

function getStartDate({ isStartDateExact }) {
  const request = { dayCount: 3, startDate: '2027-07-15' };
  return createProposalItinerary({ ...PROPOSAL, settings: { request, isStartDateExact } })
    .startDate;
}

it('dates the itinerary when the request named a day', () => {
  expect(getStartDate({ isStartDateExact: true })).toBe('2027-07-15');
});

it('leaves the itinerary undated when the request named only a month', () => {
  expect(getStartDate({ isStartDateExact: false })).toBeNull();
});
