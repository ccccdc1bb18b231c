import type { Notice, NoticeKind } from '../src';

/** A notice that has been in force since 2027 began, unless `overrides` dates it. */
export function createNotice(
  kind: NoticeKind,
  stationIds: string[],
  overrides: Partial<Notice> = {},
): Notice {
  const id = [kind, ...stationIds].join('-');
  return { id, kind, title: `Notice ${id}`, stationIds, startsAt: '2027-01-01', ...overrides };
}

export function markStepFree<Station extends object>(stations: Station[]) {
  return stations.map((station) => ({ ...station, stepFreeEntry: true, stepFreeChange: true }));
}
