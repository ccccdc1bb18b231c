export {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  countCairoDays,
  fromCairoDateTime,
  toCairoDateTime,
} from './cairo-time';
export {
  formatCairoClockTime,
  formatCairoIsoDate,
  hasTimeOfDay,
  isIsoDateTime,
  parseEndInstant,
  parseStartInstant,
  sortNewestFirst,
} from './iso-date';
