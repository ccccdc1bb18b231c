import { getStation, type Bundle, type Notice } from '../bundle';
import {
  getServiceState,
  getStepFreeStatus,
  type StationUse,
  type StepFreeStatus,
} from '../service';
import { getPlanner } from './planner';
import { encodeRoute } from './route-encoding';
import type { TripRequest } from './substitutes';
import { getChangeStationIds, type NoRouteReason, type PlanOptions, type Trip } from './trip';
import { findTripNotices } from './trip-notices';

export interface StepFreeObstacle {
  stationId: string;
  use: StationUse;
  status: Exclude<StepFreeStatus, 'stepFree'>;
}

export interface RouteAdvice {
  kind: 'trip';
  trip: Trip;
  /** Active notices on the trip, and closures on the route that it replaces. */
  notices: Notice[];
  /** The route in normal service, when closures have changed it. */
  tripWithoutClosures: Trip | undefined;
  /** Undefined unless a step-free trip was requested. */
  stepFree: StepFreeAdvice | undefined;
}

export interface StepFreeAdvice {
  /** False when no step-free route exists and the advised trip is the ordinary one. */
  isConfirmed: boolean;
  ordinaryTrip: Trip;
  /** What keeps `ordinaryTrip` from being step-free. */
  obstacles: StepFreeObstacle[];
}

export interface NoRouteAdvice {
  kind: 'noRoute';
  reason: Exclude<NoRouteReason, 'notStepFree'>;
  notices: Notice[];
}

export type TripAdvice = RouteAdvice | NoRouteAdvice | { kind: 'sameStation' };

function findTrip(bundle: Bundle, request: TripRequest, overrides: PlanOptions): Trip | undefined {
  const result = getPlanner(bundle).plan(request.originId, request.destId, {
    ...request,
    ...overrides,
  });
  return result.kind === 'trip' ? result.trip : undefined;
}

function findObstacles(bundle: Bundle, request: TripRequest, trip: Trip): StepFreeObstacle[] {
  const service = getServiceState(bundle, request.at);
  const findObstacle = (stationId: string, use: StationUse): StepFreeObstacle[] => {
    const status = getStepFreeStatus(getStation(bundle, stationId), use, service);
    return status === 'stepFree' ? [] : [{ stationId, use, status }];
  };
  return [
    ...findObstacle(request.originId, 'entry'),
    ...getChangeStationIds(trip.legs).flatMap((stationId) => findObstacle(stationId, 'change')),
    ...findObstacle(request.destId, 'entry'),
  ];
}

function isClosure({ kind }: Notice): boolean {
  return kind === 'stationClosed' || kind === 'sectionClosed';
}

/** Plans a trip and explains how notices and the step-free preference have shaped the result. */
export function getTripAdvice(bundle: Bundle, request: TripRequest): TripAdvice {
  const result = getPlanner(bundle).plan(request.originId, request.destId, {
    ...request,
    stepFree: false,
  });
  if (result.kind === 'sameStation') return result;

  const { activeNotices } = getServiceState(bundle, request.at);
  const normalTrip = findTrip(bundle, request, { at: undefined, stepFree: false });
  const closures = findTripNotices(bundle, normalTrip?.legs ?? [], activeNotices.filter(isClosure));
  if (result.kind === 'noRoute') {
    return { kind: 'noRoute', reason: result.reason as NoRouteAdvice['reason'], notices: closures };
  }

  const ordinaryTrip = result.trip;
  const stepFreeTrip = request.stepFree ? findTrip(bundle, request, {}) : undefined;
  const trip = stepFreeTrip ?? ordinaryTrip;
  const isRerouted =
    closures.length > 0 && encodeRoute(normalTrip?.legs ?? []) !== encodeRoute(ordinaryTrip.legs);
  return {
    kind: 'trip',
    trip,
    notices: [...new Set([...closures, ...findTripNotices(bundle, trip.legs, activeNotices)])],
    tripWithoutClosures: isRerouted ? normalTrip : undefined,
    stepFree: request.stepFree
      ? {
          isConfirmed: stepFreeTrip !== undefined,
          ordinaryTrip,
          obstacles: findObstacles(bundle, request, ordinaryTrip),
        }
      : undefined,
  };
}
