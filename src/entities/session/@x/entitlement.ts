export { createDeferredAction, type Action, type Guard } from '../model/deferred-action';
export { getSession, useSession } from '../model/session-store';
