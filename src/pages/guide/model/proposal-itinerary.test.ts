import { createProposalItinerary } from './proposal-itinerary';

const PLAN = { title: 'Over the Tops', days: [{ stops: [] }], notes: [], roadPreference: 'any' };

function getStartDate({ isStartDateExact }) {
  const request = { dayCount: 1, startDate: '2027-07-15' };
  return createProposalItinerary({ ...PLAN, settings: { request, isStartDateExact } }).startDate;
}

it('dates the itinerary when the request named a day', () => {
  expect(getStartDate({ isStartDateExact: true })).toBe('2027-07-15');
});

it('leaves the itinerary undated when the request named only a month', () => {
  expect(getStartDate({ isStartDateExact: false })).toBeNull();
});
