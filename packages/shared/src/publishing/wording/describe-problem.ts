import { bundleFields, isPlainRecord, type Field, type Problem } from '../../bundle';
import { isIsoDateTime } from '../../time';
import type { Finding, JsonRecord, PartName } from '../contracts';
import { describeExpectedValue, findRuleText } from './expectations';
import { getFieldLabel, PART_LABELS } from './field-labels';
import {
  createText,
  formatCairoDateTime,
  joinList,
  quoteText,
  type LocalizedText,
} from './localized-text';
import { findRecordTitle } from './record-label';

export { describeExpectedValue };

/** `stations[3].map.x` gives `['stations', '3', 'map', 'x']`. */
export function splitPath(path: string): string[] {
  return path.match(/\w+/g) ?? [];
}

function resolvePath(content: JsonRecord, tokens: string[]): { field?: Field; value: unknown } {
  let field: Field | undefined = { type: 'record', fields: bundleFields, isOptional: false };
  let value: unknown = content;
  for (const token of tokens) {
    if (field?.type === 'list') field = field.item;
    else field = field?.type === 'record' ? field.fields[token] : undefined;
    value = (value as JsonRecord | undefined)?.[token];
  }
  return { field, value };
}

/** For example `Stations, "Sadat", Latitude`. `content` need not be valid. */
export function describeLocation(path: string, content: JsonRecord): LocalizedText {
  const tokens = splitPath(path);
  const record = resolvePath(content, tokens.slice(0, 2)).value;
  const fieldNames = tokens.slice(1).filter((token) => !/^\d+$/.test(token));
  return createText((language) => {
    const title = isPlainRecord(record) ? findRecordTitle(record, language) : undefined;
    return joinList(
      [
        PART_LABELS[tokens[0] as PartName][language],
        ...(title === undefined ? [] : [quoteText(title, language)]),
        ...fieldNames.map((name) => getFieldLabel(name, language)),
      ],
      language,
    );
  });
}

export function appendFoundValue(text: LocalizedText, value: string): LocalizedText {
  return {
    en: `${text.en} Found ${quoteText(value, 'en')}.`,
    ar: `${text.ar} القيمة الحالية ${quoteText(value, 'ar')}.`,
  };
}

function formatFoundValue(value: unknown): string {
  if (typeof value !== 'string') return JSON.stringify(value);
  return isIsoDateTime(value) ? formatCairoDateTime(value) : value;
}

/** Rewrites one of `parseBundle`'s problems with `content` for an editor. */
export function describeProblem(problem: Problem, content: JsonRecord): Finding {
  const { path, message } = problem;
  const { field, value } = resolvePath(content, splitPath(path));
  // Only hand-written JSON has values of the wrong type, and its author needs the JSON terms.
  const isTechnical = !field || problem.code === 'invalidType';
  const location = describeLocation(path, content);
  if (isTechnical) return { path, location, text: { en: message, ar: message } };

  const text = findRuleText(problem) ?? describeExpectedValue(field);
  const hasValue = value !== undefined && value !== '' && !Array.isArray(value);
  return {
    path,
    location,
    text: hasValue ? appendFoundValue(text, formatFoundValue(value)) : text,
  };
}
