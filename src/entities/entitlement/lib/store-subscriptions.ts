import { Platform } from 'react-native';

import { openLink } from '@/shared/ui';

const STORE =
  Platform.OS === 'android'
    ? { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' }
    : { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' };

export const STORE_NAME = STORE.name;

export function openStoreSubscriptions(): void {
  openLink(STORE.url, `We couldn’t open ${STORE.name}.`);
}
