import { isHttpsUrl, parseBundle, type Bundle } from '@raseef/shared';
import {
  describeProblem,
  splitPath,
  type JsonRecord,
  type RecordChange,
} from '@raseef/shared/publishing';
import type { FormCollection } from '../collections';
import { ATTACHMENT_FIELD, writeRecord, type FormProblems, type FormValues } from './form-values';

/** The record as it was, and the release it was in, when the editor began. */
export interface EditBase {
  bundle: Bundle;
  record: JsonRecord;
}

const VIDEO_LINK_TEXT = {
  en: 'Enter a link that starts with https://.',
  ar: 'أدخل رابطًا يبدأ بـ https.',
};

/** Runs the server's own checks on the form, so that each problem appears beside its input. */
export function checkForm(
  collection: FormCollection,
  values: FormValues,
  base: EditBase,
  now: Date,
): { change: RecordChange; problems: FormProblems } {
  const { record, problems } = writeRecord(collection, values, base.record);
  if (collection === 'notices') record.startsAt ??= now.toISOString();
  const hasNewVideoLink = record.type === 'video' && record.url !== base.record.url;
  if (hasNewVideoLink && !isHttpsUrl(String(record.url))) problems.url = VIDEO_LINK_TEXT;

  const content = { ...base.bundle, [collection]: [record] };
  const result = parseBundle(content);
  for (const problem of result.ok ? [] : result.problems) {
    const [part, , fieldName = ''] = splitPath(problem.path);
    if (part !== collection) continue;
    const isPhotoUrl = fieldName === 'url' && record.type === 'photo';
    const inputName = isPhotoUrl || ATTACHMENT_FIELD.test(fieldName) ? 'attachments' : fieldName;
    problems[inputName] ??= describeProblem(problem, content).text;
  }
  const baseVersion = base.bundle.bundleVersion;
  const key = String(record.id);
  return { change: { kind: 'record', baseVersion, collection, key, record }, problems };
}
