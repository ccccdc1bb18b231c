import type { Bundle, Notice } from '../../bundle';
import { formatAmount } from '../../format';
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
import { formatTransition, formatValue, type WordingContext } from './format-value';
import { createText, isolateText, type LocalizedText } from './localized-text';
import { getRecordLabel } from './record-label';

export const ACTION_LABELS: Record<DifferenceAction, LocalizedText> = {
  added: { en: 'Added', ar: 'إضافة' },
  changed: { en: 'Changed', ar: 'تعديل' },
  removed: { en: 'Removed', ar: 'حذف' },
};

const FACT_SEPARATOR = { en: ' · ', ar: '؛ ' };
const REORDERED_TEXT = { en: 'The order of the rows', ar: 'ترتيب الصفوف' };

/** The amount is the whole point of these records, so it needs no field label. */
const UNLABELLED_FIELD_NAMES = ['priceEGP', 'amountEGP'];
/** What an editor should check on a record that is added or removed. */
const KEY_FACT_TYPES = ['money', 'enum', 'dateTime', 'reference', 'clockTime'];
const KEY_FACT_LIST_NAMES = ['stationIds', 'imageUrls', 'files'];

function listFacts({ part, before, after }: Difference, context: WordingContext): string[] {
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
    const isInLabel = hasSuggestedTitle
      ? field.type !== 'dateTime'
      : name === 'validFrom' && record?.priceEGP !== undefined;
    if (!isKeyFact || isEmpty || isInLabel) return [];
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
    return facts.length > 0 ? `${label}: ${facts.join(FACT_SEPARATOR[language])}` : label;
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
    ar: `الرحلات التي يتغيّر مسارها: ${routes}، والتي يتغيّر سعرها: ${prices}، من أصل ${total}${note.ar}.`,
  };
}
