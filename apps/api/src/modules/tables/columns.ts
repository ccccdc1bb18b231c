import { collectionFields, LANGUAGES, type Field, type RecordFields } from '@raseef/shared';
import {
  getFieldLabel,
  normalizeName,
  removeInvisibleMarks,
  type JsonRecord,
  type TableName,
} from '@raseef/shared/publishing';

export type Cell = string | number | boolean | Date | null;

export interface Sheet {
  name: string;
  rows: Cell[][];
  /** Set for a CSV file. */
  delimiter?: string;
}

/** A field of a record, or of a record nested in it, such as a station's `map.x`. */
export interface Column {
  fieldName: string;
  parentName?: string;
  field: Field;
  /** The normalized headers that name this column: its field name, or its label in a language. */
  headers: string[];
}

function createColumns(fields: RecordFields, parentName?: string): Column[] {
  return Object.entries(fields).flatMap(([fieldName, field]) => {
    if (field.type === 'record') return createColumns(field.fields, fieldName);
    const labels = LANGUAGES.map((language) => getFieldLabel(fieldName, language));
    const labelsWithoutUnit = labels.map((label) => label.replace(/\(.*\)/, ''));
    const headers = [`${parentName ?? ''}${fieldName}`, ...labels, ...labelsWithoutUnit];
    return [{ fieldName, parentName, field, headers: headers.map(normalizeName) }];
  });
}

export function listColumns(tableName: TableName): Column[] {
  return createColumns(collectionFields[tableName]);
}

export function findColumn(columns: Column[], header: Cell): Column | undefined {
  const name = normalizeName(String(header ?? ''));
  return columns.find(({ headers }) => headers.includes(name));
}

/** The columns that `header` may be a misspelling of: those that begin or end as it does. */
export function findSimilarColumns(columns: Column[], header: string): Column[] {
  const name = normalizeName(header);
  // A header such as "#", "No." or "م" numbers the rows.
  if (name.length < 3) return [];
  return columns.filter(({ headers }) =>
    headers.some((known) => known.startsWith(name.slice(0, 3)) || known.endsWith(name.slice(-3))),
  );
}

export function isRequiredColumn({ field, parentName }: Column): boolean {
  return !field.isOptional && parentName === undefined;
}

export function getColumnValue(record: JsonRecord, { fieldName, parentName }: Column): unknown {
  const owner = parentName === undefined ? record : (record[parentName] as JsonRecord | undefined);
  return owner?.[fieldName];
}

export function setColumnValue(record: JsonRecord, column: Column, value: unknown): void {
  if (value === undefined) return;
  const owner = column.parentName === undefined ? record : (record[column.parentName] ??= {});
  (owner as JsonRecord)[column.fieldName] = value;
}

export function isBlankCell(cell: Cell | undefined): boolean {
  return removeInvisibleMarks(String(cell ?? '')).trim() === '';
}
