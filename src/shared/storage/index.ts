export {
  createPersistedStore,
  hydratePersistedStores,
  resetPersistedStores,
  subscribeToWriteErrors,
} from './persisted-store';
