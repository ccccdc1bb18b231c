import type { Bundle } from '@raseef/shared';
import {
  diffContent,
  getDifferenceId,
  isSameJson,
  type Difference,
  type Tables,
} from '@raseef/shared/publishing';
import type { ReleaseStore } from '../releases/release-store';

interface VersionStep {
  before: number;
  after: number;
}

/** An id for each field that differs, or one for a whole record that is added or removed. */
function listEditIds(difference: Difference): string[] {
  const { before, after } = difference;
  const recordId = getDifferenceId(difference);
  if (!before || !after) return before || after ? [recordId] : [];
  return Object.keys({ ...before, ...after })
    .filter((name) => !isSameJson(before[name], after[name]))
    .map((name) => `${recordId}/${name}`);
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
 * The base of a file that names no release: the release before the first of a colleague's changes
 * that the file may have missed. That is one which it partly undoes, or which came after the release
 * that it differs from least. A doubtful file therefore conflicts instead of overwriting.
 */
export async function inferBase(
  releases: ReleaseStore,
  latest: Bundle,
  publisher: string,
  readTablesOver: (base: Bundle) => Tables,
): Promise<Bundle> {
  const tableNames = Object.keys(readTablesOver(latest));
  const changes = await listColleagueChanges(releases, tableNames, publisher);
  if (changes.length === 0) return latest;

  const versions = [
    ...changes.flatMap(({ before, after }) => [before, after]),
    latest.bundleVersion,
  ];
  const editsByVersion = new Map<number, Set<string>>();
  for (const version of new Set(versions)) {
    const bundle = await releases.getBundle(version);
    const edited = { ...bundle, ...readTablesOver(bundle) } as Bundle;
    editsByVersion.set(version, new Set(diffContent(bundle, edited).flatMap(listEditIds)));
  }
  const getEdits = (version: number): Set<string> => editsByVersion.get(version) ?? new Set();
  const closestVersion = versions.reduce((closest, version) =>
    getEdits(version).size < getEdits(closest).size ? version : closest,
  );
  const isPartlyUndone = ({ before, after }: VersionStep): boolean =>
    [...getEdits(latest.bundleVersion)].some(
      (id) => getEdits(after).has(id) && !getEdits(before).has(id),
    );

  const missedChange = changes.find(
    (change) => change.after > closestVersion || isPartlyUndone(change),
  );
  return missedChange ? releases.getBundle(missedChange.before) : latest;
}
