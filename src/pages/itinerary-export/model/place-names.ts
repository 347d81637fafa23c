import type { Stop } from '@/entities/itinerary/index.core';

/** Returns "A", "A and B" or "A and 2 more". */
export function summariseNames(names: string[]): string {
  return names.length > 2 ? `${names[0]} and ${names.length - 1} more` : names.join(' and ');
}

/** Names the position at which the drive to `stop` ends. */
export function formatWaypointName({ name, track }: Stop): string {
  return track ? `${name} (far end)` : name;
}
