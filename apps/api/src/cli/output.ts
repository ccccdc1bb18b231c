import {
  ACTION_LABELS,
  countOmittedDifferences,
  describeTripImpact,
  PART_LABELS,
  PublishingError,
  type ChangeSummary,
  type Finding,
  type Preview,
} from '@raseef/shared/publishing';
import { getErrorMessage } from '../common/logger/error-message';

const MAX_PREVIEW_LINES = 100;

function formatFinding({ path, location, text }: Finding): string {
  const source = path && location ? `${path} (${location.en})` : (path ?? location?.en);
  return source ? `${source}: ${text.en}` : text.en;
}

export function printError(error: unknown): void {
  console.error(getErrorMessage(error));
  if (!(error instanceof PublishingError)) return;
  for (const detail of error.details) console.error(`  ${formatFinding(detail)}`);
}

export function printWarnings(warnings: Finding[]): void {
  for (const warning of warnings) console.log(`Warning: ${formatFinding(warning)}`);
}

export function printSummary({ counts, differences }: ChangeSummary, maxLineCount: number): void {
  const shownDifferences = differences.slice(0, maxLineCount);
  if (differences.length === 0) console.log('  No changes.');
  for (const { action, part, text } of shownDifferences) {
    console.log(`  ${ACTION_LABELS[action].en} in ${PART_LABELS[part].en}: ${text.en}`);
  }
  const omittedCount = countOmittedDifferences({ counts, differences: shownDifferences });
  if (omittedCount > 0) console.log(`  and ${omittedCount} more`);
}

export function printPreview(preview: Preview): void {
  const { added, changed, removed } = preview.counts;
  console.log(`${added} added, ${changed} changed, ${removed} removed`);
  printSummary(preview, MAX_PREVIEW_LINES);
  if (preview.tripImpact) console.log(describeTripImpact(preview.tripImpact).en);
  printWarnings(preview.warnings);
}
