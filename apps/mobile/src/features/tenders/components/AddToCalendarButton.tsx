import { getTenderStatus, HOUR_MS, parseEndInstant, type Tender } from '@raseef/shared';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { useToast } from '../../../components/ui/Toast';
import { useFormatters } from '../../../i18n/format';
import { useServices } from '../../../services/services';
import { useNow } from '../../../stores/hooks';
import { useTenderText } from '../messages';

/** Renders nothing unless the tender is open. */
export function AddToCalendarButton({ tender }: { tender: Tender }): ReactElement | null {
  const t = useTenderText();
  const { localize } = useFormatters();
  const { calendar } = useServices();
  const showToast = useToast();
  if (getTenderStatus(tender, useNow()) !== 'open') return null;

  async function openEventForm(): Promise<void> {
    // The event is the last hour before the deadline, so an end-of-day deadline stays on its own date.
    const endDate = parseEndInstant(tender.closingDate);
    const event = {
      title: t('eventTitle', { title: localize(tender, 'title') }),
      notes: tender.reference,
      startDate: new Date(endDate.getTime() - HOUR_MS),
      endDate,
    };
    if (!(await calendar.openEventForm(event))) showToast(t('calendarFailed'), 'error');
  }

  return (
    <Button
      variant="secondary"
      icon={CalendarPlusIcon}
      label={t('addToCalendar')}
      onPress={openEventForm}
    />
  );
}
