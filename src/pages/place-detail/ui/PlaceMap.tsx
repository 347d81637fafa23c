import { encode } from '@mapbox/polyline';
import { useMemo, type ReactNode } from 'react';

import { getBounds, MapView, type MapOverlay } from '@/shared/map';

import type { PlaceSummary } from '../model/place-summary';

function buildOverlay({ id, name, category, lat, lng, track }: PlaceSummary): MapOverlay {
  const polyline = track && encode(track.points.map((point) => [point.lat, point.lng]));
  return {
    placePins: [{ id, name, category, lat, lng }],
    selectedPinId: id,
    routeLines: polyline ? [{ kind: 'approximate', polyline }] : [],
  };
}

export function PlaceMap({ place }: { place: PlaceSummary }): ReactNode {
  const overlay = useMemo(() => buildOverlay(place), [place]);
  return (
    <MapView
      isInteractive={false}
      overlay={overlay}
      focus={getBounds(place.track?.points ?? [place])}
      accessibilityLabel={`Map of ${place.name}`}
      className="h-52 rounded-card"
    />
  );
}
