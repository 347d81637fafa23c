export {
  createPersistedStore,
  erasePersistedUserData,
  hydratePersistedStores,
  subscribeToWriteErrors,
} from './persisted-store';
