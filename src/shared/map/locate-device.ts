import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Coordinates } from '@/shared/api';

// With no mobile network to assist it, a first satellite fix can take this long.
const FIX_TIMEOUT_MS = 45_000;

/** Includes the Torres Strait and Lord Howe Island. */
function isOnMap({ lat, lng }: Coordinates): boolean {
  return lat >= -44 && lat <= -9 && lng >= 112 && lng <= 160;
}

export type LocationFailure = 'denied' | 'unavailable' | 'outsideAustralia';

/** Asks for permission if needed, and resolves to the device's position or the reason for none. */
export async function locateDevice(): Promise<Coordinates | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await Promise.race([
      // Lower accuracies rely on mobile towers and Wi-Fi, which the outback lacks.
      getCurrentPositionAsync({ accuracy: Accuracy.High }),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, FIX_TIMEOUT_MS))),
    ]);
    const position = { lat: coords.latitude, lng: coords.longitude };
    return isOnMap(position) ? position : 'outsideAustralia';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
