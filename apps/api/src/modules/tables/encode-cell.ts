import type { Field } from '@raseef/shared';
import { formatCairoDateTime } from '@raseef/shared/publishing';
import type { Cell } from './columns';

/** Ids and enum values hold no commas. Free text and nested lists may, so they use a bar. */
export function isCommaSeparated(item: Field): boolean {
  return item.type === 'reference' || item.type === 'enum';
}

export function encodeCell(field: Field, value: unknown): Exclude<Cell, Date> {
  if (value === undefined) return null;
  if (field.type === 'dateTime') return formatCairoDateTime(value as string);
  if (field.type !== 'list') return value as string | number | boolean;
  const items = (value as unknown[]).map((item) => encodeCell(field.item, item));
  return items.join(isCommaSeparated(field.item) ? ', ' : ' | ');
}
