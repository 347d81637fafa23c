import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app';
import { createDevice } from '@/app/device';
import { parseAppConfig } from '@/shared/config';

const config = parseAppConfig({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  forecastApiUrl: process.env.EXPO_PUBLIC_FORECAST_API_URL,
  marineApiUrl: process.env.EXPO_PUBLIC_MARINE_API_URL,
  openMeteoApiKey: process.env.EXPO_PUBLIC_OPEN_METEO_API_KEY,
  googleClientId: Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  }),
});
const device = createDevice(config);

registerRootComponent(() => createElement(App, { config, device }));
