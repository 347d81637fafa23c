type Position = { lat: number; lng: number };

/** Returns "-31.95694, 151.42666", with an ASCII minus so that it can be pasted into a navigator. */
export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns the URL of a Google Maps pin, built from coordinates only. */
export function buildMapUrl({ lat, lng }: Position): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lng.toFixed(5)}`;
}
