import { act, fireEvent, screen } from '@testing-library/react-native';

import { getItinerary, itineraryStore, type Itinerary } from '@/entities/itinerary';
import { navigationRef } from '@/shared/navigation';
import { buildItinerary, PLACES, resetItineraries, seedItinerary } from '@test/itineraries';
import { renderWithProviders } from '@test/render';

import { AddToItinerarySheet } from './AddToItinerarySheet';

const navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation();

const renderSheet = () =>
  renderWithProviders(<AddToItinerarySheet place={PLACES.scone} onClose={() => {}} />);
const pressText = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));
const listStopNames = (itinerary: Itinerary | null) =>
  itinerary?.days.map((day) => day.stops.map((stop) => stop.name));

beforeEach(resetItineraries);

it('adds the place to the end of the chosen day', async () => {
  const { id } = seedItinerary(buildItinerary([['A'], ['B']]));
  renderSheet();

  await pressText('Day 2');

  expect(listStopNames(getItinerary(id))).toEqual([['A'], ['B', 'Scone']]);
});

it('says which day of a trip the place is already in', async () => {
  seedItinerary(buildItinerary([['A'], ['scone']]));
  renderSheet();

  await pressText('Change');

  expect(screen.getByText('In Day 2')).toBeOnTheScreen();
});

it('starts a trip with the place when there is none', async () => {
  renderSheet();

  await pressText('Start a new trip');

  expect(listStopNames(itineraryStore.listRecords(null)[0].itinerary)).toEqual([['Scone']]);
});

it('opens the paywall instead of adding a free user’s third day', async () => {
  const { id } = seedItinerary(buildItinerary([['A'], ['B']]), { isDraft: true });
  renderSheet();

  await pressText('A new day');

  expect(navigate).toHaveBeenCalledWith('Paywall', { reason: 'unlimitedDays' });
  expect(getItinerary(id)?.days).toHaveLength(2);
});
