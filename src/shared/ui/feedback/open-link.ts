import { Linking } from 'react-native';

import { showToast } from '../overlays/toast';

/** Opens `url` in another app, and shows `failureMessage` when no app accepts it. */
export function openLink(url: string, failureMessage = 'We couldn’t open that link.'): void {
  Linking.openURL(url).catch(() => showToast({ message: failureMessage, isError: true }));
}
