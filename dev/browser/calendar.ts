import type { CalendarService } from '@raseef/mobile/src/services/calendar';
import { saveBlob } from './save-blob';

function formatTimestamp(instant: Date): string {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

/** Saves the event as an iCalendar file, which desktop calendars open as a form. */
export const browserCalendar: CalendarService = {
  async openEventForm({ title, notes, startDate, endDate }) {
    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Raseef//Preview//EN',
      'BEGIN:VEVENT',
      `UID:${crypto.randomUUID()}`,
      `DTSTAMP:${formatTimestamp(new Date())}`,
      `DTSTART:${formatTimestamp(startDate)}`,
      `DTEND:${formatTimestamp(endDate)}`,
      `SUMMARY:${escapeText(title)}`,
      `DESCRIPTION:${escapeText(notes)}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    saveBlob(new Blob([lines.join('\r\n')], { type: 'text/calendar' }), 'event.ics');
    return true;
  },
};
