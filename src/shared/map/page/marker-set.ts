import { divIcon, marker, type LatLngLiteral, type Map as LeafletMap, type Marker } from 'leaflet';

export type MarkerDescription = {
  id: string;
  position: LatLngLiteral;
  /** SVG elements whose origin is `position`. */
  markup: string;
  zIndex?: number;
  button?: { label: string; onPress: () => void };
};

// Leaflet adds a marker's y coordinate to its z-index offset.
const Z_INDEX_STEP = 10_000;

function createMarker(
  { position, markup, zIndex = 0, button }: MarkerDescription,
  pane: string,
): Marker {
  const html = `<svg aria-hidden="true" viewBox="-6 -6 12 12">${markup}</svg>`;
  const leafletMarker = marker(position, {
    icon: divIcon({ html, className: 'marker', iconSize: [12, 12] }),
    pane,
    zIndexOffset: zIndex * Z_INDEX_STEP,
    interactive: Boolean(button),
    keyboard: Boolean(button),
    autoPanOnFocus: false,
  });
  if (button) {
    leafletMarker.on('click', button.onPress);
    leafletMarker.on('add', () =>
      leafletMarker.getElement()?.setAttribute('aria-label', button.label),
    );
  }
  return leafletMarker;
}

/** Returns a function that replaces the markers in `pane`, leaving unchanged ones in the DOM. */
export function createMarkerSet(
  map: LeafletMap,
  pane: string,
): (descriptions: MarkerDescription[]) => void {
  let markers = new Map<string, Marker>();
  return (descriptions) => {
    const nextMarkers = new Map<string, Marker>();
    for (const description of descriptions) {
      const { id, position, markup, button } = description;
      const key = [
        id,
        position.lat.toFixed(5),
        position.lng.toFixed(5),
        markup,
        button?.label,
      ].join();
      if (nextMarkers.has(key)) continue;
      nextMarkers.set(key, markers.get(key) ?? createMarker(description, pane).addTo(map));
    }
    markers.forEach((leafletMarker, key) => nextMarkers.has(key) || leafletMarker.remove());
    markers = nextMarkers;
  };
}
