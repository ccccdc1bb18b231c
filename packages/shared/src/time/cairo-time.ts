// Egypt's rule is computed here because old Android phones ship time zone data without the summer
// time that was reintroduced in 2023.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const STANDARD_OFFSET_MS = 2 * HOUR_MS;
const SUMMER_OFFSET_MS = 3 * HOUR_MS;
const FIRST_SUMMER_TIME_YEAR = 2023;
const APRIL = 4;
const OCTOBER = 10;
const THURSDAY = 4;
const FRIDAY = 5;

/** A wall-clock reading in Cairo. `month` is 1 to 12. */
export interface CairoDateTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

/** Midnight UTC of the last `weekday` (0 is Sunday) in `month`. */
function getLastWeekdayMs(year: number, month: number, weekday: number): number {
  const lastDay = new Date(Date.UTC(year, month, 0));
  return lastDay.getTime() - ((lastDay.getUTCDay() - weekday + 7) % 7) * DAY_MS;
}

/** Summer time runs from 00:00 on April's last Friday to 24:00 on October's last Thursday. */
function getOffsetMs(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  if (year < FIRST_SUMMER_TIME_YEAR) return STANDARD_OFFSET_MS;
  const summerStartMs = getLastWeekdayMs(year, APRIL, FRIDAY) - STANDARD_OFFSET_MS;
  const summerEndMs = getLastWeekdayMs(year, OCTOBER, THURSDAY) + DAY_MS - SUMMER_OFFSET_MS;
  return epochMs >= summerStartMs && epochMs < summerEndMs ? SUMMER_OFFSET_MS : STANDARD_OFFSET_MS;
}

/** The Cairo wall clock at `instant`, whatever the device's time zone. `weekday` 0 is Sunday. */
export function toCairoDateTime(instant: Date): CairoDateTime & { weekday: number } {
  const shifted = new Date(instant.getTime() + getOffsetMs(instant.getTime()));
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    weekday: shifted.getUTCDay(),
  };
}

/**
 * The instant of a Cairo wall-clock reading. Fields overflow as in `Date.UTC`. A reading skipped in
 * spring moves forward one hour, and a reading repeated in autumn is its first occurrence.
 */
export function fromCairoDateTime({ year, month, day, hour, minute }: CairoDateTime): Date {
  const wallClockMs = Date.UTC(year, month - 1, day, hour, minute);
  return new Date(wallClockMs - getOffsetMs(wallClockMs - SUMMER_OFFSET_MS));
}

/** Calendar days in Cairo from `start` to `end`: 0 on the same date and 1 on the next. */
export function countCairoDays(start: Date, end: Date): number {
  const getDayNumber = (instant: Date): number =>
    Math.floor((instant.getTime() + getOffsetMs(instant.getTime())) / DAY_MS);
  return getDayNumber(end) - getDayNumber(start);
}
