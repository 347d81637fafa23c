import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import type { RouteRequest } from '@/shared/api';
import { setUpApiServer } from '@test/api-server';
import {
  ACCOUNT_ID,
  buildItinerary,
  buildLongItinerary,
  createMemoryFileStore,
  createRouteHandler,
  resetItineraries,
} from '@test/itineraries';

import { editItinerary, undoEdit } from './actions';
import { setRoadPreference } from './edits/itinerary-edits';
import { moveStop, removeStop } from './edits/stop-edits';
import { itineraryStore, legCache } from './instances';
import { clearAccountItineraries, loadItineraries, startRouting } from './lifecycle';
import type { Timeline } from './timeline/timeline';
import { useItinerary } from './use-itineraries';
import { useTimeline } from './use-timeline';

const ITINERARY = buildItinerary([['gloucester', 'cobark', 'polblue', 'moonanFlat', 'scone']]);
const server = setUpApiServer();

let fileStore: ReturnType<typeof createMemoryFileStore>;
let requests: RouteRequest[];
let stopRouting: () => void;

const waitUntil = (assertCondition: () => void) => waitFor(assertCondition, { timeout: 20_000 });
const removeTestStop = (id: string) =>
  act(() => editItinerary(ITINERARY.id, (current) => removeStop(current, id)));

async function launchApp() {
  legCache.state.setState(legCache.state.getInitialState());
  await loadItineraries(fileStore);
  stopRouting = startRouting();
}

async function renderTimeline() {
  const { result } = renderHook(() => useTimeline(useItinerary(ITINERARY.id)));
  await waitUntil(() => expect(result.current?.isRouting).toBe(false));
  const listStatuses = () => result.current?.stops.flatMap(({ leg }) => leg?.status ?? []);
  return { result, listStatuses };
}

beforeEach(async () => {
  fileStore = createMemoryFileStore();
  requests = [];
  server.use(createRouteHandler((body) => requests.push(body)));
  await resetItineraries();
  await launchApp();
  itineraryStore.setAccount(ACCOUNT_ID, true);
  itineraryStore.addItinerary(ITINERARY);
  await waitUntil(() => expect(legCache.state.getState().storedKeys.size).toBe(4));
  requests = [];
});

afterEach(() => {
  stopRouting();
  onlineManager.setOnline(true);
});

it('shows no stale leg between an edit and its route', async () => {
  const { listStatuses } = await renderTimeline();

  removeTestStop('polblue');

  expect(listStatuses()).toEqual(['routed', 'pending', 'routed']);
});

it('requests only the missing leg, once, after a burst of edits', async () => {
  const { result } = await renderTimeline();

  removeTestStop('polblue');
  await act(async () => {});
  removeTestStop('cobark');
  await waitUntil(() => expect(result.current?.isRouting).toBe(false));

  expect(requests.map(({ waypoints }) => waypoints.length)).toEqual([2]);
});

it('has every leg at once after an undo', async () => {
  const { result } = await renderTimeline();
  act(() =>
    editItinerary(ITINERARY.id, (current) =>
      moveStop(current, 'cobark', { dayId: 'day-0', index: 4 }),
    ),
  );

  act(() => undoEdit(ITINERARY.id));

  expect(result.current?.unroutedLegCount).toBe(0);
});

it('marks a new leg approximate offline, and routes it on reconnection', async () => {
  const { listStatuses } = await renderTimeline();
  onlineManager.setOnline(false);
  removeTestStop('polblue');
  await waitUntil(() => expect(listStatuses()).toEqual(['routed', 'approximate', 'routed']));

  onlineManager.setOnline(true);

  await waitUntil(() => expect(listStatuses()).toEqual(['routed', 'routed', 'routed']));
});

it('routes an itinerary that is not stored, and writes no file for it', async () => {
  const preview = buildItinerary([['A', 'B']]);

  const { result } = renderHook(() => useTimeline(preview));

  await waitUntil(() => expect(result.current.unroutedLegCount).toBe(0));
  expect(fileStore.files.size).toBe(4);
});

it('builds one new timeline for legs that take several requests', async () => {
  const itinerary = buildLongItinerary(20, 5);
  const timelines = new Set<Timeline>();

  renderHook(() => timelines.add(useTimeline(itinerary)));

  await waitUntil(() =>
    expect([...timelines].map(({ unroutedLegCount }) => unroutedLegCount)).toEqual([99, 0]),
  );
});

it('deletes the leg files of a deleted account', async () => {
  await clearAccountItineraries(ACCOUNT_ID);

  expect(fileStore.files.size).toBe(0);
});

describe('after a relaunch', () => {
  beforeEach(() => stopRouting());

  it('reads every leg from its file while offline', async () => {
    onlineManager.setOnline(false);
    await launchApp();

    const { result } = await renderTimeline();

    expect(result.current?.unroutedLegCount).toBe(0);
  });

  it('still has the legs to revert an edit that was made offline', async () => {
    onlineManager.setOnline(false);
    editItinerary(ITINERARY.id, (current) => setRoadPreference(current, 'preferSealed'));
    await launchApp();

    editItinerary(ITINERARY.id, (current) => setRoadPreference(current, 'any'));

    expect((await renderTimeline()).result.current?.unroutedLegCount).toBe(0);
  });

  it('deletes the leg files that no itinerary uses', async () => {
    removeTestStop('scone');

    await launchApp();

    expect(fileStore.files.size).toBe(3);
  });

  it('routes again a leg whose file is corrupt', async () => {
    fileStore.files.set([...fileStore.files.keys()][2], '{"version":1,"le');
    await launchApp();

    const { result } = await renderTimeline();

    expect(result.current?.unroutedLegCount).toBe(0);
  });

  it('replaces the stored legs when the server has newer road data', async () => {
    server.use(createRouteHandler(undefined, '2027-06-01'));
    await launchApp();

    await renderTimeline();

    await waitUntil(() =>
      expect([...fileStore.files.values()]).toEqual(
        Array(4).fill(expect.stringContaining('2027-06-01')),
      ),
    );
  });
});
