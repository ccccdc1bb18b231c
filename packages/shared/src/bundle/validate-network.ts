import type { Collections } from './bundle';
import { getAdjacentPairs, getLineRuns, getSegmentKey } from './network';
import type { Line } from './network-records';
import { createProblem, type Problem } from './problem';
import { findDuplicates } from './validate-uniqueness';

function getRunPath(line: Line, lineIndex: number, runIndex: number): string {
  return line.runs ? `lines[${lineIndex}].runs[${runIndex}]` : `lines[${lineIndex}].stationIds`;
}

function findRepeatedStations(stationIds: string[], path: string): Problem[] {
  return findDuplicates(stationIds, (index) => `${path}[${index}]`, 'each station once');
}

function findUnlistedIds(
  ids: string[],
  isListed: (id: string) => boolean,
  path: string,
  expectation: string,
): Problem[] {
  return ids.flatMap((id, index) =>
    isListed(id) ? [] : [createProblem('inconsistent', `${path}[${index}]`, expectation, id)],
  );
}

function validateRuns(line: Line, lineIndex: number): Problem[] {
  const stationsPath = `lines[${lineIndex}].stationIds`;
  const problems = findRepeatedStations(line.stationIds, stationsPath);
  if (!line.runs) return problems;

  const listedIds = new Set(line.stationIds);
  const servedIds = new Set(line.runs.flat());
  return [
    ...problems,
    ...findUnlistedIds(
      line.stationIds,
      (id) => servedIds.has(id),
      stationsPath,
      'a station on one of the runs',
    ),
    ...line.runs.flatMap((run, runIndex) => {
      const runPath = getRunPath(line, lineIndex, runIndex);
      return [
        ...findRepeatedStations(run, runPath),
        ...findUnlistedIds(
          run,
          (id) => listedIds.has(id),
          runPath,
          "a station in the line's stationIds",
        ),
      ];
    }),
  ];
}

/** `Line.stationIds` and `Station.lineIds` must describe the same relation. */
function validateMembership({ lines, stations }: Collections): Problem[] {
  const stationIdsByLine = new Map(lines.map((line) => [line.id, new Set(line.stationIds)]));
  const lineIdsByStation = new Map(stations.map((station) => [station.id, station.lineIds]));
  return [
    ...lines.flatMap((line, index) =>
      findUnlistedIds(
        line.stationIds,
        (stationId) => lineIdsByStation.get(stationId)?.includes(line.id) === true,
        `lines[${index}].stationIds`,
        `a station whose lineIds include "${line.id}"`,
      ),
    ),
    ...stations.flatMap((station, index) => [
      ...findUnlistedIds(
        station.lineIds,
        (lineId) => stationIdsByLine.get(lineId)?.has(station.id) === true,
        `stations[${index}].lineIds`,
        `a line whose stationIds include "${station.id}"`,
      ),
      ...findDuplicates(
        station.lineIds,
        (position) => `stations[${index}].lineIds[${position}]`,
        'each line once',
      ),
    ]),
  ];
}

/** Every pair of neighbours on a run needs a segment, and every segment needs such a pair. */
function validateSegments({ lines, segments }: Collections): Problem[] {
  const problems: Problem[] = [];
  const declaredKeys = new Set(segments.map(getSegmentKey));
  const requiredKeys = new Set<string>();

  for (const [lineIndex, line] of lines.entries()) {
    for (const [runIndex, run] of getLineRuns(line).entries()) {
      for (const [pairIndex, [fromId, toId]] of getAdjacentPairs(run).entries()) {
        const key = getSegmentKey({ lineId: line.id, fromId, toId });
        if (!declaredKeys.has(key) && !requiredKeys.has(key)) {
          const path = `${getRunPath(line, lineIndex, runIndex)}[${pairIndex + 1}]`;
          const expectation = `a station with a segment from "${fromId}" on line "${line.id}"`;
          problems.push(createProblem('missingSegment', path, expectation, toId));
        }
        requiredKeys.add(key);
      }
    }
  }
  for (const [index, segment] of segments.entries()) {
    const key = getSegmentKey(segment);
    if (!requiredKeys.has(key)) {
      const expectation = 'two neighbouring stations on a run of the line';
      problems.push(createProblem('inconsistent', `segments[${index}]`, expectation, key));
    }
  }
  return problems;
}

export function validateNetwork(bundle: Collections): Problem[] {
  return [
    ...bundle.lines.flatMap(validateRuns),
    ...validateMembership(bundle),
    ...validateSegments(bundle),
  ];
}
