import type { Bundle, Notice } from '../../bundle';
import { parseEndInstant, parseStartInstant } from '../../time';
import { createText, joinList, type LocalizedText } from '../wording/localized-text';
import { getReferenceName } from '../wording/record-label';

export type NoticePhase = 'active' | 'planned' | 'ended';

export function getNoticePhase({ startsAt, endsAt }: Notice, now: Date): NoticePhase {
  if (endsAt !== undefined && parseEndInstant(endsAt) <= now) return 'ended';
  return parseStartInstant(startsAt) > now ? 'planned' : 'active';
}

/** An active notice ends at `now`. Any other gives null, which removes it. */
export function endNotice(notice: Notice, now: Date): Notice | null {
  return getNoticePhase(notice, now) === 'active' ? { ...notice, endsAt: now.toISOString() } : null;
}

/** A title in both languages, so that an urgent notice needs no writing. */
export function suggestNoticeTitle(
  { kind, lineId, stationIds }: Pick<Notice, 'kind' | 'lineId' | 'stationIds'>,
  bundle: Bundle,
): LocalizedText | undefined {
  const [en = [], ar = []] = (['en', 'ar'] as const).map((language) =>
    stationIds.map((id) => getReferenceName(bundle, 'stations', id, language)),
  );
  const names = { en: joinList(en, 'en'), ar: joinList(ar, 'ar') };
  const line = createText((language) => getReferenceName(bundle, 'lines', lineId ?? '', language));

  if (kind === 'delay') {
    if (lineId) return { en: `Delays on ${line.en}`, ar: `تأخير على ${line.ar}` };
    if (stationIds.length > 0) return { en: `Delays at ${names.en}`, ar: `تأخير في ${names.ar}` };
    return { en: 'Delays on all lines', ar: 'تأخير على جميع الخطوط' };
  }
  if (kind === 'info' || stationIds.length === 0) return undefined;
  if (kind === 'elevatorOut') {
    return { en: `Elevator out of service at ${names.en}`, ar: `المصعد معطّل في ${names.ar}` };
  }
  if (kind === 'sectionClosed') {
    return {
      en: `No trains between ${en.join(' and ')}`,
      ar: `توقف القطارات بين ${ar.join(' و')}`,
    };
  }
  if (stationIds.length === 1) {
    return { en: `${names.en} station is closed`, ar: `محطة ${names.ar} مغلقة` };
  }
  return { en: `Stations closed: ${names.en}`, ar: `المحطات المغلقة: ${names.ar}` };
}
