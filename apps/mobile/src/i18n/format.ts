import {
  DAY_MS,
  formatCairoClockTime,
  formatMoney,
  getLocalized,
  hasTimeOfDay,
  HOUR_MS,
  MINUTE_MS,
  parseStartInstant,
  toCairoDateTime,
  type Language,
} from '@raseef/shared';
import { format } from 'date-fns/format';
import { arEG } from 'date-fns/locale/ar-EG';
import { useMemo } from 'react';
import { useLocale } from './locale';
import { useUnitText } from './unit-messages';

/** Dates and times are in Cairo time. Digits are ASCII in both languages, as on station signs. */
export interface Formatters {
  /** A bilingual field of a bundle record, in the current language. */
  localize<Source extends object, Name extends keyof Source & string>(
    record: Source,
    name: Name,
  ): Source[Name];
  formatMoney(amountEGP: number): string;
  formatDate(instant: Date): string;
  formatWeekday(instant: Date): string;
  formatDateTime(instant: Date): string;
  /** A date from the bundle, with its time when it has one. */
  formatIsoDate(isoText: string): string;
  /** For example "3 hours ago". */
  formatAge(ageMs: number): string;
  formatDistance(distanceMetres: number): string;
  formatFileSize(sizeBytes: number): string;
}

const KILOBYTE = 1024;

function formatCairoDate(instant: Date, pattern: string, language: Language): string {
  const { year, month, day } = toCairoDateTime(instant);
  // date-fns formats in the device's time zone, so it is given local noon of the Cairo date.
  return format(
    new Date(year, month - 1, day, 12),
    pattern,
    language === 'ar' ? { locale: arEG } : {},
  );
}

export function useFormatters(): Formatters {
  const { language } = useLocale();
  const t = useUnitText();

  return useMemo((): Formatters => {
    const formatDate = (instant: Date): string => formatCairoDate(instant, 'd MMMM yyyy', language);
    const formatDateTime = (instant: Date): string =>
      t('dateTime', { date: formatDate(instant), time: formatCairoClockTime(instant) });
    return {
      localize: (record, name) => getLocalized(record, name, language),
      formatMoney: (amountEGP) => formatMoney(amountEGP, language),
      formatDate,
      formatWeekday: (instant) => formatCairoDate(instant, 'EEEE', language),
      formatDateTime,
      formatIsoDate: (isoText) =>
        (hasTimeOfDay(isoText) ? formatDateTime : formatDate)(parseStartInstant(isoText)),
      formatAge(ageMs) {
        if (ageMs < MINUTE_MS) return t('justNow');
        if (ageMs < HOUR_MS) return t('minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
        if (ageMs < DAY_MS) return t('hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
        return t('daysAgo', { count: Math.floor(ageMs / DAY_MS) });
      },
      formatDistance(distanceMetres) {
        const roundedMetres = Math.round(distanceMetres / 10) * 10;
        if (roundedMetres < 1000) return t('metres', { value: roundedMetres });
        return t('kilometres', {
          value: (distanceMetres / 1000).toFixed(distanceMetres < 100_000 ? 1 : 0),
        });
      },
      formatFileSize(sizeBytes) {
        const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
        if (kilobytes < KILOBYTE) return t('kilobytes', { value: kilobytes });
        return t('megabytes', { value: (kilobytes / KILOBYTE).toFixed(1) });
      },
    };
  }, [language, t]);
}
