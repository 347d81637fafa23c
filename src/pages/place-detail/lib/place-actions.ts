import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { buildMapUrl, formatCoordinates } from '@/shared/lib';
import { showToast } from '@/shared/ui';

import type { PlaceSummary } from '../model/place-summary';

export async function copyCoordinates(place: PlaceSummary): Promise<void> {
  await setStringAsync(formatCoordinates(place));
  showToast({ message: 'Coordinates copied', icon: 'content-copy' });
}

export function sharePlace(place: PlaceSummary): void {
  const message = [place.name, formatCoordinates(place), buildMapUrl(place)].join('\n');
  Share.share({ message }).catch(() =>
    showToast({ message: 'We couldn’t share this place.', isError: true }),
  );
}
