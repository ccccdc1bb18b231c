import { getItemAt, getLineRuns, groupItems, type Line } from '@raseef/shared';

interface LineSection {
  stationIds: string[];
  /** The termini that name a branch. Empty for the trunk, which every run serves. */
  branchEndIds: string[];
}

/** Splits a line into its trunk and its branches. */
export function getLineSections(line: Line): LineSection[] {
  const runs = getLineRuns(line);
  const endIds = runs.flatMap((run) => [getItemAt(run, 0), getItemAt(run, -1)]);
  const groups = groupItems(line.stationIds, (id) => runs.map((run) => run.includes(id)).join());
  return [...groups.values()].map((stationIds) => ({
    stationIds,
    branchEndIds: stationIds.filter(
      (id) => endIds.includes(id) && runs.some((run) => !run.includes(id)),
    ),
  }));
}
