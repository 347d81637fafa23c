export { createDeferredAction, type Action, type Guard } from '../model/deferred-action';
export { getSession, subscribeToSession } from '../model/session-store';
