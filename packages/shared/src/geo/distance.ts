import type { Station } from '../bundle';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface StationDistance {
  station: Station;
  distanceMetres: number;
}

/** A rider further than this from every station is outside the area that the metro serves. */
export const MAX_NETWORK_DISTANCE_METRES = 30_000;

const EARTH_RADIUS_METRES = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function sortStationsByDistance(
  stations: readonly Station[],
  position: Coordinates,
): StationDistance[] {
  return stations
    .map((station) => ({ station, distanceMetres: getDistanceMetres(position, station) }))
    .sort((left, right) => left.distanceMetres - right.distanceMetres);
}
