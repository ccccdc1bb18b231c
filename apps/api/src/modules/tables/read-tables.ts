import type { Bundle } from '@raseef/shared';
import {
  createUnreadableFileError,
  splitPath,
  type Finding,
  type TableName,
  type Tables,
} from '@raseef/shared/publishing';
import { describeCellLocation } from './cell-location';
import type { Sheet } from './columns';
import { resolveNames } from './resolve-names';
import { findTableHeader, findTableNamedBy } from './table-header';
import { TableReader } from './table-reader';
import { describeRepeatedTable, TABLE_TEXTS } from './table-texts';
import { findSheetVersion } from './workbook-version';

interface ReadTablesResult {
  tables: Tables;
  problems: Finding[];
  warnings: Finding[];
  /** Replaces the location of a problem in `tables` with its sheet, row and column. */
  locateProblem: (problem: Finding) => Finding;
}

export function readTables(sheets: Sheet[], base: Bundle): ReadTablesResult {
  const readers = new Map<TableName, TableReader>();
  const tables: Tables = {};
  const problems: Finding[] = [];
  const warnings: Finding[] = [];

  for (const sheet of sheets) {
    const location = describeCellLocation({ sheetName: sheet.name });
    const header = findTableHeader(sheet);
    if (header && readers.has(header.tableName)) {
      problems.push({ location, text: describeRepeatedTable(header.tableName) });
    } else if (header) {
      const reader = new TableReader(sheet, header);
      const records = reader.readRecords(base);
      readers.set(header.tableName, reader);
      if (records) tables[header.tableName] = records;
    } else if (findTableNamedBy(sheet.name)) {
      problems.push({ location, text: TABLE_TEXTS.missingHeader });
    } else if (sheet.rows.length > 0 && findSheetVersion(sheet) === undefined) {
      warnings.push({ location, text: TABLE_TEXTS.ignoredSheet });
    }
  }
  if (readers.size + problems.length === 0) throw createUnreadableFileError(TABLE_TEXTS.noTables);
  resolveNames(tables, base);

  return {
    tables,
    problems: [...problems, ...[...readers.values()].flatMap((reader) => reader.problems)],
    warnings: [...warnings, ...[...readers.values()].flatMap((reader) => reader.warnings)],
    locateProblem: ({ path = '', location, text }) => {
      const reader = readers.get(splitPath(path)[0] as TableName);
      return { location: reader?.locatePath(path) ?? location, text };
    },
  };
}
