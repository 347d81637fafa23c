import { onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import { z } from 'zod';

import type { PlaceRead } from '@/shared/api';
import type { AppConfig } from '@/shared/config';

import type { SeaSnapshot, WeatherSnapshot } from '../model/snapshots';

export type WeatherLocation = Pick<PlaceRead, 'id' | 'lat' | 'lng'>;

const REQUEST_TIMEOUT_MS = 10_000;
const HOUR_S = 3600;

// A client of its own, so that the session token is never sent to Open-Meteo.
const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

const measurementSchema = z.number().nullable();
const instantSchema = z.number().transform((epochS) => epochS * 1000);

const currentWeatherSchema = z.object({
  temperature_2m: measurementSchema,
  wind_speed_10m: measurementSchema,
  precipitation: measurementSchema,
  weather_code: measurementSchema,
  is_day: measurementSchema,
});

const dailyWeatherSchema = z.object({
  weather_code: z.array(measurementSchema),
  temperature_2m_max: z.array(measurementSchema),
  temperature_2m_min: z.array(measurementSchema),
  precipitation_sum: z.array(measurementSchema),
  sunrise: z.array(instantSchema.nullable()),
  sunset: z.array(instantSchema.nullable()),
});

const forecastSchema = z.object({
  current: currentWeatherSchema.extend({ interval: z.number().positive() }),
  daily: dailyWeatherSchema.extend({ time: z.array(instantSchema) }),
});

const currentSeaSchema = z.object({
  wave_height: measurementSchema,
  wave_period: measurementSchema,
  wave_direction: measurementSchema,
  swell_wave_height: measurementSchema,
  sea_surface_temperature: measurementSchema,
});

const marineSchema = z.object({ current: currentSeaSchema });

function listVariables(schema: z.ZodObject): string {
  return Object.keys(schema.shape).join(',');
}

async function fetchReply(
  url: string,
  { lat, lng }: WeatherLocation,
  params: Record<string, string | undefined>,
): Promise<unknown> {
  if (!onlineManager.isOnline()) throw new Error(`Cannot request url=${url} while offline`);
  const response = await httpClient.get(url, {
    params: { latitude: lat, longitude: lng, timezone: 'auto', timeformat: 'unixtime', ...params },
  });
  return response.data;
}

export async function fetchWeather(
  place: WeatherLocation,
  config: AppConfig,
): Promise<WeatherSnapshot> {
  const { current, daily } = forecastSchema.parse(
    await fetchReply(`${config.forecastApiUrl}/v1/forecast`, place, {
      current: listVariables(currentWeatherSchema),
      daily: listVariables(dailyWeatherSchema),
      apikey: config.openMeteoApiKey || undefined,
    }),
  );
  return {
    placeId: place.id,
    fetchedAt: Date.now(),
    code: current.weather_code,
    isNight: current.is_day === 0,
    tempC: current.temperature_2m,
    windKmh: current.wind_speed_10m,
    // `precipitation` is the total of the preceding `interval` seconds.
    rainMmPerHour: current.precipitation && (current.precipitation * HOUR_S) / current.interval,
    days: daily.time.map((midnightAt, index) => ({
      noonAt: midnightAt + 12 * HOUR_S * 1000,
      code: daily.weather_code[index] ?? null,
      maxTempC: daily.temperature_2m_max[index] ?? null,
      minTempC: daily.temperature_2m_min[index] ?? null,
      rainMm: daily.precipitation_sum[index] ?? null,
      sunriseAt: daily.sunrise[index] ?? null,
      sunsetAt: daily.sunset[index] ?? null,
    })),
  };
}

export async function fetchSeaConditions(
  place: WeatherLocation,
  config: AppConfig,
): Promise<SeaSnapshot> {
  const { current } = marineSchema.parse(
    await fetchReply(`${config.marineApiUrl}/v1/marine`, place, {
      current: listVariables(currentSeaSchema),
      apikey: config.openMeteoApiKey || undefined,
    }),
  );
  return {
    placeId: place.id,
    fetchedAt: Date.now(),
    waveM: current.wave_height,
    wavePeriodS: current.wave_period,
    waveDirectionDegrees: current.wave_direction,
    swellM: current.swell_wave_height,
    waterTempC: current.sea_surface_temperature,
  };
}
