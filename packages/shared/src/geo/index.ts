export {
  MAX_NETWORK_DISTANCE_METRES,
  getDistanceMetres,
  sortStationsByDistance,
  type Coordinates,
  type StationDistance,
} from './distance';
export { createDirectionsUrl, createTripMapUrl, formatCoordinates } from './map-links';
