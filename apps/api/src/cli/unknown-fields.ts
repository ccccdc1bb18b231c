import { isPlainRecord, type Field, type RecordFields } from '@raseef/shared';
import type { Finding, JsonRecord } from '@raseef/shared/publishing';

const UNKNOWN_FIELD_TEXT = {
  en: 'This field is not part of the bundle, so it is left out. Check its spelling.',
  ar: 'هذا الحقل ليس من المحتوى، ولن يُنشر. راجع كتابته.',
};

function findNestedUnknownFields(value: unknown, field: Field, path: string): Finding[] {
  if (field.type === 'list' && Array.isArray(value)) {
    return value.flatMap((item, index) =>
      findNestedUnknownFields(item, field.item, `${path}[${index}]`),
    );
  }
  return field.type === 'record' && isPlainRecord(value)
    ? findUnknownFields(value, field.fields, `${path}.`)
    : [];
}

/** Finds the entries of `record`, at any depth, that `fields` does not declare. */
export function findUnknownFields(
  record: JsonRecord,
  fields: RecordFields,
  pathPrefix = '',
): Finding[] {
  return Object.entries(record).flatMap(([name, value]) => {
    const [field, path] = [fields[name], pathPrefix + name];
    return field
      ? findNestedUnknownFields(value, field, path)
      : [{ path, text: UNKNOWN_FIELD_TEXT }];
  });
}
