import { z } from 'zod';

// The planner avoids the same closures. The table is bundled so that the checks work offline.
import table from '../../../../server/src/saltbush/planning/access_rules.json';

const patternSchema = z.string().transform((pattern) => new RegExp(pattern, 'i'));

const baseAreaSchema = z.object({
  /** Our own rough box, not a legal boundary. */
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  excludedName: patternSchema.optional(),
});

/** Matches the roads and stops inside `bounds` that also satisfy `name` or `surface`. */
const areaSchema = z.union([
  baseAreaSchema.extend({ name: patternSchema }),
  baseAreaSchema.extend({ surface: z.enum(['track', 'unsealed']) }),
]);

const ruleSchema = z.object({
  kind: z.enum(['closure', 'permit']),
  title: z.string(),
  detail: z.string(),
  /** Inclusive `MM-DD` dates, which may span 1 January. A rule with no period applies all year. */
  period: z.object({ start: z.string(), end: z.string() }).optional(),
  areas: z.array(areaSchema),
  source: z.object({ name: z.string(), url: z.string() }),
});

export type AccessArea = z.infer<typeof areaSchema>;
export type AccessRule = z.infer<typeof ruleSchema>;

export const ACCESS_RULES: AccessRule[] = z.array(ruleSchema).parse(table);
