import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { resetPersistedStores } from '@test/persisted-stores';

import {
  createPersistedStore,
  hydratePersistedStores,
  subscribeToWriteErrors,
} from './persisted-store';

const KEY = 'saltbush:counter';
const useCounter = createPersistedStore({
  name: 'counter',
  version: 1,
  schema: z.object({ count: z.number() }),
  initialState: { count: 0 },
});

beforeEach(resetPersistedStores);

it('loads the stored state', async () => {
  await AsyncStorage.setItem(KEY, '{"version":1,"state":{"count":3}}');

  await hydratePersistedStores();

  expect(useCounter.getState()).toEqual({ count: 3 });
});

it('keeps a copy of a row that fails the schema', async () => {
  const row = '{"version":1,"state":{"count":"three"}}';
  await AsyncStorage.setItem(KEY, row);

  await hydratePersistedStores();

  expect(await AsyncStorage.getItem(`${KEY}:quarantined`)).toBe(row);
});

it('reports a failed write', async () => {
  const listener = jest.fn();
  subscribeToWriteErrors(listener);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await useCounter.setState({ count: 1 });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not overwrite a row that could not be read', async () => {
  const row = '{"version":1,"state":{"count":3}}';
  await AsyncStorage.setItem(KEY, row);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  await hydratePersistedStores();

  await useCounter.setState({ count: 1 });

  expect(await AsyncStorage.getItem(KEY)).toBe(row);
});
