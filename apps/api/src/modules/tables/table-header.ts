import { normalizeName, PART_LABELS, TABLE_NAMES, type TableName } from '@raseef/shared/publishing';
import { findColumn, isRequiredColumn, listColumns, type Column, type Sheet } from './columns';

export interface TableHeader {
  tableName: TableName;
  rowIndex: number;
  /** By the sheet's column index. Undefined where the header names no column. */
  columns: (Column | undefined)[];
  absentColumns: Column[];
}

/** Titles and empty rows may stand above the header. */
export const MAX_HEADER_ROW_NUMBER = 20;
const MAX_HEADER_WIDTH = 52;

export function findTableNamedBy(sheetName: string): TableName | undefined {
  return TABLE_NAMES.find((name) =>
    [name, PART_LABELS[name].en, PART_LABELS[name].ar]
      .map(normalizeName)
      .includes(normalizeName(sheetName.replace(/\.csv$/i, ''))),
  );
}

/** The columns that the row names, less the required columns that it lacks. */
function scoreHeader({ columns, absentColumns }: TableHeader): number {
  return new Set(columns.filter(Boolean)).size - absentColumns.filter(isRequiredColumn).length;
}

/** Finds the header row. Its columns identify the table, so a sheet or file may have any name. */
export function findTableHeader(sheet: Sheet): TableHeader | undefined {
  const namedTable = findTableNamedBy(sheet.name);
  return TABLE_NAMES.flatMap((tableName) => {
    const tableColumns = listColumns(tableName);
    return sheet.rows.slice(0, MAX_HEADER_ROW_NUMBER).map((row, rowIndex) => {
      const columns = row.slice(0, MAX_HEADER_WIDTH).map((cell) => findColumn(tableColumns, cell));
      const absentColumns = tableColumns.filter((column) => !columns.includes(column));
      return { tableName, rowIndex, columns, absentColumns };
    });
  })
    .filter((header) => {
      if (header.columns.filter(Boolean).length < 2) return false;
      return header.tableName === namedTable || scoreHeader(header) >= 2;
    })
    .sort((first, second) => scoreHeader(second) - scoreHeader(first))[0];
}
