import { normalizeDigits } from '@raseef/shared';
import type { Sheet } from './columns';

/** Names both the downloaded file and the release inside it. A CSV saved from it keeps the name. */
export function formatVersionTag(version: number): string {
  return `raseef-tables-${version}`;
}

function findTaggedVersion(text: string): number | undefined {
  const digits = /raseef-tables-(\d{1,15})/i.exec(normalizeDigits(text))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

export function findSheetVersion({ rows }: Sheet): number | undefined {
  return findTaggedVersion(rows.slice(0, 30).join());
}

/** The release that the editor downloaded, if the file says so. */
export function findBaseVersion(sheets: Sheet[], fileName: string): number | undefined {
  const sheetVersion = sheets.map(findSheetVersion).find((version) => version !== undefined);
  return sheetVersion ?? findTaggedVersion(fileName);
}
