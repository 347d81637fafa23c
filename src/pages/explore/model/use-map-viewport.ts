import { useMemo, useState } from 'react';

import type { PlacePins } from '@/shared/api';
import { getStateBounds, type MapBounds, type MapViewProps } from '@/shared/map';

import { getMainBounds } from '../lib/get-main-bounds';
import { getSearchedBounds, type Filters } from './filters';

type MapViewport = {
  mapProps: Pick<MapViewProps, 'focus' | 'focusKey' | 'locationButton' | 'onViewportChange'>;
  /** The area that the user has moved the map to since the last search. */
  unsearchedBounds: MapBounds | null;
};

/** Refits the map on new text or states or a cleared area. Other filters keep the user's view. */
export function useMapViewport(filters: Filters, pins: PlacePins | undefined): MapViewport {
  const [movedBounds, setMovedBounds] = useState<MapBounds | null>(null);
  const pinBounds = useMemo(() => getMainBounds(pins?.items ?? []), [pins]);
  const [area, setArea] = useState({ bbox: filters.bbox, clearCount: 0 });
  if (area.bbox !== filters.bbox) {
    setArea({ bbox: filters.bbox, clearCount: area.clearCount + (filters.bbox ? 0 : 1) });
  }
  const text = filters.q.trim();
  return {
    mapProps: {
      focus: getSearchedBounds(filters) ?? ((text && pinBounds) || getStateBounds(filters.state)),
      focusKey: JSON.stringify([text, filters.state, area.clearCount]),
      locationButton: { fallbackStates: filters.state },
      onViewportChange: ({ bounds, isUserInitiated }) =>
        setMovedBounds(isUserInitiated ? bounds : null),
    },
    unsearchedBounds: movedBounds === filters.bbox ? null : movedBounds,
  };
}
