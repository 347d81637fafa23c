import fc from 'fast-check';

import { buildItinerary, buildTestStop, createMemoryStorage } from '@test/itineraries';

import { createStop } from '../factories';
import { itinerarySchema, type Itinerary } from '../itinerary';
import { listStops } from '../selectors';
import { ItineraryStore } from '../store/itinerary-store';
import { addDay, addRestDay, moveDay, removeDay, setDepartureMinute, splitDay } from './day-edits';
import { reverseItinerary } from './itinerary-edits';
import { addStop, moveStop, removeStop, reorderStops, setStopNote } from './stop-edits';

type Target = { stopId: string; dayId: string; dayStopIds: string[]; index: number };
type Edits = Record<string, (itinerary: Itinerary, target: Target) => Itinerary>;
type Command = { name: string; stopIndex: number; dayIndex: number; index: number };

const REARRANGING_EDITS: Edits = {
  moveStop: (itinerary, target) => moveStop(itinerary, target.stopId, target),
  moveDay: (itinerary, { dayId, index }) => moveDay(itinerary, dayId, index),
  addDay: (itinerary, { index }) => addDay(itinerary, index),
  addRestDay: (itinerary, { index }) => addRestDay(itinerary, index),
  splitDay: (itinerary, { stopId }) => splitDay(itinerary, stopId),
  reverseItinerary,
  reorderStops: (itinerary, { dayId, dayStopIds }) =>
    reorderStops(itinerary, dayId, dayStopIds.reverse()),
  setStopNote: (itinerary, { stopId, index }) => setStopNote(itinerary, stopId, `note ${index}`),
  setDeparture: (itinerary, { dayId, index }) => setDepartureMinute(itinerary, dayId, 600 + index),
};

const ALL_EDITS: Edits = {
  ...REARRANGING_EDITS,
  addStop: (itinerary, target) => addStop(itinerary, createStop(buildTestStop('new')), target),
  removeStop: (itinerary, { stopId }) => removeStop(itinerary, stopId),
  removeDay: (itinerary, { dayId }) =>
    itinerary.days.length > 1 ? removeDay(itinerary, dayId) : itinerary,
};

const INITIAL_ITINERARY = buildItinerary([['A', 'B', 'C'], [], ['D'], ['E', 'F']]);

function applyCommand(itinerary: Itinerary, { name, stopIndex, dayIndex, index }: Command) {
  const stops = listStops(itinerary);
  const day = itinerary.days[dayIndex % itinerary.days.length];
  const stopId = stops[stopIndex % stops.length]?.id ?? 'none';
  const dayStopIds = day.stops.map((stop) => stop.id);
  return ALL_EDITS[name](itinerary, { stopId, dayId: day.id, dayStopIds, index });
}

function assertForAllSequences(edits: Edits, assertSequence: (commands: Command[]) => void) {
  const command = fc.record({
    name: fc.constantFrom(...Object.keys(edits)),
    stopIndex: fc.nat(20),
    dayIndex: fc.nat(20),
    index: fc.integer({ min: -1, max: 8 }),
  });
  const commands = fc.array(command, { maxLength: 30, size: 'max' });
  fc.assert(fc.property(commands, assertSequence), { seed: 2027, numRuns: 200 });
}

function editInStore(commands: Command[]) {
  const { id } = INITIAL_ITINERARY;
  const store = new ItineraryStore(createMemoryStorage());
  store.addItinerary(INITIAL_ITINERARY);
  commands.forEach((command) =>
    store.editItinerary(id, (current) => applyCommand(current, command)),
  );
  return { store, id, getDays: () => store.getRecord(id)?.itinerary.days };
}

it('keeps order and index values 0..n-1', () => {
  assertForAllSequences(ALL_EDITS, (commands) => {
    const { days } = commands.reduce(applyCommand, INITIAL_ITINERARY);

    expect(days.map((day) => day.index)).toEqual([...days.keys()]);
    for (const { stops } of days)
      expect(stops.map((stop) => stop.order)).toEqual([...stops.keys()]);
  });
});

it('neither loses nor duplicates a stop', () => {
  assertForAllSequences(REARRANGING_EDITS, (commands) => {
    const stops = listStops(commands.reduce(applyCommand, INITIAL_ITINERARY));

    expect(stops.map((stop) => stop.id).sort()).toEqual([...'ABCDEF']);
  });
});

it('always gives an itinerary that the storage schema accepts', () => {
  assertForAllSequences(ALL_EDITS, (commands) => {
    const itinerary = commands.reduce(applyCommand, INITIAL_ITINERARY);

    expect(itinerarySchema.parse(itinerary)).toEqual(itinerary);
  });
});

it('is reversed by undo', () => {
  assertForAllSequences(ALL_EDITS, (commands) => {
    const { store, id, getDays } = editInStore(commands);

    commands.forEach(() => store.undoEdit(id));

    expect(getDays()).toEqual(INITIAL_ITINERARY.days);
  });
});

it('is restored by redo', () => {
  assertForAllSequences(ALL_EDITS, (commands) => {
    const { store, id, getDays } = editInStore(commands);
    const editedDays = getDays();
    commands.forEach(() => store.undoEdit(id));

    commands.forEach(() => store.redoEdit(id));

    expect(getDays()).toEqual(editedDays);
  });
});
