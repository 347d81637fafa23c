import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { buildMapOverlay, type Timeline } from '@/entities/itinerary';
import type { MapOverlay } from '@/shared/map';

/** Returns the overlay of `timeline`. It keeps its identity across edits that leave the map as is. */
export function useRouteOverlay(timeline: Timeline, dayIndex: number | null): MapOverlay {
  const builtOverlay = useMemo(
    () => buildMapOverlay(timeline, { dayIndex, showsFuel: true }),
    [timeline, dayIndex],
  );
  const [cache, setCache] = useState({ builtOverlay, overlay: builtOverlay });
  if (cache.builtOverlay !== builtOverlay) {
    setCache({ builtOverlay, overlay: replaceEqualDeep(cache.overlay, builtOverlay) });
  }
  return cache.overlay;
}
