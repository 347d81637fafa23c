import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { itineraryStore, useItineraries, type Itinerary } from '@/entities/itinerary';
import { navigationRef } from '@/shared/navigation';
import { resetPersistedStores } from '@test/persisted-stores';
import { signInAs } from '@test/accounts';
import {
  buildItinerary,
  getStopIdsByDay,
  resetItineraries,
  seedItinerary,
} from '@test/itineraries';
import { createWrapper } from '@test/render';

import { useStartItinerary } from './use-start-itinerary';

const THREE_DAYS = buildItinerary([['A'], ['B'], ['C']], { planRequest: { dayCount: 3, seed: 7 } });

const dispatch = jest.spyOn(navigationRef, 'dispatch').mockImplementation();
const navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation();

async function renderAndStart(itinerary: Itinerary, callCount = 1) {
  const { result } = renderHook(() => [useStartItinerary(), useItineraries()] as const, {
    wrapper: createWrapper(),
  });
  await act(async () => {
    for (let index = 0; index < callCount; index += 1) void result.current[0](itinerary);
  });
  return () => result.current[1];
}

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(async () => {
  jest.clearAllMocks();
  await resetPersistedStores();
  await resetItineraries();
});

describe('for a subscriber', () => {
  beforeEach(async () => itineraryStore.setAccount((await signInAs('basic')).id, true));

  it('opens a trip of any length in the editor', async () => {
    const [{ id }] = (await renderAndStart(THREE_DAYS))();

    expect(dispatch.mock.calls).toMatchObject([
      [{ payload: { name: 'ItineraryEditor', params: { itineraryId: id } } }],
    ]);
  });

  it('starts one trip on a double tap', async () => {
    const listItineraries = await renderAndStart(THREE_DAYS, 2);

    expect(listItineraries()).toHaveLength(1);
  });
});

describe('for a free user and a 3-day trip', () => {
  it('can use the first 2 days, with a plan request of that length', async () => {
    const listItineraries = await renderAndStart(THREE_DAYS);

    await pressButton('Use the first 2 days');

    expect(listItineraries().map(getStopIdsByDay)).toEqual([[['A'], ['B']]]);
    expect(listItineraries()[0].planRequest).toEqual({ dayCount: 2, seed: 7 });
  });

  it('can open the paywall', async () => {
    await renderAndStart(THREE_DAYS);

    await pressButton('Get all 3 days');

    expect(navigate).toHaveBeenCalledWith('Paywall', { reason: 'unlimitedDays' });
  });
});

it.each([
  ['Keep draft', 'old'],
  ['Replace draft', 'new'],
])('leaves a free user one draft after "%s"', async (label, expectedStopId) => {
  seedItinerary(buildItinerary([['old']]), { isDraft: true });
  const listItineraries = await renderAndStart(buildItinerary([['new']]));

  await pressButton(label);

  expect(listItineraries().map(getStopIdsByDay)).toEqual([[[expectedStopId]]]);
});

it('replaces a blank draft without asking', async () => {
  seedItinerary(buildItinerary([[]]), { isDraft: true });

  const listItineraries = await renderAndStart(buildItinerary([['new']]));

  expect(listItineraries().map(getStopIdsByDay)).toEqual([[['new']]]);
});
