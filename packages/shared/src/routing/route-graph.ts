import { getLineRuns, getSegmentKey, type Bundle, type Station } from '../bundle';
import { getItemAt } from '../collections';
import {
  convertMinutesToMs,
  getTravelOffsetsMs,
  isStationUsable,
  type ServiceState,
} from '../service';

export interface StationNode {
  station: Station;
  stops: SectionStop[];
  canEnter: boolean;
  canChange: boolean;
  /** The node's index among the stations where a change can help, or -1. */
  hubIndex: number;
}

/** An unbroken part of a run: the whole run, unless closed segments split it. */
export interface Section {
  lineId: string;
  /** The termini of the whole run, which the signs show during a closure too. */
  firstTerminusId: string;
  lastTerminusId: string;
  stops: SectionStop[];
  hubStops: SectionStop[];
}

export interface SectionStop {
  section: Section;
  node: StationNode;
  index: number;
  offsetMs: number;
}

export interface RouteGraph {
  nodesById: ReadonlyMap<string, StationNode>;
  hubCount: number;
  transferMs: number;
}

function createRunSections(
  bundle: Bundle,
  lineId: string,
  run: string[],
  service: ServiceState,
  nodesById: RouteGraph['nodesById'],
): Section[] {
  const sections: Section[] = [];
  const offsetsMs = getTravelOffsetsMs(bundle, lineId, run);
  for (const [runIndex, toId] of run.entries()) {
    const fromId = run[runIndex - 1];
    if (
      fromId === undefined ||
      service.closedSegmentKeys.has(getSegmentKey({ lineId, fromId, toId }))
    ) {
      sections.push({
        lineId,
        firstTerminusId: getItemAt(run, 0),
        lastTerminusId: getItemAt(run, -1),
        stops: [],
        hubStops: [],
      });
    }
    const node = nodesById.get(toId);
    if (!node) throw new Error(`Line "${lineId}" references unknown station "${toId}"`);
    const section = getItemAt(sections, -1);
    const stop = {
      section,
      node,
      index: section.stops.length,
      offsetMs: getItemAt(offsetsMs, runIndex),
    };
    section.stops.push(stop);
    node.stops.push(stop);
  }
  return sections;
}

/** The station ids from `stop` to the next station that allows a change, or to the section's end. */
function getPathToNextChange({ section, index }: SectionStop, step: 1 | -1): string {
  const stationIds: string[] = [];
  for (let next = section.stops[index + step]; next; next = section.stops[next.index + step]) {
    stationIds.push(next.node.station.id);
    if (next.node.canChange) break;
  }
  return stationIds.join('/');
}

/**
 * A change cannot help where every train follows the same track in both directions as far as the
 * next station that allows one, as on the trunk of a line that forks.
 */
function isHub(node: StationNode): boolean {
  if (!node.canChange || node.stops.length < 2) return false;
  const tracks = node.stops.map((stop) =>
    [
      stop.section.lineId,
      ...[getPathToNextChange(stop, 1), getPathToNextChange(stop, -1)].sort(),
    ].join(' '),
  );
  return new Set(tracks).size > 1;
}

export function createRouteGraph(
  bundle: Bundle,
  service: ServiceState,
  needsStepFree: boolean,
): RouteGraph {
  const nodes = bundle.stations.map((station): StationNode => ({
    station,
    stops: [],
    canEnter: isStationUsable(station, 'entry', service, needsStepFree),
    canChange: isStationUsable(station, 'change', service, needsStepFree),
    hubIndex: -1,
  }));
  const nodesById = new Map(nodes.map((node) => [node.station.id, node]));
  const sections = bundle.lines.flatMap((line) =>
    getLineRuns(line).flatMap((run) => createRunSections(bundle, line.id, run, service, nodesById)),
  );

  const hubs = nodes.filter(isHub);
  for (const [hubIndex, hub] of hubs.entries()) hub.hubIndex = hubIndex;
  for (const section of sections) {
    section.hubStops = section.stops.filter((stop) => stop.node.hubIndex !== -1);
  }
  return {
    nodesById,
    hubCount: hubs.length,
    transferMs: convertMinutesToMs(bundle.config.transferMinutes),
  };
}
