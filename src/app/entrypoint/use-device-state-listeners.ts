import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
  refresh as refreshNetworkState,
} from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// Only `isConnected` is used. By default, iOS would also poll a Google server for reachability.
configureNetInfo({ reachabilityShouldRun: () => false });

/** Reports connectivity and foreground changes to TanStack Query. */
export function useDeviceStateListeners(): void {
  useEffect(
    () => addNetworkListener((state) => onlineManager.setOnline(state.isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // A suspended app on iOS misses network changes.
      if (state === 'active') void refreshNetworkState();
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);
}
