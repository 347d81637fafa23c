import { z } from 'zod';

import { apiSchemas } from '@/shared/api';

import type { TimelineLeg } from '../timeline/timeline';

const LEG_FILE_VERSION = 1;

const legFileSchema = z.object({
  version: z.literal(LEG_FILE_VERSION),
  leg: apiSchemas.computeRouteResponse.shape.legs.element.extend({
    status: z.enum(['routed', 'approximate']),
    dataVersion: z.string().nullable(),
  }),
});

export function serialiseLeg(leg: TimelineLeg): string {
  return JSON.stringify({ version: LEG_FILE_VERSION, leg });
}

/** Throws when `text` is not a valid leg file of a known version. */
export function parseLeg(text: string): TimelineLeg {
  return legFileSchema.parse(JSON.parse(text)).leg;
}
