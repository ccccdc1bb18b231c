import { parseEndInstant, parseStartInstant } from '../time/iso-date';
import type { Collections } from './bundle';
import { getLineRuns } from './network';
import type { Line, Notice, ServiceHours } from './network-records';
import { createProblem, type Problem } from './problem';

function findRuns(lines: Line[], lineId: string | undefined): string[][] {
  const line = lines.find((candidate) => candidate.id === lineId);
  return line ? getLineRuns(line) : [];
}

function validatePeriod(
  start: string | undefined,
  end: string | undefined,
  endPath: string,
): Problem[] {
  if (start === undefined || end === undefined) return [];
  if (parseEndInstant(end) >= parseStartInstant(start)) return [];
  return [createProblem('outOfRange', endPath, `a date not before ${start}`, end)];
}

function validateNoticeScope(notice: Notice, path: string, lines: Line[]): Problem[] {
  const { kind, lineId, stationIds } = notice;
  const stationsPath = `${path}.stationIds`;
  if ((kind === 'stationClosed' || kind === 'elevatorOut') && stationIds.length === 0) {
    return [createProblem('tooFewItems', stationsPath, `a station for kind ${kind}`, stationIds)];
  }
  if (kind !== 'sectionClosed') return [];
  if (lineId === undefined) {
    return [createProblem('missing', `${path}.lineId`, `a line for kind ${kind}`, lineId)];
  }
  const isSection =
    stationIds.length === 2 &&
    stationIds[0] !== stationIds[1] &&
    findRuns(lines, lineId).some((run) => stationIds.every((id) => run.includes(id)));
  if (isSection) return [];
  const expectation = `two different stations on one run of line "${lineId}"`;
  return [createProblem('inconsistent', stationsPath, expectation, stationIds.join(', '))];
}

function validateTermini(
  { lineId, fromId, toId }: ServiceHours,
  path: string,
  lines: Line[],
): Problem[] {
  const matchesRun = findRuns(lines, lineId).some((run) => {
    const termini = [run[0], run[run.length - 1]];
    return fromId !== toId && termini.includes(fromId) && termini.includes(toId);
  });
  if (matchesRun) return [];
  const expectation = `fromId and toId to be the termini of a run of line "${lineId}"`;
  return [createProblem('inconsistent', `${path}.fromId`, expectation, `${fromId}, ${toId}`)];
}

/** Checks notices and service hours against the network. */
export function validateService({ lines, notices, serviceHours }: Collections): Problem[] {
  return [
    ...notices.flatMap((notice, index) => [
      ...validateNoticeScope(notice, `notices[${index}]`, lines),
      ...validatePeriod(notice.startsAt, notice.endsAt, `notices[${index}].endsAt`),
    ]),
    ...serviceHours.flatMap((hours, index) => [
      ...validateTermini(hours, `serviceHours[${index}]`, lines),
      ...validatePeriod(hours.validFrom, hours.validUntil, `serviceHours[${index}].validUntil`),
    ]),
  ];
}
