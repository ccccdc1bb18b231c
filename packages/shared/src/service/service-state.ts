import {
  getAdjacentPairs,
  getBundleIndex,
  getLineRuns,
  getSegmentKey,
  memoizeByBundle,
  type Bundle,
  type Notice,
  type NoticeKind,
} from '../bundle';
import { parseEndInstant, parseStartInstant } from '../time';

/** The effect of the notices at one moment. */
export interface ServiceState {
  activeNotices: Notice[];
  /** Not yet begun, soonest first. */
  plannedNotices: Notice[];
  closedStationIds: ReadonlySet<string>;
  /** Keys from `getSegmentKey`. */
  closedSegmentKeys: ReadonlySet<string>;
  elevatorOutStationIds: ReadonlySet<string>;
}

export const NORMAL_SERVICE: ServiceState = {
  activeNotices: [],
  plannedNotices: [],
  closedStationIds: new Set(),
  closedSegmentKeys: new Set(),
  elevatorOutStationIds: new Set(),
};

/** For each run that a `sectionClosed` notice cuts, the stations from one end of the section to the other. */
export function getClosedSections(
  bundle: Bundle,
  { kind, lineId, stationIds }: Notice,
): string[][] {
  const line = lineId === undefined ? undefined : getBundleIndex(bundle).linesById.get(lineId);
  if (kind !== 'sectionClosed' || !line) return [];
  return getLineRuns(line).flatMap((run) => {
    const indexes = stationIds.map((id) => run.indexOf(id));
    return indexes.includes(-1) ? [] : [run.slice(Math.min(...indexes), Math.max(...indexes) + 1)];
  });
}

export function getClosedSegmentKeys(bundle: Bundle, notice: Notice): string[] {
  const { lineId } = notice;
  if (lineId === undefined) return [];
  return getClosedSections(bundle, notice)
    .flatMap(getAdjacentPairs)
    .map(([fromId, toId]) => getSegmentKey({ lineId, fromId, toId }));
}

function collectStationIds(notices: Notice[], kind: NoticeKind): Set<string> {
  return new Set(notices.flatMap((notice) => (notice.kind === kind ? notice.stationIds : [])));
}

const getNoticeTimeline = memoizeByBundle((bundle) => ({
  periods: bundle.notices
    .map((notice) => ({
      notice,
      startMs: parseStartInstant(notice.startsAt).getTime(),
      endMs: notice.endsAt === undefined ? Infinity : parseEndInstant(notice.endsAt).getTime(),
    }))
    .sort((left, right) => left.startMs - right.startMs),
  statesByBoundaryCount: new Map<number, ServiceState>(),
}));

/** Returns the same object until a notice starts or ends, so callers can memoize on it. */
export function getServiceState(bundle: Bundle, at: Date): ServiceState {
  const { periods, statesByBoundaryCount } = getNoticeTimeline(bundle);
  const atMs = at.getTime();
  const passedBoundaryCount = periods.reduce(
    (count, { startMs, endMs }) => count + Number(startMs <= atMs) + Number(endMs <= atMs),
    0,
  );
  const cachedState = statesByBoundaryCount.get(passedBoundaryCount);
  if (cachedState) return cachedState;

  const unfinished = periods.filter(({ startMs, endMs }) => atMs < endMs && startMs < endMs);
  const activeNotices = unfinished
    .filter(({ startMs }) => startMs <= atMs)
    .map(({ notice }) => notice);
  const state: ServiceState = {
    activeNotices,
    plannedNotices: unfinished.filter(({ startMs }) => startMs > atMs).map(({ notice }) => notice),
    closedStationIds: collectStationIds(activeNotices, 'stationClosed'),
    closedSegmentKeys: new Set(
      activeNotices.flatMap((notice) => getClosedSegmentKeys(bundle, notice)),
    ),
    elevatorOutStationIds: collectStationIds(activeNotices, 'elevatorOut'),
  };
  statesByBoundaryCount.set(passedBoundaryCount, state);
  return state;
}
