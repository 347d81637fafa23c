import { parseAppConfig } from '@/shared/config';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

export const devConfig = parseAppConfig({
  apiUrl,
  supportEmail: 'support@saltbush.test',
  forecastApiUrl: `${apiUrl}/dev/open-meteo`,
  marineApiUrl: `${apiUrl}/dev/open-meteo`,
  googleClientId: 'saltbush-dev',
});
