import { isPlainRecord, type Bundle, type Field, type Language } from '../../bundle';
import { formatAmount, formatMoney } from '../../format';
import { serializeBundleJson } from '../../patch';
import { formatReadableDate, isolateText, joinList, quoteText } from './localized-text';
import { findRecordTitle, getReferenceName } from './record-label';
import { getValueLabel } from './value-labels';

export interface WordingContext {
  bundle: Bundle;
  language: Language;
}

const WORDS = {
  en: {
    arrow: '→',
    none: 'none',
    yes: 'yes',
    no: 'no',
    edited: 'edited',
    added: 'added',
    removed: 'removed',
  },
  ar: {
    arrow: '←',
    none: 'لا يوجد',
    yes: 'نعم',
    no: 'لا',
    edited: '(تعديل)',
    added: 'إضافة',
    removed: 'حذف',
  },
};
const MAX_COMPARED_LENGTH = 200;
const MAX_LISTED_ITEMS = 8;
const CONTEXT_WORD_COUNT = 5;

export function formatValue(field: Field, value: unknown, context: WordingContext): string {
  const { bundle, language } = context;
  const words = WORDS[language];
  if (value === undefined || (Array.isArray(value) && value.length === 0)) return words.none;
  switch (field.type) {
    case 'money':
      return formatMoney(value as number, language);
    case 'boolean':
      return value ? words.yes : words.no;
    case 'enum':
      return getValueLabel(value as string, language);
    case 'reference':
      return getReferenceName(bundle, field.collection, value as string, language);
    case 'dateTime':
      return formatReadableDate(value as string, language);
    case 'text':
    case 'markdown':
      return quoteText(value as string, language);
    case 'list': {
      const items = (value as unknown[]).map((item) => formatValue(field.item, item, context));
      const isCounted = field.item.type === 'mediaUrl' || items.length > MAX_LISTED_ITEMS;
      return isCounted ? String(items.length) : joinList(items, language);
    }
    default: {
      if (!isPlainRecord(value)) return isolateText(String(value), language);
      const numbers = Object.values(value).filter((item) => typeof item === 'number');
      return isolateText(findRecordTitle(value, language) ?? `(${numbers.join(', ')})`, language);
    }
  }
}

/** Drops the start that both texts share, so that their excerpts show the first difference. */
function trimCommonStart(before: string, after: string): string[] {
  const [beforeWords, afterWords] = [before.split(/\s+/), after.split(/\s+/)];
  const differenceIndex = [...beforeWords, undefined].findIndex(
    (word, index) => word !== afterWords[index],
  );
  const startIndex = differenceIndex - CONTEXT_WORD_COUNT;
  if (startIndex <= 0) return [before, after];
  return [beforeWords, afterWords].map((words) => `…${words.slice(startIndex).join(' ')}`);
}

function subtractItems(items: unknown[] = [], otherItems: unknown[] = []): unknown[] {
  const otherTexts = new Set(otherItems.map(serializeBundleJson));
  return items.filter((item) => !otherTexts.has(serializeBundleJson(item)));
}

/** Names only the items that differ, for lists that are too long to compare whole. */
function formatListEdit(
  field: Field,
  before: unknown[] | undefined,
  after: unknown[] | undefined,
  context: WordingContext,
): string {
  const words = WORDS[context.language];
  const edits = [
    { verb: words.removed, items: subtractItems(before, after) },
    { verb: words.added, items: subtractItems(after, before) },
  ]
    .filter(({ items }) => items.length > 0)
    .map(({ verb, items }) => `${verb} ${formatValue(field, items, context)}`);
  return edits.length > 0 ? `(${joinList(edits, context.language)})` : words.edited;
}

export function formatTransition(
  field: Field,
  before: unknown,
  after: unknown,
  context: WordingContext,
): string {
  const words = WORDS[context.language];
  const areTexts = typeof before === 'string' && typeof after === 'string';
  const [beforeText = '', afterText = ''] = (
    areTexts ? trimCommonStart(before, after) : [before, after]
  ).map((value) => formatValue(field, value, context));
  if (field.type === 'money')
    return `${formatAmount(before as number)} ${words.arrow} ${afterText}`;

  const isReadable =
    field.type !== 'mediaUrl' &&
    beforeText !== afterText &&
    beforeText.length + afterText.length <= MAX_COMPARED_LENGTH;
  if (isReadable) return `${beforeText} ${words.arrow} ${afterText}`;
  if (field.type !== 'list') return words.edited;
  return formatListEdit(field, before as unknown[], after as unknown[], context);
}
