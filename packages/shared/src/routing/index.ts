export { createPlanner, getPlanner } from './planner';
export { getRideProgress, getRideStops, type RideProgress, type RideStop } from './ride-progress';
export { decodeRoute, encodeRoute, getLegSegmentKeys, isRouteInBundle } from './route-encoding';
export { findSubstitutes, type TripEnd, type TripRequest } from './substitutes';
export { getChangeStationIds, getPathStationIds, type Leg, type LegPath, type Trip } from './trip';
export {
  getTripAdvice,
  type RouteAdvice,
  type StepFreeAdvice,
  type TripAdvice,
} from './trip-advice';
export { findTripNotices } from './trip-notices';
export { getLegDurationMs, getTripTiming, type TripTiming } from './trip-timing';
