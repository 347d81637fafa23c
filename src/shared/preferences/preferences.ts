import { z } from 'zod';

import { createPersistedStore } from '../storage';

const preferencesSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  theme: z.enum(['system', 'light', 'dark']),
  isVoiceReplyEnabled: z.boolean(),
  vehicle: z.object({
    fuelRangeKm: z.number().positive(),
    fuelReservePercent: z.number().min(0).max(100),
  }),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Vehicle = Preferences['vehicle'];

export const usePreferences = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialState: {
    units: 'metric',
    theme: 'system',
    isVoiceReplyEnabled: false,
    vehicle: { fuelRangeKm: 700, fuelReservePercent: 15 },
  },
});

export function useUnits(): Preferences['units'] {
  return usePreferences((preferences) => preferences.units);
}
