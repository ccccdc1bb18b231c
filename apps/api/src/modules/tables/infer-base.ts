import type { Bundle } from '@raseef/shared';
import { diffContent, isSameJson, type Difference, type Tables } from '@raseef/shared/publishing';
import type { ReleaseStore } from '../releases/release-store';

/** Bounds the work. A file that is older than all of these still conflicts with them. */
const MAX_COMPARED_CHANGES = 10;

interface VersionStep {
  before: number;
  after: number;
}

function countChangedFields({ before, after }: Difference): number {
  if (!before || !after) return before || after ? 1 : 0;
  return Object.keys({ ...before, ...after }).filter(
    (name) => !isSameJson(before[name], after[name]),
  ).length;
}

function countEdits(bundle: Bundle, tables: Tables): number {
  const differences = diffContent(bundle, { ...bundle, ...tables } as Bundle);
  return differences.reduce((count, difference) => count + countChangedFields(difference), 0);
}

/** The releases in which someone other than `publisher` changed one of the tables, oldest first. */
async function listColleagueChanges(
  releases: ReleaseStore,
  tableNames: string[],
  publisher: string,
): Promise<VersionStep[]> {
  const history = await releases.listReleasesAfter(0);
  return history.flatMap((release, index) => {
    const previous = history[index - 1];
    const hasChangedTable = release.changedRecordIds.some((id) =>
      tableNames.some((name) => id.startsWith(`${name}/`)),
    );
    return previous && hasChangedTable && release.publisher !== publisher
      ? [{ before: previous.version, after: release.version }]
      : [];
  });
}

/**
 * The base of a file that names no release: the last release before a colleague's change that the
 * file lacks. The file is taken to have begun from the release that it differs from least, or the
 * oldest of several, so a doubtful file conflicts instead of overwriting.
 */
export async function inferBase(
  releases: ReleaseStore,
  latest: Bundle,
  publisher: string,
  readTablesOver: (base: Bundle) => Tables,
): Promise<Bundle> {
  const tableNames = Object.keys(readTablesOver(latest));
  const allChanges = await listColleagueChanges(releases, tableNames, publisher);
  const changes = allChanges.slice(-MAX_COMPARED_CHANGES);
  if (changes.length === 0) return latest;

  const versions = changes.flatMap(({ before, after }) => [before, after]);
  let closest = { version: 0, editCount: Infinity };
  for (const version of new Set([...versions, latest.bundleVersion])) {
    const candidate = await releases.getBundle(version);
    const editCount = countEdits(candidate, readTablesOver(candidate));
    if (editCount < closest.editCount) closest = { version, editCount };
  }
  const missedChange = changes.find(({ after }) => after > closest.version);
  return missedChange ? releases.getBundle(missedChange.before) : latest;
}
