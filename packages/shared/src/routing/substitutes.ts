import { getStation, type Bundle } from '../bundle';
import { sortStationsByDistance, type StationDistance } from '../geo';
import { getServiceState, isStationUsable } from '../service';
import { getPlanner } from './planner';
import type { PlanOptions } from './trip';

export type TripEnd = 'originId' | 'destId';
export type TripRequest = Record<TripEnd, string> & PlanOptions & { at: Date };

/** A nearby station to use in place of one end of a trip. */
export interface Substitute extends StationDistance {
  end: TripEnd;
}

const TRIP_ENDS: TripEnd[] = ['originId', 'destId'];
const SUBSTITUTES_PER_END = 3;

/**
 * The nearest stations that make an impossible trip possible. An unusable end is replaced; when both
 * ends are usable, the obstacle lies between them, so either may be replaced.
 */
export function findSubstitutes(bundle: Bundle, request: TripRequest): Substitute[] {
  const service = getServiceState(bundle, request.at);
  const usableStations = bundle.stations.filter(
    (station) =>
      station.lineIds.length > 0 &&
      isStationUsable(station, 'entry', service, request.stepFree ?? false),
  );
  const unusableEnds = TRIP_ENDS.filter(
    (end) => !usableStations.some(({ id }) => id === request[end]),
  );

  function findForEnd(end: TripEnd): Substitute[] {
    const substitutes: Substitute[] = [];
    for (const candidate of sortStationsByDistance(
      usableStations,
      getStation(bundle, request[end]),
    )) {
      const { originId, destId }: TripRequest = { ...request, [end]: candidate.station.id };
      // While the other end is unusable too, no single replacement can give a route.
      if (
        unusableEnds.length === 2 ||
        getPlanner(bundle).plan(originId, destId, request).kind === 'trip'
      ) {
        substitutes.push({ ...candidate, end });
      }
      if (substitutes.length === SUBSTITUTES_PER_END) break;
    }
    return substitutes;
  }

  return (unusableEnds.length > 0 ? unusableEnds : TRIP_ENDS).flatMap(findForEnd);
}
