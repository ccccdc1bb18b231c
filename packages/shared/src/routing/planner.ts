import { memoizeByBundle, STANDARD_RIDER_CATEGORY, type Bundle } from '../bundle';
import { getTicketTiers } from '../fares';
import { getServiceState, NORMAL_SERVICE, type ServiceState } from '../service';
import { parseStartInstant } from '../time';
import { createTrip } from './create-trip';
import { encodeRoute } from './route-encoding';
import { createRouteGraph, type RouteGraph } from './route-graph';
import {
  compareByChanges,
  compareByDuration,
  compareByStops,
  findBestRoute,
  type RouteComparator,
} from './route-search';
import type { NoRouteReason, PlanOptions, PlanResult, Trip } from './trip';

export interface Planner {
  /** The fastest route. Between equally fast routes, fewer changes win, then fewer stops. */
  plan(originId: string, destId: string, options?: PlanOptions): PlanResult;
  /** Routes with fewer changes or fewer stops than the one that `plan` returns. */
  findAlternatives(originId: string, destId: string, options?: PlanOptions): Trip[];
}

export function createPlanner(bundle: Bundle): Planner {
  const publishedAt = parseStartInstant(bundle.publishedAt);
  const ordinaryGraphs = new Map<ServiceState, RouteGraph>();
  const stepFreeGraphs = new Map<ServiceState, RouteGraph>();

  function getGraph({ at, stepFree = false }: PlanOptions): RouteGraph {
    const service = at ? getServiceState(bundle, at) : NORMAL_SERVICE;
    const graphs = stepFree ? stepFreeGraphs : ordinaryGraphs;
    let graph = graphs.get(service);
    if (!graph) {
      graph = createRouteGraph(bundle, service, stepFree);
      graphs.set(service, graph);
    }
    return graph;
  }

  function findTrip(
    originId: string,
    destId: string,
    options: PlanOptions,
    compare: RouteComparator = compareByDuration,
  ): Trip | undefined {
    const graph = getGraph(options);
    const origin = graph.nodesById.get(originId);
    const destination = graph.nodesById.get(destId);
    const route = origin && destination && findBestRoute(graph, origin, destination, compare);
    const { riderCategory = STANDARD_RIDER_CATEGORY, at = publishedAt } = options;
    return route && createTrip(route, getTicketTiers(bundle, riderCategory, at));
  }

  function getNoRouteReason(originId: string, destId: string, { at }: PlanOptions): NoRouteReason {
    const { nodesById } = getGraph({ at });
    const ends = [nodesById.get(originId), nodesById.get(destId)];
    if (ends.includes(undefined)) return 'unknownStation';
    if (ends.some((node) => !node?.canEnter)) return 'stationClosed';
    if (findTrip(originId, destId, { at })) return 'notStepFree';
    return findTrip(originId, destId, {}) ? 'disrupted' : 'disconnected';
  }

  return {
    plan(originId, destId, options = {}) {
      if (originId === destId) return { kind: 'sameStation' };
      const trip = findTrip(originId, destId, options);
      if (trip) return { kind: 'trip', trip };
      return { kind: 'noRoute', reason: getNoRouteReason(originId, destId, options) };
    },

    findAlternatives(originId, destId, options = {}) {
      const fastest = originId === destId ? undefined : findTrip(originId, destId, options);
      if (!fastest) return [];
      const alternatives = [compareByChanges, compareByStops]
        .flatMap((compare) => findTrip(originId, destId, options, compare) ?? [])
        .filter(
          (trip) =>
            trip.legs.length < fastest.legs.length || trip.stationCount < fastest.stationCount,
        );
      return [...new Map(alternatives.map((trip) => [encodeRoute(trip.legs), trip])).values()];
    },
  };
}

export const getPlanner = memoizeByBundle(createPlanner);
