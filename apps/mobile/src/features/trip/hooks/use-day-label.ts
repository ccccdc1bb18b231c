import { countCairoDays } from '@raseef/shared';
import { useFormatters } from '../../../i18n/format';
import { useNow } from '../../../stores/hooks';
import { useTripText } from '../messages';

/** Returns a function that names a Cairo date within the coming week: Today, Tomorrow or its weekday. */
export function useDayLabel(): (instant: Date) => string {
  const t = useTripText();
  const { formatWeekday } = useFormatters();
  const now = useNow();
  return (instant) =>
    [t('today'), t('tomorrow')][countCairoDays(now, instant)] ?? formatWeekday(instant);
}
