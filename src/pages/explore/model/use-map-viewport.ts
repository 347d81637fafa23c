import { useMemo, useState } from 'react';

import type { PlacePins } from '@/shared/api';
import { getBounds, getStateBounds, type MapBounds, type MapViewProps } from '@/shared/map';

import type { Filters } from './filters';

type MapViewport = {
  mapProps: Pick<MapViewProps, 'focus' | 'focusKey' | 'locationButton' | 'onViewportChange'>;
  /** The area that the user has moved the map to since the last search. */
  unsearchedBounds: MapBounds | null;
};

/** Fits the map to new text or states. Other filters leave it where the user moved it. */
export function useMapViewport(filters: Filters, pins: PlacePins | undefined): MapViewport {
  const [movedBounds, setMovedBounds] = useState<MapBounds | null>(null);
  const pinBounds = useMemo(() => getBounds(pins?.items ?? []), [pins]);
  const text = filters.q.trim();
  return {
    mapProps: {
      focus: filters.bbox ?? ((text && pinBounds) || getStateBounds(filters.state)),
      focusKey: JSON.stringify([text, filters.state]),
      locationButton: { fallbackStates: filters.state },
      onViewportChange: ({ bounds, isUserInitiated }) =>
        setMovedBounds(isUserInitiated ? bounds : null),
    },
    unsearchedBounds: movedBounds === filters.bbox ? null : movedBounds,
  };
}
