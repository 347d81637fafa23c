// version-1/ holds what release 1.0.0 stores on a device. Never edit it to make a test pass:
// make the schema accept it, and give a new API field a default.
import AsyncStorage from '@react-native-async-storage/async-storage';

import '@/app';
import { itineraryStore, legCache, listLegRequests, loadItineraries } from '@/entities/itinerary';
import { createPersistedStore, hydratePersistedStores } from '@/shared/storage';

import { createMemoryFileStore } from '../itineraries';
import itineraryRows from './version-1/itineraries.json';
import legFiles from './version-1/leg-files.json';
import storeRows from './version-1/persisted-stores.json';

// The slices keep their stores private, so the stores are collected as they are created.
jest.mock('@/shared/storage', () => {
  const storage = jest.requireActual('@/shared/storage');
  return { ...storage, createPersistedStore: jest.fn(storage.createPersistedStore) };
});

const { calls, results } = createPersistedStore.mock;
const storesByKey = Object.fromEntries(
  calls.map(([{ name }], index) => [`saltbush:${name}`, results[index].value]),
);

function serialiseValues(values) {
  return Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
}

beforeAll(async () => {
  await AsyncStorage.multiSet(serialiseValues({ ...storeRows, ...itineraryRows }));
  await hydratePersistedStores();
  await loadItineraries(createMemoryFileStore(new Map(serialiseValues(legFiles))));
});

it('has a fixture for every persisted store', () => {
  expect(Object.keys(storeRows).sort()).toEqual(Object.keys(storesByKey).sort());
});

it.each(Object.entries(storeRows))('loads every field of %s', (key, { state }) => {
  expect(storesByKey[key].getState()).toMatchObject(state);
});

it.each(Object.values(itineraryRows))(
  'loads every field of the itinerary $record.itinerary.title',
  ({ record }) => {
    expect(itineraryStore.getRecord(record.itinerary.id)).toMatchObject(record);
  },
);

it('finds every leg of a stored itinerary in its file', async () => {
  const { itinerary } = itineraryStore.getRecord('00000000-0000-4000-8000-000000000101');
  const keys = listLegRequests(itinerary).map(({ key }) => key);

  await legCache.loadLegs(keys);

  expect(keys.map((key) => legCache.getLeg(key))).toMatchObject(
    Object.values(legFiles).map(({ leg }) => leg),
  );
});
