import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import {
  editItinerary,
  getItinerary,
  setStartDate,
  setTitle,
  useItinerary,
} from '@/entities/itinerary';
import type { Plan } from '@/shared/api';
import { API_URL, setUpApiServer } from '@test/api-server';
import { buildItinerary, resetItineraries, seedItinerary } from '@test/itineraries';
import { createWrapper } from '@test/render';

import { useReplan } from './use-replan';

const ITINERARY = buildItinerary([['A', 'B']], { planRequest: { dayCount: 1 } });
const PLAN: Plan = { title: 'Another trip', days: [], notes: [], roadPreference: 'any' };
const server = setUpApiServer();

function renderReplan() {
  const { result } = renderHook(() => useReplan(useItinerary(ITINERARY.id)!, true), {
    wrapper: createWrapper(),
  });
  return result.current.replanItinerary;
}

beforeEach(async () => {
  server.use(http.post(`${API_URL}/plans`, () => HttpResponse.json(PLAN)));
  await resetItineraries();
  seedItinerary(ITINERARY);
});

it('replaces an unedited plan without asking', async () => {
  await act(renderReplan());

  await waitFor(() => expect(getItinerary(ITINERARY.id)?.title).toBe(PLAN.title));
});

it('asks before replacing an edit that was made during the request', async () => {
  const replanItinerary = renderReplan();

  await act(async () => {
    await replanItinerary();
    editItinerary(ITINERARY.id, (current) => setTitle(current, 'Easter'));
  });

  expect(await screen.findByText('Try another route?')).toBeOnTheScreen();
  expect(getItinerary(ITINERARY.id)?.title).toBe('Easter');
});

it('plans for the start date that was set in the editor', async () => {
  const requests = [];
  server.use(
    http.post(`${API_URL}/plans`, async ({ request }) => {
      requests.push(await request.json());
      return HttpResponse.json(PLAN);
    }),
  );
  editItinerary(ITINERARY.id, (current) => setStartDate(current, '2027-07-10'));

  await act(renderReplan());

  await waitFor(() => expect(getItinerary(ITINERARY.id)?.title).toBe(PLAN.title));
  expect(requests).toMatchObject([{ startDate: '2027-07-10' }]);
});
