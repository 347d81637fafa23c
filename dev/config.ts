import { parseAppConfig, type AppConfig } from '@/shared/config';

export const liveWeatherConfig = parseAppConfig({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  supportEmail: 'support@saltbush.test',
  googleClientId: 'saltbush-dev',
});

const weatherStandInUrl = `${liveWeatherConfig.apiUrl}/dev/open-meteo`;

export const devConfig: AppConfig = {
  ...liveWeatherConfig,
  forecastApiUrl: weatherStandInUrl,
  marineApiUrl: weatherStandInUrl,
};
