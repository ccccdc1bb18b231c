import { collectionFields, type Field, type RecordFields } from '@raseef/shared';
import {
  describeExpectedValue,
  formatCairoDateTime,
  isSameJson,
  parseNumber,
  type JsonRecord,
  type LocalizedText,
  type ParseResult,
} from '@raseef/shared/publishing';
import type { FormCollection } from '../collections';
import { readAttachments, writeAttachments, type Attachment } from './attachments';
import { joinBilingual, splitBilingual } from './bilingual';

export interface FormValues {
  /** The text of each input by field name. A list has one item on each line. */
  texts: Record<string, string>;
  attachments: Attachment[];
}

export interface FormField {
  name: string;
  field: Field;
  isBilingual: boolean;
}

/** By field name, or under `attachments`. */
export type FormProblems = Record<string, LocalizedText>;

export const ATTACHMENT_FIELD = /^(?:imageUrls|imageDescriptions(?:Ar)?|files)$/;

const MISSING_DAY_TEXT = {
  en: 'Choose the day, or clear the time.',
  ar: 'اختر اليوم، أو امسح الساعة.',
};

/** The typed fields of a collection, from the bundle's own declaration. */
export function listFormFields(collection: FormCollection): FormField[] {
  const fields: RecordFields = collectionFields[collection];
  return Object.entries(fields)
    .filter(([name]) => name !== 'id' && !name.endsWith('Ar') && !ATTACHMENT_FIELD.test(name))
    .map(([name, field]) => ({ name, field, isBilingual: `${name}Ar` in fields }));
}

function formatInput(field: Field, value: unknown): string {
  if (value === undefined) return '';
  if (field.type === 'dateTime') return formatCairoDateTime(value as string).replace(' ', 'T');
  return Array.isArray(value) ? value.join('\n') : String(value);
}

export function splitLines(text = ''): string[] {
  return text.split('\n').flatMap((line) => line.trim() || []);
}

function parseInput(field: Field, typedText: string): ParseResult<unknown> {
  const text = typedText.trim();
  if (text === '' && field.isOptional) return { ok: true, value: undefined };
  if (field.type === 'list') return { ok: true, value: splitLines(text) };
  if (text === '') return { ok: true, value: undefined };
  if (field.type === 'dateTime' && text.startsWith('T'))
    return { ok: false, reason: MISSING_DAY_TEXT };
  return field.type === 'money' ? parseNumber(text, field) : { ok: true, value: text };
}

export function readFormValues(collection: FormCollection, record: JsonRecord): FormValues {
  const texts: FormValues['texts'] = {};
  for (const { name, field, isBilingual } of listFormFields(collection)) {
    const text = formatInput(field, record[name]);
    const arabicText = formatInput(field, record[`${name}Ar`]);
    if (isBilingual) [texts[name], texts[`${name}Ar`]] = splitBilingual(text, arabicText);
    else texts[name] = name === 'url' && record.type === 'photo' ? '' : text;
  }
  return { texts, attachments: readAttachments(collection, record) };
}

/** `original` with the edited inputs applied. An untouched field keeps its exact stored value. */
export function writeRecord(
  collection: FormCollection,
  { texts, attachments }: FormValues,
  original: JsonRecord,
): { record: JsonRecord; problems: FormProblems } {
  const initial = readFormValues(collection, original);
  const record = { ...original };
  const problems: FormProblems = {};

  for (const { name, field, isBilingual } of listFormFields(collection)) {
    const names = isBilingual ? [name, `${name}Ar`] : [name];
    const isUntouched = names.every((inputName) => texts[inputName] === initial.texts[inputName]);
    if (isUntouched && name in original && texts.type === initial.texts.type) continue;

    const storedTexts = joinBilingual(texts[name] ?? '', texts[`${name}Ar`] ?? '');
    for (const [index, fieldName] of names.entries()) {
      const isOptional = field.isOptional || fieldName !== name;
      const result = parseInput({ ...field, isOptional }, storedTexts[index] ?? '');
      if (result.ok) record[fieldName] = result.value;
      else problems[fieldName] = result.reason ?? describeExpectedValue(field);
    }
  }
  const areAttachmentsKept = attachments.length > 0 && isSameJson(attachments, initial.attachments);
  if (!areAttachmentsKept) Object.assign(record, writeAttachments(collection, attachments, record));
  return { record, problems };
}
