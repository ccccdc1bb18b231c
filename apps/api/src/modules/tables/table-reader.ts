import { getRecordKey, normalizeDigits, type Bundle, type CollectionRecord } from '@raseef/shared';
import {
  appendFoundValue,
  describeExpectedValue,
  isSameJson,
  normalizeName,
  splitPath,
  type Finding,
  type JsonRecord,
  type LocalizedText,
} from '@raseef/shared/publishing';
import { describeCellLocation } from './cell-location';
import {
  findSimilarColumns,
  getColumnValue,
  isBlankCell,
  isRequiredColumn,
  setColumnValue,
  type Cell,
  type Column,
  type Sheet,
} from './columns';
import { decodeCell, formatCell } from './decode-cell';
import { encodeCell } from './encode-cell';
import type { TableHeader } from './table-header';
import { describeMissingColumns, describeUnknownColumn, TABLE_TEXTS } from './table-texts';

const TOTAL_ROW_ID = /^(?:(?:grand|sub)?totals?|sum|(?:ال)?(?:اجمالي|مجموع))$/;
const SPLIT_AMOUNT = /^\d{1,3},\d{2,3}(?:\.\d+)?$/;

/** Reads the records of one sheet, and remembers the cell that each value came from. */
export class TableReader {
  readonly problems: Finding[] = [];
  readonly warnings: Finding[] = [];
  private readonly rowIndexes: number[] = [];

  constructor(
    private readonly sheet: Sheet,
    private readonly header: TableHeader,
  ) {}

  /** Undefined if a required column is missing, since every row would repeat that problem. */
  readRecords(base: Bundle): JsonRecord[] | undefined {
    this.checkHeader();
    if (this.header.absentColumns.some(isRequiredColumn)) return undefined;

    const baseRecords = new Map<string, JsonRecord>(
      base[this.header.tableName].map((record) => [getRecordKey(record), record]),
    );
    return this.sheet.rows.flatMap((row, rowIndex) => {
      if (rowIndex <= this.header.rowIndex || row.every(isBlankCell)) return [];
      const key = this.readKey(row);
      if (TOTAL_ROW_ID.test(normalizeName(key)) && !baseRecords.has(key)) {
        this.warnings.push({ location: this.locateCell(rowIndex), text: TABLE_TEXTS.ignoredTotal });
        return [];
      }
      this.rowIndexes.push(rowIndex);
      this.checkStrayCells(row, rowIndex);
      this.checkSplitAmount(row, rowIndex);
      return [this.readRecord(row, rowIndex, baseRecords.get(key))];
    });
  }

  /** The cell or row that a path such as `stations[3].map.x` came from. */
  locatePath(path: string): LocalizedText {
    const [, recordIndex, ...fieldNames] = splitPath(path);
    const columnIndex = this.header.columns.findIndex(
      (column) => column && fieldNames.includes(column.fieldName),
    );
    const rowIndex = this.rowIndexes[Number(recordIndex)];
    return this.locateCell(rowIndex, columnIndex < 0 ? undefined : columnIndex);
  }

  private getHeaderText(columnIndex: number): string {
    return formatCell(this.sheet.rows[this.header.rowIndex]?.[columnIndex]);
  }

  private locateCell(rowIndex?: number, columnIndex?: number): LocalizedText {
    const header = columnIndex === undefined ? undefined : this.getHeaderText(columnIndex);
    return describeCellLocation({ sheetName: this.sheet.name, rowIndex, columnIndex, header });
  }

  private checkHeader(): void {
    const { rowIndex, columns, absentColumns } = this.header;
    const missingColumns = absentColumns.filter(isRequiredColumn);
    if (missingColumns.length > 0) {
      const text = describeMissingColumns(missingColumns);
      this.problems.push({ location: this.locateCell(rowIndex), text });
    }
    for (const [columnIndex, column] of columns.entries()) {
      const location = this.locateCell(rowIndex, columnIndex);
      const isUnknown = !column && this.getHeaderText(columnIndex) !== '';
      const similarColumns = findSimilarColumns(absentColumns, this.getHeaderText(columnIndex));
      if (column && columns.indexOf(column) < columnIndex) {
        this.problems.push({ location, text: TABLE_TEXTS.repeatedColumn });
      } else if (isUnknown && similarColumns.length > 0) {
        // Ignoring a misspelt column would lose the edits in it.
        this.problems.push({ location, text: describeUnknownColumn(similarColumns) });
      } else if (isUnknown) {
        this.warnings.push({ location, text: TABLE_TEXTS.ignoredColumn });
      }
    }
  }

  /** Only cells after the table's first column count: row numbers before it shift nothing. */
  private checkStrayCells(row: Cell[], rowIndex: number): void {
    const firstColumnIndex = this.header.columns.findIndex(Boolean);
    const columnIndex = row.findIndex(
      (cell, index) => index > firstColumnIndex && !isBlankCell(cell) && !this.getHeaderText(index),
    );
    if (columnIndex < 0) return;
    const text = appendFoundValue(TABLE_TEXTS.valueWithoutHeader, formatCell(row[columnIndex]));
    this.problems.push({ location: this.locateCell(rowIndex, columnIndex), text });
  }

  /** An unquoted 1,500 or 7,50 in a CSV file puts its last digits in the next column. */
  private checkSplitAmount(row: Cell[], rowIndex: number): void {
    const { columns } = this.header;
    const columnIndex = columns.findIndex((column) => column?.field.type === 'money');
    if (this.sheet.delimiter !== ',' || columnIndex < 0) return;
    const nextType = columns[columnIndex + 1]?.field.type ?? 'text';
    const precedesText = nextType === 'text' && this.getHeaderText(columnIndex + 1) !== '';
    const joinedText = row.slice(columnIndex, columnIndex + 2).join();
    if (!precedesText || !SPLIT_AMOUNT.test(normalizeDigits(joinedText))) return;
    const text = appendFoundValue(TABLE_TEXTS.splitAmount, joinedText);
    this.problems.push({ location: this.locateCell(rowIndex, columnIndex), text });
  }

  private readKey(row: Cell[]): string {
    const record: JsonRecord = {};
    for (const [columnIndex, column] of this.header.columns.entries()) {
      if (column?.field.type !== 'id' && column?.field.type !== 'reference') continue;
      const result = decodeCell(column.field, row[columnIndex] ?? null);
      if (result.ok) setColumnValue(record, column, result.value);
    }
    return getRecordKey(record as CollectionRecord);
  }

  private readRecord(row: Cell[], rowIndex: number, baseRecord: JsonRecord = {}): JsonRecord {
    const record: JsonRecord = {};
    for (const column of this.header.absentColumns) {
      setColumnValue(record, column, getColumnValue(baseRecord, column));
    }
    for (const [columnIndex, column] of this.header.columns.entries()) {
      if (!column) continue;
      const baseValue = getColumnValue(baseRecord, column);
      const value = this.readValue(row[columnIndex] ?? null, column, rowIndex, baseValue);
      setColumnValue(record, column, value);
    }
    return record;
  }

  private readValue(cell: Cell, column: Column, rowIndex: number, baseValue: unknown): unknown {
    const { field, fieldName, parentName } = column;
    const exportedCell = encodeCell(field, baseValue);
    const mayUseDecimalComma = (this.sheet.delimiter ?? ',') !== ',';
    const result = decodeCell(field, cell, mayUseDecimalComma);
    // An untouched cell keeps the exact stored value, such as the seconds and offset of a date.
    const isUntouched =
      cell === exportedCell || (result.ok && isSameJson(result, decodeCell(field, exportedCell)));
    if (isUntouched && baseValue !== undefined) return baseValue;
    if (result.ok) return result.value;

    const recordPath = `${this.header.tableName}[${this.rowIndexes.length - 1}]`;
    const reason =
      result.reason ?? describeExpectedValue(field.type === 'list' ? field.item : field);
    this.problems.push({
      path: [recordPath, parentName, fieldName].filter(Boolean).join('.'),
      location: this.locateCell(rowIndex, this.header.columns.indexOf(column)),
      text: appendFoundValue(reason, formatCell(cell)),
    });
    return formatCell(cell);
  }
}
