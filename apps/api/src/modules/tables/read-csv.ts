import { createUnreadableFileError, PublishingError } from '@raseef/shared/publishing';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import type { Sheet } from './columns';
import { decodeUtf8 } from './decode-utf8';
import { findTableHeader, MAX_HEADER_ROW_NUMBER } from './table-header';
import { describeBrokenQuotes, MAX_ROW_COUNT, TABLE_TEXTS } from './table-texts';

const DELIMITERS = [',', ';', '\t', '|', '؛'];

function parseRows(text: string, options: Options): string[][] {
  return parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // Allows a space before an opening quote. With tabs it would swallow empty cells.
    ltrim: options.delimiter !== '\t',
    ...options,
  });
}

/** The delimiter is the one that reveals a header row, so a title above it cannot mislead. */
export function readCsv(bytes: Buffer, name: string): Sheet {
  const text = decodeUtf8(bytes);
  const delimiter = DELIMITERS.find((candidate) => {
    const options = { to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
    return findTableHeader({ name, rows: parseRows(text, { delimiter: candidate, ...options }) });
  });
  if (delimiter === undefined) throw createUnreadableFileError(TABLE_TEXTS.noTables);

  try {
    const rows = parseRows(text, { delimiter, to: MAX_ROW_COUNT + 1 });
    if (rows.length <= MAX_ROW_COUNT) return { name, rows, delimiter };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createUnreadableFileError(describeBrokenQuotes(Number(error.records) + 1));
  }
  throw new PublishingError('tooLarge', [{ text: TABLE_TEXTS.oversizedSheet }]);
}
