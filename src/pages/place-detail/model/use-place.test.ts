import { createTokenStorage, signInAs } from '@test/accounts';
import { API_URL, setUpApiServer } from '@test/api-server';
import { buildItinerary, buildTestStop, resetItineraries, seedItinerary } from '@test/itineraries';
import { createWrapper } from '@test/render';
import { renderHook, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { resetPersistedStores } from '@test/persisted-stores';
import { storeViewedPlace } from '@/entities/place';
import { expireSession, signOut } from '@/entities/session';

import { usePlace } from './use-place';

const server = setUpApiServer();

const PLACE = { id: 'place-id', name: 'Polblue Campground' };
const respondWithPlace = () => HttpResponse.json(PLACE);
const respondNotFound = () =>
  HttpResponse.json({ code: 'place_not_found', message: '' }, { status: 404 });

function servePlace(respond: () => Response) {
  server.use(
    http.get(`${API_URL}/places/${PLACE.id}`, respond),
    http.get(`${API_URL}/places/${PLACE.id}/nearest-fuel`, () => HttpResponse.json(null)),
  );
}

async function loadPlace(respond: () => Response, settledField: 'details' | 'error') {
  servePlace(respond);
  const { result, unmount } = renderHook(() => usePlace(PLACE.id), { wrapper: createWrapper() });
  await waitFor(() => expect(result.current[settledField]).toBeTruthy(), { timeout: 10_000 });
  unmount();
  return result.current;
}

beforeEach(async () => {
  await resetPersistedStores();
  await resetItineraries();
});

it('falls back to the last viewing when the server is unreachable', async () => {
  await loadPlace(respondWithPlace, 'details');

  expect((await loadPlace(HttpResponse.error, 'error')).details).toEqual(PLACE);
});

it('falls back to the stop of a place that was never viewed', async () => {
  seedItinerary(buildItinerary([[buildTestStop('A', { placeId: PLACE.id, name: PLACE.name })]]));

  expect(await loadPlace(HttpResponse.error, 'error')).toMatchObject({
    summary: PLACE,
    details: undefined,
  });
});

it('deletes the stored copy of a place that the server has removed', async () => {
  await loadPlace(respondWithPlace, 'details');
  await loadPlace(respondNotFound, 'error');

  expect((await loadPlace(HttpResponse.error, 'error')).summary).toBeUndefined();
});

it('discards the stored nearest fuel when the server lists none', async () => {
  storeViewedPlace(PLACE.id, { place: PLACE, nearestFuel: { place: PLACE, distanceKm: 5 } });
  servePlace(respondWithPlace);

  const { result } = renderHook(() => usePlace(PLACE.id), { wrapper: createWrapper() });

  await waitFor(() => expect(result.current.nearestFuel).toBeNull(), { timeout: 10_000 });
});

it.each([
  { event: 'a sign-out', endSession: signOut, isKept: false },
  {
    event: 'another account signs in',
    endSession: () => signInAs('free', { id: 'other-user' }),
    isKept: false,
  },
  { event: 'the session expires', endSession: expireSession, isKept: true },
])('has isKept=$isKept for a viewed place after $event', async ({ endSession, isKept }) => {
  server.use(http.delete(`${API_URL}/me/session`, () => new HttpResponse(null, { status: 204 })));
  await signInAs('premium');
  storeViewedPlace(PLACE.id, { place: PLACE, nearestFuel: null });

  await endSession(createTokenStorage());

  expect((await loadPlace(HttpResponse.error, 'error')).details).toEqual(
    isKept ? PLACE : undefined,
  );
});
