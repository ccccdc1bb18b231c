import type { Coordinates } from './distance';

// This URL needs no key, accepts two points on both platforms and falls back to the browser.
const DIRECTIONS_URL = 'https://www.google.com/maps/dir/?api=1';

/** Always ASCII digits and dots, whatever the language. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

export function createTripMapUrl(origin: Coordinates, destination: Coordinates): string {
  return `${DIRECTIONS_URL}&origin=${formatCoordinates(origin)}&destination=${formatCoordinates(destination)}&travelmode=transit`;
}

/** Has no origin, so the rider's position never enters a URL. */
export function createDirectionsUrl(destination: Coordinates): string {
  return `${DIRECTIONS_URL}&destination=${formatCoordinates(destination)}`;
}
