import { z } from 'zod';

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).regex(/@[^.,]+(\.[^.,]+)+$/);

/** Returns the address in lower case, or null when `input` is not one. */
export function parseEmailAddress(input: string): string | null {
  // An address that is copied from a mail app may read "Name <address>" or "mailto:address".
  const address = (/<(.+)>/.exec(input)?.[1] ?? input)
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
  return emailSchema.safeParse(address).data ?? null;
}
