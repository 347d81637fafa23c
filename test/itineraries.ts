import AsyncStorage from '@react-native-async-storage/async-storage';
import { http, HttpResponse } from 'msw';

import {
  itineraryStore,
  legCache,
  listLegRequests,
  type Itinerary,
  type Stop,
  type TimelineLeg,
} from '@/entities/itinerary';
import type { RouteRequest } from '@/shared/api';

import {
  assembleItinerary,
  buildRoutedLeg,
  buildSampleTimeline,
  buildStop,
} from '../dev/gallery/fixtures/itineraries';
import { buildPlace, PLACES } from '../dev/gallery/fixtures/places';
import { API_URL } from './api-server';

export { buildLongItinerary } from '../dev/gallery/fixtures/itineraries';
export { buildPlace, PLACES };

export const ACCOUNT_ID = '00000000-0000-4000-8000-00000000000a';

/** A key of `PLACES` gives that place. Any other id gives a lookout of that name. */
export function buildTestStop(id: string, fields: Partial<Stop> = {}) {
  const offset = [...id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 997, 0) / 100;
  const place =
    PLACES[id as keyof typeof PLACES] ??
    buildPlace({ name: id, category: 'lookout', lat: -33, lng: 141.5 + offset });
  return buildStop(place, { id, ...fields });
}

/** `buildItinerary([['A', 'B'], ['polblue']])` has the days `day-0` and `day-1`. */
export function buildItinerary(days: (string | Stop)[][], fields: Partial<Itinerary> = {}) {
  return assembleItinerary(
    days.map((stops) =>
      stops.map((stop) => (typeof stop === 'string' ? buildTestStop(stop) : stop)),
    ),
    fields,
  );
}

export function getStopIdsByDay(itinerary: Itinerary | null | undefined) {
  return itinerary?.days.map((day) => day.stops.map((stop) => stop.id));
}

/** `legs` sets fields of the leg that ends at each stop id. Null leaves that leg pending. */
export function buildTestTimeline(
  itinerary: Itinerary,
  legs: Record<string, Partial<TimelineLeg> | null> = {},
  options: Parameters<typeof buildSampleTimeline>[1] = {},
) {
  return buildSampleTimeline(itinerary, {
    getLeg: (request) => {
      const fields = legs[request.stopId];
      return fields === null ? undefined : buildRoutedLeg(request, fields);
    },
    ...options,
  });
}

/** Puts `itinerary` in the app's store with every leg routed, saved unless `isDraft`. */
export function seedItinerary(itinerary: Itinerary, { isDraft = false } = {}) {
  itineraryStore.setAccount(isDraft ? null : ACCOUNT_ID, !isDraft);
  itineraryStore.addItinerary(itinerary);
  const requests = listLegRequests(itinerary);
  legCache.putLegs(new Map(requests.map((request) => [request.key, buildRoutedLeg(request)])));
  return itinerary;
}

export async function resetItineraries() {
  await itineraryStore.waitForWrites();
  await AsyncStorage.clear();
  itineraryStore.state.setState(itineraryStore.state.getInitialState());
  legCache.state.setState(legCache.state.getInitialState());
}

/** Answers `POST /route` with routed legs, and reports each request body to `onRequest`. */
export function createRouteHandler(
  onRequest: (body: RouteRequest) => unknown = () => {},
  dataVersion = '2027-01-01',
) {
  return http.post(`${API_URL}/route`, async ({ request }) => {
    const body = (await request.json()) as RouteRequest;
    await onRequest(body);
    const legs = body.waypoints.slice(1).map((end, index) =>
      buildRoutedLeg({
        key: '',
        stopId: '',
        roadPreference: 'any',
        start: body.waypoints[index]!,
        end: { viaPoints: [], ...end },
      }),
    );
    return HttpResponse.json({ dataVersion, legs });
  });
}

export function createMemoryStorage(rows = new Map<string, string>()) {
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: async (key: string, value: string) => void rows.set(key, value),
    removeItem: async (key: string) => void rows.delete(key),
  };
}

export function createMemoryFileStore(files = new Map<string, string>()) {
  return {
    files,
    listNames: async () => [...files.keys()],
    readText: async (name: string) => files.get(name) ?? Promise.reject(new Error(name)),
    writeText: async (name: string, text: string) => void files.set(name, text),
    deleteFile: async (name: string) => void files.delete(name),
  };
}
