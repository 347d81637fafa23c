import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

type PersistedStoreOptions<State> = {
  name: string;
  version: number;
  /** Parses the stored state of this and every earlier version into the current shape. */
  schema: z.ZodType<State>;
  initialState: State;
  /** Makes `hydratePersistedStores` reject when the row cannot be read. */
  isRequired?: boolean;
  /** For a store that accounts share: returns `state` without the data of `userId`. */
  omitUserData?: (state: State, userId: string) => State;
};

type RegisteredStore = { hydrate: () => Promise<void>; eraseUserData: (userId: string) => void };

const registeredStores: RegisteredStore[] = [];
const writeErrorListeners = new Set<() => void>();
/** The rows whose last read failed. A write would replace their data with the initial state. */
const unreadKeys = new Set<string>();

function reportWriteError(): void {
  writeErrorListeners.forEach((listener) => listener());
}

async function readState<State>(key: string, schema: z.ZodType<State>): Promise<State | null> {
  const row = await AsyncStorage.getItem(key);
  if (row === null) return null;
  try {
    return schema.parse(JSON.parse(row).state);
  } catch {
    // The next write replaces the row, so an invalid one is first copied aside.
    await AsyncStorage.setItem(`${key}:quarantined`, row);
    return null;
  }
}

function createCheckedStorage<State>({
  schema,
  version,
  initialState,
}: PersistedStoreOptions<State>): PersistStorage<State> {
  return {
    async getItem(key) {
      try {
        const state = (await readState(key, schema)) ?? initialState;
        unreadKeys.delete(key);
        return { state, version };
      } catch {
        unreadKeys.add(key);
        return null;
      }
    },
    async setItem(key, value) {
      if (unreadKeys.has(key)) return reportWriteError();
      await AsyncStorage.setItem(key, JSON.stringify(value)).catch(reportWriteError);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/** Creates a data-only Zustand store that is saved to one AsyncStorage row on every `setState`. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const key = `saltbush:${options.name}`;
  const useStore = create<State>()(
    persist(() => options.initialState, {
      name: key,
      version: options.version,
      storage: createCheckedStorage(options),
      skipHydration: true,
    }),
  );
  registeredStores.push({
    async hydrate() {
      await useStore.persist.rehydrate();
      if (options.isRequired && unreadKeys.has(key)) throw new Error(`Cannot read key=${key}`);
    },
    eraseUserData(userId) {
      if (options.omitUserData) {
        useStore.setState(options.omitUserData(useStore.getState(), userId), true);
      } else {
        unreadKeys.delete(key);
        useStore.setState(options.initialState, true);
      }
      AsyncStorage.removeItem(`${key}:quarantined`).catch(reportWriteError);
    },
  });
  return useStore;
}

/** Loads every persisted store. The app awaits this before it renders. */
export async function hydratePersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.hydrate()));
}

/** Resets every store, keeping only the data that belongs to accounts other than `userId`. */
export function erasePersistedUserData(userId: string): void {
  registeredStores.forEach((store) => store.eraseUserData(userId));
}

/** Calls `listener` whenever a store fails to save. Returns the unsubscriber. */
export function subscribeToWriteErrors(listener: () => void): () => void {
  writeErrorListeners.add(listener);
  return () => writeErrorListeners.delete(listener);
}
