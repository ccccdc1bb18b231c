import { getBundleIndex, isRelativeMediaUrl, type Bundle, type Station } from '../../bundle';
import { getDistanceMetres } from '../../geo';
import { DAY_MS, parseStartInstant } from '../../time';
import { isSameJson, type Difference } from '../changes/content-diff';
import { listMediaReferences } from '../changes/media-references';
import { getPartFields } from '../changes/parts';
import { TABLE_NAMES, type Finding, type JsonRecord } from '../contracts';
import { getFieldLabel, PART_LABELS } from '../wording/field-labels';
import {
  createText,
  formatCairoDateTime,
  hasArabicLetters,
  joinList,
} from '../wording/localized-text';
import { getRecordLabel } from '../wording/record-label';
import { checkPriceCoverage } from './price-gaps';
import { checkPrices } from './price-warnings';
import type { RecordWarning, WarningContext } from './record-warning';
import {
  describeDistantDate,
  describeDistantStation,
  describeEmptiedPart,
  WARNING_TEXTS,
} from './warning-texts';

const UNLIKELY_DATE_DISTANCE_MS = 10 * 365.25 * DAY_MS;
const UNLIKELY_NEIGHBOUR_DISTANCE_METRES = 5000;

function checkFields(
  difference: Difference,
  record: JsonRecord,
  context: WarningContext,
): RecordWarning[] {
  const fields = getPartFields(difference.part);
  const { before } = difference;
  return Object.entries(fields).flatMap(([fieldName, { type }]): RecordWarning[] => {
    const [value, arabicValue] = [record[fieldName], record[`${fieldName}Ar`]];
    const previousValues = [before?.[fieldName], before?.[`${fieldName}Ar`]];
    if (value === undefined || isSameJson([value, arabicValue], previousValues)) return [];

    const text = String(value);
    if (type === 'dateTime') {
      const distanceMs = Math.abs(parseStartInstant(text).getTime() - context.now.getTime());
      if (distanceMs <= UNLIKELY_DATE_DISTANCE_MS) return [];
      return [{ fieldName, text: describeDistantDate(formatCairoDateTime(text)) }];
    }
    const needsArabic =
      `${fieldName}Ar` in fields && /[a-z]/i.test(text) && !hasArabicLetters(text);
    const isMissingArabic = needsArabic && String(arabicValue ?? '') === '';
    return isMissingArabic ? [{ fieldName, text: WARNING_TEXTS.missingArabic }] : [];
  });
}

function checkPosition(station: Station, bundle: Bundle): RecordWarning[] {
  const distances = bundle.segments
    .filter(({ fromId, toId }) => fromId === station.id || toId === station.id)
    .map(({ fromId, toId }) => (fromId === station.id ? toId : fromId))
    .flatMap((id) => getBundleIndex(bundle).stationsById.get(id) ?? [])
    .map((neighbour) => getDistanceMetres(station, neighbour));
  const nearestMetres = Math.min(...distances);
  if (distances.length === 0 || nearestMetres <= UNLIKELY_NEIGHBOUR_DISTANCE_METRES) return [];
  return [{ text: describeDistantStation(Math.round(nearestMetres / 1000)) }];
}

function checkRecord(difference: Difference, context: WarningContext): RecordWarning[] {
  const { part, action, after } = difference;
  if (part === 'stations' && action === 'removed') return [{ text: WARNING_TEXTS.removedStation }];
  if (!after) return [];
  const hasExternalImage = listMediaReferences({ [part]: [after] }).some(
    ({ url, role }) => role === 'image' && !isRelativeMediaUrl(url),
  );
  return [
    ...checkFields(difference, after, context),
    ...checkPrices(difference, context),
    ...(part === 'stations' ? checkPosition(after as Station, context.next) : []),
    ...(hasExternalImage ? [{ fieldName: 'imageUrls', text: WARNING_TEXTS.externalMedia }] : []),
  ];
}

/** Finds what is valid but unlikely, in the changed records only. */
export function findWarnings(differences: Difference[], context: WarningContext): Finding[] {
  const { previous, next } = context;
  const emptiedTables = TABLE_NAMES.filter(
    (name) => previous && previous[name].length > 0 && next[name].length === 0,
  );
  const recordWarnings = differences.flatMap((difference) => {
    const { part, before, after } = difference;
    return checkRecord(difference, context).map(({ fieldName, text }) => ({
      text,
      location: createText((language) =>
        joinList(
          [
            PART_LABELS[part][language],
            getRecordLabel(part, { ...(after ?? before) }, next, language),
            ...(fieldName ? [getFieldLabel(fieldName, language)] : []),
          ],
          language,
        ),
      ),
    }));
  });
  return [
    ...emptiedTables.map((name) => ({ text: describeEmptiedPart(name) })),
    ...checkPriceCoverage(context),
    ...recordWarnings,
  ];
}
