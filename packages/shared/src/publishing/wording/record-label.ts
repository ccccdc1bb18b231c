import {
  getBundleIndex,
  getLocalized,
  STANDARD_RIDER_CATEGORY,
  type Bundle,
  type Language,
  type Segment,
  type SubscriptionPlan,
  type TicketTier,
} from '../../bundle';
import type { JsonRecord, PartName } from '../contracts';
import { PART_LABELS } from './field-labels';
import { formatReadableDate, isolateText, joinList, truncateText } from './localized-text';
import { getValueLabel } from './value-labels';

const TITLE_FIELD_NAMES = ['title', 'name', 'violation', 'company', 'caption', 'label', 'id'];

/** The record's own title. It is safe on a record that failed validation. */
export function findRecordTitle(record: JsonRecord, language: Language): string | undefined {
  return TITLE_FIELD_NAMES.map((name) => getLocalized(record, name, language)).find(
    (title): title is string => typeof title === 'string' && title !== '',
  );
}

export function getReferenceName(
  bundle: Bundle,
  collection: 'stations' | 'lines',
  id: string,
  language: Language,
): string {
  const { stationsById, linesById } = getBundleIndex(bundle);
  const record = collection === 'stations' ? stationsById.get(id) : linesById.get(id);
  return record ? getLocalized(record, 'name', language) : id;
}

/** Arabic nouns change with the count: one, two, three to ten, and eleven or more. */
function formatArabicCount(count: number, [singular, dual, plural]: string[]): string {
  if (count === 1) return `${singular} واحدة`;
  if (count === 2) return `${dual}`;
  return `${count} ${count % 100 >= 3 && count % 100 <= 10 ? plural : singular}`;
}

function getPriceTitle(price: TicketTier | SubscriptionPlan, language: Language): string {
  if ('maxStations' in price) {
    return language === 'ar'
      ? `حتى ${formatArabicCount(price.maxStations, ['محطة', 'محطتين', 'محطات'])}`
      : `Up to ${price.maxStations} ${price.maxStations === 1 ? 'stop' : 'stops'}`;
  }
  const zones =
    language === 'ar'
      ? formatArabicCount(price.zones, ['منطقة', 'منطقتان', 'مناطق'])
      : `${price.zones} ${price.zones === 1 ? 'zone' : 'zones'}`;
  return joinList([getValueLabel(price.period, language), zones], language);
}

function getPriceLabel(
  price: TicketTier | SubscriptionPlan,
  bundle: Bundle,
  language: Language,
): string {
  const qualifiers: string[] = [];
  if (price.category !== undefined && price.category !== STANDARD_RIDER_CATEGORY) {
    const category = bundle.riderCategories.find(({ id }) => id === price.category);
    qualifiers.push(category ? getLocalized(category, 'name', language) : price.category);
  }
  if (price.validFrom !== undefined) {
    const date = formatReadableDate(price.validFrom, language);
    qualifiers.push(language === 'ar' ? `من ${date}` : `from ${date}`);
  }
  const title = getPriceTitle(price, language);
  return qualifiers.length > 0 ? `${title} (${joinList(qualifiers, language)})` : title;
}

/** Names a valid record of `bundle` as an editor would. */
export function getRecordLabel(
  part: PartName,
  record: JsonRecord,
  bundle: Bundle,
  language: Language,
): string {
  if (part === 'ticketTiers' || part === 'subscriptionPlans') {
    return getPriceLabel(record as TicketTier | SubscriptionPlan, bundle, language);
  }
  if (part === 'segments' || part === 'serviceHours') {
    const { fromId, toId } = record as Segment;
    return [fromId, toId]
      .map((id) => getReferenceName(bundle, 'stations', id, language))
      .join(' – ');
  }
  const title = findRecordTitle(record, language) ?? PART_LABELS[part][language];
  return isolateText(truncateText(title), language);
}
