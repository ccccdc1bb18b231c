import type { Bundle } from '../../bundle';
import { diffContent, type Difference } from '../changes/content-diff';
import type { ChangeSummary, Preview } from '../contracts';
import { describeDifference } from '../wording/describe-difference';
import { measureTripImpact } from './trip-impact';
import { findWarnings } from './warnings';

const MAX_PREVIEW_DIFFERENCES = 1000;

/** Counts all of `differences` and describes the first `maxCount`. */
export function summarizeDifferences(
  differences: Difference[],
  previous: Bundle | undefined,
  next: Bundle,
  maxCount: number,
): ChangeSummary {
  const counts = { added: 0, changed: 0, removed: 0 };
  for (const { action } of differences) counts[action] += 1;
  return {
    counts,
    differences: differences
      .slice(0, maxCount)
      .map((difference) => describeDifference(difference, previous, next)),
  };
}

/** The number of differences that `summary` counts but does not describe. */
export function countOmittedDifferences({ counts, differences }: ChangeSummary): number {
  return counts.added + counts.changed + counts.removed - differences.length;
}

export function createPreview(previous: Bundle | undefined, next: Bundle, now: Date): Preview {
  const differences = diffContent(previous, next);
  return {
    ...summarizeDifferences(differences, previous, next, MAX_PREVIEW_DIFFERENCES),
    tripImpact: previous && measureTripImpact(differences, previous, next, now),
    warnings: findWarnings(differences, { previous, next, now }),
  };
}
