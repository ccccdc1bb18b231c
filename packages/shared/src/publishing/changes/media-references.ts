import { bundleFields, isPlainRecord, type Field, type RecordFields } from '../../bundle';
import type { JsonRecord, MediaRole } from '../contracts';

export interface MediaReference {
  url: string;
  /** The JSON path of the field that holds `url`. */
  path: string;
  role: MediaRole;
}

/** Returns the replacement for a reference, or undefined to leave it as it is. */
type ResolveMedia = (reference: MediaReference) => { url: string; sizeBytes?: number } | undefined;

/** `![alt](url)`, and the definition `[name]: media/file` of a reference-style image. */
const MARKDOWN_IMAGE =
  /(!\[(?:[^[\]]|\[[^[\]]*\])*\]\(\s*|^ {0,3}\[[^\]\n]+\]: *(?=<?\/?media\/))(?:<([^>\n]+)>|((?:[^\s()]|\([^\s()]*\))+))/gm;

function mapMarkdown(text: string, path: string, resolve: ResolveMedia): string {
  return text.replace(MARKDOWN_IMAGE, (match, prefix: string, enclosed?: string, bare?: string) => {
    const replacement = resolve({ url: enclosed ?? bare ?? '', path, role: 'image' });
    return replacement ? prefix + replacement.url : match;
  });
}

function mapRecord(
  fields: RecordFields,
  record: JsonRecord,
  recordPath: string,
  resolve: ResolveMedia,
): JsonRecord {
  const result = { ...record };
  const isFile = 'sizeBytes' in fields || record.type === 'video';
  for (const [name, field] of Object.entries(fields)) {
    const value = record[name];
    const path = recordPath === '' ? name : `${recordPath}.${name}`;
    if (isFile && field.type === 'mediaUrl' && typeof value === 'string') {
      const replacement = resolve({ url: value, path, role: 'file' });
      result[name] = replacement?.url ?? value;
      if ('sizeBytes' in fields) result.sizeBytes = replacement?.sizeBytes ?? record.sizeBytes;
    } else if (value !== undefined) {
      result[name] = mapValue(field, result[name], path, resolve);
    }
  }
  return result;
}

function mapValue(field: Field, value: unknown, path: string, resolve: ResolveMedia): unknown {
  if (field.type === 'list' && Array.isArray(value)) {
    return value.map((item, index) => mapValue(field.item, item, `${path}[${index}]`, resolve));
  }
  if (field.type === 'record' && isPlainRecord(value)) {
    return mapRecord(field.fields, value, path, resolve);
  }
  if (typeof value !== 'string') return value;
  if (field.type === 'mediaUrl') return resolve({ url: value, path, role: 'image' })?.url ?? value;
  return field.type === 'markdown' ? mapMarkdown(value, path, resolve) : value;
}

/** Copies `content` with its media URLs and tender file sizes replaced. It need not be valid. */
export function mapMediaReferences(content: JsonRecord, resolve: ResolveMedia): JsonRecord {
  return mapRecord(bundleFields, content, '', resolve);
}

export function listMediaReferences(content: JsonRecord): MediaReference[] {
  const references: MediaReference[] = [];
  mapMediaReferences(content, (reference) => {
    references.push(reference);
    return undefined;
  });
  return references;
}
