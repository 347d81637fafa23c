import AsyncStorage from '@react-native-async-storage/async-storage';

import { hydratePersistedStores } from '@/shared/storage';

/** Empties AsyncStorage, and returns every persisted store to its state on a first launch. */
export async function resetPersistedStores() {
  await AsyncStorage.clear();
  await hydratePersistedStores();
}
