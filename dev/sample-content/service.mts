import type { Notice, ServiceHours } from '@raseef/shared';
import { formatRelativeDate } from './dates.mjs';

/** Neither notice affects a trip that the tests or the README use. */
export function createNotices(now: Date): Notice[] {
  return [
    {
      id: 'khalafawy-elevator',
      kind: 'elevatorOut',
      title: 'Elevator out of service at Khalafawy',
      titleAr: 'مصعد محطة الخلفاوي خارج الخدمة',
      body: 'The elevator is being repaired. For a step-free trip, use Mezallat or St. Teresa.',
      bodyAr: 'يجري إصلاح المصعد. لرحلة بلا سلالم استخدم محطة المظلات أو سانت تريزا.',
      lineId: 'line-2',
      stationIds: ['khalafawy'],
      startsAt: formatRelativeDate(now, -1),
      endsAt: formatRelativeDate(now, 6),
    },
    {
      id: 'el-marg-track-renewal',
      kind: 'sectionClosed',
      title: 'No trains between Ezbet El-Nakhl and New El-Marg',
      titleAr: 'توقف القطارات بين عزبة النخل والمرج الجديدة',
      body: 'Line 1 trains start and end at Ezbet El-Nakhl for two days while the track is renewed.',
      bodyAr: 'تبدأ رحلات الخط الأول وتنتهي في عزبة النخل لمدة يومين بسبب تجديد القضبان.',
      lineId: 'line-1',
      stationIds: ['ezbet-el-nakhl', 'new-el-marg'],
      startsAt: formatRelativeDate(now, 9),
      endsAt: formatRelativeDate(now, 10),
    },
  ];
}

export function createRamadanHours(usualHours: ServiceHours[], now: Date): ServiceHours[] {
  return usualHours.map((hours) => ({
    ...hours,
    id: `ramadan-${hours.id}`,
    lastDeparture: '01:00',
    validFrom: formatRelativeDate(now, 31),
    validUntil: formatRelativeDate(now, 59),
    label: 'Ramadan hours',
    labelAr: 'مواعيد رمضان',
  }));
}
