import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToConnectivity = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);

/** Returns whether the device reports no connection. A slow server shows as `ApiError.isOffline`. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => !onlineManager.isOnline());
}
