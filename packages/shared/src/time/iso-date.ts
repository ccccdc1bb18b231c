import { fromCairoDateTime, toCairoDateTime, type CairoDateTime } from './cairo-time';

const ISO_DATE_TIME =
  /^([12]\d{3})-(\d\d)-(\d\d)(?:T([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d{1,9})?))?(Z|[+-](?:0\d|1[0-4]):[0-5]\d)?)?$/;

interface IsoComponents extends CairoDateTime {
  seconds: number;
  hasTime: boolean;
  hasOffset: boolean;
}

function parseComponents(text: string): IsoComponents | undefined {
  const match = ISO_DATE_TIME.exec(text);
  if (!match) return undefined;
  const [, year, month, day, hour, minute, seconds, offset] = match;
  const components = {
    year: Number(year),
    month: Number(month),
    day: Number(day),
    hour: Number(hour ?? 0),
    minute: Number(minute ?? 0),
    seconds: Number(seconds ?? 0),
    hasTime: hour !== undefined,
    hasOffset: offset !== undefined,
  };
  // A day that the month lacks, such as 30 February, overflows into another month.
  const calendarDate = new Date(Date.UTC(components.year, components.month - 1, components.day));
  return calendarDate.getUTCMonth() === components.month - 1 ? components : undefined;
}

export function isIsoDateTime(text: string): boolean {
  return parseComponents(text) !== undefined;
}

export function hasTimeOfDay(isoText: string): boolean {
  return isoText.includes('T');
}

/** A date without a time starts at 00:00 in Cairo, and a time without an offset is Cairo time. */
export function parseStartInstant(isoText: string): Date {
  const components = parseComponents(isoText);
  if (!components || components.hasOffset) return new Date(isoText);
  return new Date(fromCairoDateTime(components).getTime() + components.seconds * 1000);
}

/** The exclusive end of a period: a date without a time lasts until the next midnight in Cairo. */
export function parseEndInstant(isoText: string): Date {
  const components = parseComponents(isoText);
  if (!components || components.hasTime) return parseStartInstant(isoText);
  return fromCairoDateTime({ ...components, day: components.day + 1 });
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** YYYY-MM-DD in Cairo. */
export function formatCairoIsoDate(instant: Date): string {
  const { year, month, day } = toCairoDateTime(instant);
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** HH:MM in Cairo, on a 24-hour clock. */
export function formatCairoClockTime(instant: Date): string {
  const { hour, minute } = toCairoDateTime(instant);
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function sortNewestFirst<Item extends { date: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, dateMs: parseStartInstant(item.date).getTime() }))
    .sort((left, right) => right.dateMs - left.dateMs)
    .map(({ item }) => item);
}
