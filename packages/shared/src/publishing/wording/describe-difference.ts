import { isPlainRecord, type Bundle, type Field, type Language, type Notice } from '../../bundle';
import { formatAmount, formatMoney } from '../../format';
import { isSameJson, type Difference } from '../changes/content-diff';
import { suggestNoticeTitle } from '../changes/notices';
import { getPartFields } from '../changes/parts';
import type {
  DifferenceAction,
  DifferenceDescription,
  Finding,
  JsonRecord,
  TripImpact,
} from '../contracts';
import { getFieldLabel, PART_LABELS } from './field-labels';
import {
  createText,
  formatReadableDate,
  isolateText,
  joinList,
  quoteText,
  type LocalizedText,
} from './localized-text';
import { findRecordTitle, getRecordLabel, getReferenceName } from './record-label';
import { getValueLabel } from './value-labels';

interface Context {
  bundle: Bundle;
  language: Language;
}

export const ACTION_LABELS: Record<DifferenceAction, LocalizedText> = {
  added: { en: 'Added', ar: 'إضافة' },
  changed: { en: 'Changed', ar: 'تعديل' },
  removed: { en: 'Removed', ar: 'حذف' },
};

const WORDS = {
  en: { arrow: '→', none: 'none', yes: 'yes', no: 'no', edited: 'edited', separator: ' · ' },
  ar: { arrow: '←', none: 'لا يوجد', yes: 'نعم', no: 'لا', edited: '(تعديل)', separator: '؛ ' },
};
const REORDERED_TEXT = { en: 'The order of the rows', ar: 'ترتيب الصفوف' };
const MAX_COMPARED_LENGTH = 200;
const MAX_LISTED_ITEMS = 8;

/** The amount is the whole point of these records, so it needs no field label. */
const UNLABELLED_FIELD_NAMES = ['priceEGP', 'amountEGP'];
/** What an editor should check on a record that is added or removed. */
const KEY_FACT_TYPES = ['money', 'enum', 'dateTime', 'reference', 'clockTime'];
const KEY_FACT_LIST_NAMES = ['stationIds', 'imageUrls', 'files'];

function formatValue(field: Field, value: unknown, context: Context): string {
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

function formatTransition(field: Field, before: unknown, after: unknown, context: Context): string {
  const words = WORDS[context.language];
  const beforeText =
    field.type === 'money' ? formatAmount(before as number) : formatValue(field, before, context);
  const afterText = formatValue(field, after, context);
  const isReadable =
    field.type !== 'mediaUrl' &&
    beforeText !== afterText &&
    beforeText.length + afterText.length <= MAX_COMPARED_LENGTH;
  return isReadable ? `${beforeText} ${words.arrow} ${afterText}` : words.edited;
}

function listFacts({ part, before, after }: Difference, context: Context): string[] {
  const record = after ?? before;
  // A suggested title already says a notice's kind, line and stations.
  const hasSuggestedTitle =
    part === 'notices' &&
    record?.title === suggestNoticeTitle(record as Notice, context.bundle)?.en;
  return Object.entries(getPartFields(part)).flatMap(([name, field]) => {
    const label = UNLABELLED_FIELD_NAMES.includes(name)
      ? ''
      : `${getFieldLabel(name, context.language)} `;
    if (before && after) {
      if (isSameJson(before[name], after[name])) return [];
      return [label + formatTransition(field, before[name], after[name], context)];
    }
    const value = record?.[name];
    const isKeyFact = KEY_FACT_TYPES.includes(field.type) || KEY_FACT_LIST_NAMES.includes(name);
    const isEmpty = value === undefined || isSameJson(value, []);
    if (!isKeyFact || isEmpty || (hasSuggestedTitle && field.type !== 'dateTime')) return [];
    const isSelfExplanatory =
      field.type === 'enum' || name === 'lineId' || (part === 'notices' && field.type === 'list');
    return [(isSelfExplanatory ? '' : label) + formatValue(field, value, context)];
  });
}

/** For example "Up to 8 stops: 10 → 12 EGP". */
export function describeDifference(
  difference: Difference,
  previous: Bundle | undefined,
  next: Bundle,
): DifferenceDescription {
  const { part, action, before, after } = difference;
  const record: JsonRecord | undefined = after ?? before;
  if (!record) return { part, action, text: REORDERED_TEXT };

  const bundle = after ? next : (previous ?? next);
  const text = createText((language) => {
    const label = getRecordLabel(part, record, bundle, language);
    const facts = listFacts(difference, { bundle, language });
    return facts.length > 0 ? `${label}: ${facts.join(WORDS[language].separator)}` : label;
  });
  return { part, action, text };
}

/** Describes a colleague's change, which the editor's own would have overwritten. */
export function describeConflict(
  conflict: Difference,
  base: Bundle,
  current: Bundle,
  author: string,
): Finding {
  const { part, action, text } = describeDifference(conflict, base, current);
  const location = {
    en: `${ACTION_LABELS[action].en} by ${author} in ${PART_LABELS[part].en}`,
    ar: `${ACTION_LABELS[action].ar} من ${isolateText(author, 'ar')} في «${PART_LABELS[part].ar}»`,
  };
  return { location, text };
}

export function describeTripImpact(impact: TripImpact): LocalizedText {
  const [total, routes, prices] = [
    impact.tripCount,
    impact.routeChangeCount,
    impact.priceChangeCount,
  ].map(formatAmount);
  const note = impact.isEstimate
    ? { en: ' (estimated from a sample)', ar: ' (تقدير من عيّنة)' }
    : { en: '', ar: '' };
  return {
    en: `Of ${total} possible trips, ${routes} change route and ${prices} change price${note.en}.`,
    ar: `عدد الرحلات الممكنة ${total}، يتغيّر مسار ${routes} منها وسعر ${prices}${note.ar}.`,
  };
}
