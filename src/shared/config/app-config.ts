import { createContext, use } from 'react';
import { z } from 'zod';

const urlSchema = z
  .url({ protocol: /^https?$/ })
  .refine((url) => !/\bexample\b/.test(url), 'Replace the placeholder URL');

const appConfigSchema = z.object({
  apiUrl: urlSchema,
  supportEmail: z.email(),
  forecastApiUrl: urlSchema.default('https://api.open-meteo.com'),
  marineApiUrl: urlSchema.default('https://marine-api.open-meteo.com'),
  openMeteoApiKey: z.string().optional(),
  googleClientId: z.string().min(1),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Throws an error that names each missing or invalid setting in `values`. */
export function parseAppConfig(values: Partial<Record<keyof AppConfig, string>>): AppConfig {
  const result = appConfigSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid EXPO_PUBLIC_* settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export const AppConfigContext = createContext<AppConfig | null>(null);

export function useAppConfig(): AppConfig {
  const config = use(AppConfigContext);
  if (!config) throw new Error('useAppConfig was called outside AppConfigContext');
  return config;
}
