import { DAY_MS, formatCairoIsoDate } from '@raseef/shared';

/** The Cairo date `dayOffset` days after `now`, as YYYY-MM-DD. */
export function formatRelativeDate(now: Date, dayOffset: number): string {
  return formatCairoIsoDate(new Date(now.getTime() + dayOffset * DAY_MS));
}
