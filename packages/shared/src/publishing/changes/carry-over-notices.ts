import { getBundleIndex, getLineRuns, type Bundle, type Notice } from '../../bundle';

/** The ends of the shortest section between stations of `target` that holds the closed track. */
function findSectionEnds(
  { lineId, stationIds }: Notice,
  target: Bundle,
  current: Bundle,
): string[] {
  const run =
    current.lines
      .filter(({ id }) => id === lineId)
      .flatMap(getLineRuns)
      .find((candidate) => stationIds.every((id) => candidate.includes(id))) ?? [];
  const endIndexes = stationIds.map((id) => run.indexOf(id));
  const keptIds = run.filter((id) => getBundleIndex(target).stationsById.has(id));
  const firstId =
    keptIds.filter((id) => run.indexOf(id) <= Math.min(...endIndexes)).pop() ?? keptIds[0];
  const lastId = keptIds.find((id) => run.indexOf(id) >= Math.max(...endIndexes)) ?? keptIds.at(-1);
  return firstId && lastId && firstId !== lastId ? [firstId, lastId] : [];
}

/** Gives `target` the notices of `current`, as far as its network has their stations and lines. */
export function carryOverNotices(target: Bundle, current: Bundle): Bundle {
  const { stationsById, linesById } = getBundleIndex(target);
  const notices = current.notices.flatMap((notice) => {
    const isSection = notice.kind === 'sectionClosed';
    const keptIds = notice.stationIds.filter((id) => stationsById.has(id));
    const stationIds =
      isSection && keptIds.length < 2 ? findSectionEnds(notice, target, current) : keptIds;
    const lineId = linesById.get(notice.lineId ?? '')?.id;
    const hasLostStations = stationIds.length === 0 && notice.stationIds.length > 0;
    const isLineNotice = isSection || stationIds.length === 0;
    if (hasLostStations || (isLineNotice && lineId !== notice.lineId)) return [];
    return [{ ...notice, stationIds, lineId }];
  });
  return { ...target, notices };
}
