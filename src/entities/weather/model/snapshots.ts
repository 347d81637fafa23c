import { z } from 'zod';

// These schemas define the stored format. Instants are epoch milliseconds.
const measurementSchema = z.number().nullable();

const forecastDaySchema = z.object({
  /** Noon rather than midnight, so that a daylight saving change cannot shift its date. */
  noonAt: z.number(),
  code: measurementSchema,
  maxTempC: measurementSchema,
  minTempC: measurementSchema,
  rainMm: measurementSchema,
  sunriseAt: measurementSchema,
  sunsetAt: measurementSchema,
});

export const weatherSnapshotSchema = z.object({
  placeId: z.string(),
  fetchedAt: z.number(),
  code: measurementSchema,
  isNight: z.boolean(),
  tempC: measurementSchema,
  windKmh: measurementSchema,
  rainMmPerHour: measurementSchema,
  days: z.array(forecastDaySchema),
});

export const seaSnapshotSchema = z.object({
  placeId: z.string(),
  fetchedAt: z.number(),
  waveM: measurementSchema,
  wavePeriodS: measurementSchema,
  /** The direction that the waves come from. */
  waveDirectionDegrees: measurementSchema,
  swellM: measurementSchema,
  waterTempC: measurementSchema,
});

export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;
export type SeaSnapshot = z.infer<typeof seaSnapshotSchema>;
