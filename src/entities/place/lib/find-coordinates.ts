import type { Coordinates } from '@/shared/api';

import { parseCoordinates } from './parse-coordinates';

/** Returns the position that search `text` gives, or null if it is not one. */
export function findCoordinates(text: string): Coordinates | null {
  const result = parseCoordinates(text);
  return 'coordinates' in result ? result.coordinates : null;
}
