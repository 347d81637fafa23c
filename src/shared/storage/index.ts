export {
  createPersistedStore,
  erasePersistedUserData,
  hydratePersistedStores,
  resetPersistedStores,
  subscribeToWriteErrors,
} from './persisted-store';
