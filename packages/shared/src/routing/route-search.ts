import type { RouteGraph, SectionStop, StationNode } from './route-graph';

/** A route as a linked list of rides, from its last ride back to its first. */
export interface Route {
  previous: Route | undefined;
  boarding: SectionStop;
  alighting: SectionStop;
  durationMs: number;
  changeCount: number;
  stopCount: number;
}

export type RouteComparator = (left: Route, right: Route) => number;

export const compareByDuration: RouteComparator = (left, right) =>
  left.durationMs - right.durationMs ||
  left.changeCount - right.changeCount ||
  left.stopCount - right.stopCount;

export const compareByChanges: RouteComparator = (left, right) =>
  left.changeCount - right.changeCount || compareByDuration(left, right);

export const compareByStops: RouteComparator = (left, right) =>
  left.stopCount - right.stopCount || compareByDuration(left, right);

function appendRide(
  previous: Route | undefined,
  boarding: SectionStop,
  alighting: SectionStop,
  transferMs: number,
): Route {
  const rideMs = Math.abs(alighting.offsetMs - boarding.offsetMs);
  return {
    previous,
    boarding,
    alighting,
    durationMs: previous ? previous.durationMs + transferMs + rideMs : rideMs,
    changeCount: previous ? previous.changeCount + 1 : 0,
    stopCount: (previous?.stopCount ?? 0) + Math.abs(alighting.index - boarding.index),
  };
}

/** Keeps `queue` sorted with the best route last. Queues are too short for a heap to be faster. */
function insertSorted(queue: Route[], route: Route, compare: RouteComparator): void {
  let index = queue.length;
  while (index > 0 && compare(queue[index - 1] as Route, route) < 0) {
    queue[index] = queue[index - 1] as Route;
    index -= 1;
  }
  queue[index] = route;
}

/** Dijkstra's algorithm, in which the vertices are the hubs and each edge is a whole ride. */
export function findBestRoute(
  graph: RouteGraph,
  origin: StationNode,
  destination: StationNode,
  compare: RouteComparator,
): Route | undefined {
  if (!origin.canEnter || !destination.canEnter) return undefined;
  const bestRouteByHub = new Array<Route | undefined>(graph.hubCount);
  const queue: Route[] = [];
  let bestRoute: Route | undefined;

  function relaxRidesFrom(node: StationNode, routeToNode: Route | undefined): void {
    for (const boarding of node.stops) {
      if (boarding.section === routeToNode?.alighting.section) continue;
      for (const alighting of destination.stops) {
        if (alighting.section !== boarding.section) continue;
        const route = appendRide(routeToNode, boarding, alighting, graph.transferMs);
        if (!bestRoute || compare(route, bestRoute) < 0) bestRoute = route;
      }
      for (const alighting of boarding.section.hubStops) {
        const hub = alighting.node;
        if (hub === node || hub === origin || hub === destination) continue;
        const route = appendRide(routeToNode, boarding, alighting, graph.transferMs);
        const bestRouteToHub = bestRouteByHub[hub.hubIndex];
        if (bestRouteToHub && compare(route, bestRouteToHub) >= 0) continue;
        bestRouteByHub[hub.hubIndex] = route;
        insertSorted(queue, route, compare);
      }
    }
  }

  relaxRidesFrom(origin, undefined);
  for (let route = queue.pop(); route; route = queue.pop()) {
    if (bestRoute && compare(route, bestRoute) >= 0) break;
    const hub = route.alighting.node;
    if (bestRouteByHub[hub.hubIndex] === route) relaxRidesFrom(hub, route);
  }
  return bestRoute;
}
