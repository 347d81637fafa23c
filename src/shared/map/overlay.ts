import { decode } from '@mapbox/polyline';

import type { Category, Coordinates } from '@/shared/api';

export type MapBounds = { south: number; west: number; north: number; east: number };

/** The width, in points, of each edge of the map that other views cover. */
export type MapPadding = { top: number; right: number; bottom: number; left: number };

export type MapViewport = {
  /** The area inside the padding. */
  bounds: MapBounds;
  /** False when the map moved to fit `focus` or to reveal the selected pin. */
  isUserInitiated: boolean;
};

export type MapRouteLine = {
  kind: 'sealed' | 'unsealed' | 'unrecorded' | 'ferry' | 'approximate';
  /** An encoded polyline of precision 5. */
  polyline: string;
  isDimmed?: boolean;
};

export type MapPin = Coordinates & { id: string; name: string };

/** A numbered stop. A dimmed stop is drawn as a small ring with no label. */
export type MapStopPin = MapPin & { label: string; isDimmed?: boolean };

export type MapPlacePin = MapPin & { category: Category };

/** Everything that is drawn above the base map. */
export type MapOverlay = {
  routeLines?: MapRouteLine[];
  stopPins?: MapStopPin[];
  fuelPins?: MapPin[];
  /** Clustered where they overlap. */
  placePins?: MapPlacePin[];
  /** The id of a stop, fuel or place pin, which is enlarged, named and moved into view. */
  selectedPinId?: string | null;
  droppedPin?: Coordinates | null;
  userLocation?: Coordinates | null;
};

export function decodePolyline(polyline: string): Coordinates[] {
  // Destructuring each pair would create an iterator a point, which is slow without a JIT.
  return decode(polyline).map((pair) => ({ lat: pair[0], lng: pair[1] }));
}
