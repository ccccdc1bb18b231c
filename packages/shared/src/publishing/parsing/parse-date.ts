import { isIsoDateTime } from '../../time';
import { isolateText } from '../wording/localized-text';
import { normalizeName, normalizeTypedValue, type ParseResult } from './parse-result';

const MONTH_NAMES = [
  'january february march april may june july august september october november december',
  'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر',
].flatMap((names) => names.split(' ').map(normalizeName));

const CLOCK_TIME = /^(\d{1,2})(?::([0-5]\d)(?::00)?)? ?(?:(a\.?m\.?|ص)|(p\.?m\.?|م))?$/i;
const DATE_AND_TIME = /^(.+?)(?:[ ,T]+(\d{1,2}:\d\d.*))?$/;

function padTwoDigits(value: string | number): string {
  return String(value).padStart(2, '0');
}

/** Reads 5:15, 05:15:00, 11:30 PM or ٥:١٥ ص as HH:MM. */
export function parseClockTime(typedText: string): ParseResult<string> {
  const [, hourText, minute, am, pm] = CLOCK_TIME.exec(normalizeTypedValue(typedText)) ?? [];
  const isTwelveHour = (am ?? pm) !== undefined;
  const hour = Number(hourText);
  const isValid = isTwelveHour ? hour <= 12 : hour <= 23 && minute !== undefined;
  if (!isValid) return { ok: false };
  const hourOfDay = isTwelveHour ? (hour % 12) + Number(pm !== undefined) * 12 : hour;
  return { ok: true, value: `${padTwoDigits(hourOfDay)}:${minute ?? '00'}` };
}

function findMonthNumber(word: string): string {
  const name = normalizeName(word);
  const index = MONTH_NAMES.findIndex((month) => name.length >= 3 && month.startsWith(name));
  return index < 0 ? '' : String((index % 12) + 1);
}

/** Every real calendar date that `text` could mean. */
function listPossibleDates(text: string): string[] {
  const parts = text.replace(/(?<=\d)(?:st|nd|rd|th)\b/i, '').split(/[ /.,،-]+/);
  if (parts.length !== 3) return [];
  const [first = '', second = '', third = ''] = parts;
  const readings = /^\d{4}$/.test(first)
    ? [[first, second, third]]
    : [
        [third, second, first],
        [third, first, second],
      ];
  const dates = readings.map(([year, month = '', day = '']) => {
    const monthNumber = /^\d+$/.test(month) ? month : findMonthNumber(month);
    return `${year}-${padTwoDigits(monthNumber)}-${padTwoDigits(day)}`;
  });
  return [...new Set(dates.filter(isIsoDateTime))];
}

/** Reads a typed date, with or without a time, as ISO 8601 in Cairo time. It never guesses. */
export function parseDateTime(typedText: string): ParseResult<string> {
  const text = normalizeTypedValue(typedText);
  const isoText = text.replace(' ', 'T');
  if (isIsoDateTime(isoText)) return { ok: true, value: isoText.replace(/(T.{5}):00$/, '$1') };

  const [, dateText = '', timeText] = DATE_AND_TIME.exec(text) ?? [];
  const [date, otherDate] = listPossibleDates(dateText);
  if (date === undefined) return { ok: false };
  if (otherDate !== undefined) {
    const reason = {
      en: `The day and the month could be either way round. Enter ${date} or ${otherDate} (year, month, day).`,
      ar: `لا يمكن تمييز اليوم من الشهر. اكتب ${isolateText(date, 'ar')} أو ${isolateText(otherDate, 'ar')} (السنة ثم الشهر ثم اليوم).`,
    };
    return { ok: false, reason };
  }
  if (timeText === undefined) return { ok: true, value: date };
  const time = parseClockTime(timeText);
  return time.ok ? { ok: true, value: `${date}T${time.value}` } : time;
}
