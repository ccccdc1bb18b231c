import type { Bundle, Notice } from '../../bundle';
import { parseEndInstant, parseStartInstant } from '../../time';
import { createText, joinList, type LocalizedText } from '../wording/localized-text';
import { getReferenceName } from '../wording/record-label';

export type NoticePhase = 'active' | 'planned' | 'ended';

export type NoticeDraft = Pick<Notice, 'kind' | 'stationIds'> & Partial<Notice>;

export function getNoticePhase({ startsAt, endsAt }: Notice, now: Date): NoticePhase {
  if (endsAt !== undefined && parseEndInstant(endsAt) <= now) return 'ended';
  return parseStartInstant(startsAt) > now ? 'planned' : 'active';
}

/** An active notice ends at `now`. A planned one gives null, which removes it. */
export function endNotice(notice: Notice, now: Date): Notice | null {
  const phase = getNoticePhase(notice, now);
  if (phase === 'planned') return null;
  return phase === 'active' ? { ...notice, endsAt: now.toISOString() } : notice;
}

/** A title in both languages, so that an urgent notice needs no writing. */
export function suggestNoticeTitle(
  { kind, lineId, stationIds }: NoticeDraft,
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

/** The line of a closed section, if only one line has its stations. */
function suggestLineId({ kind, stationIds }: NoticeDraft, bundle: Bundle): string | undefined {
  const lines = bundle.lines.filter((line) =>
    stationIds.every((id) => line.stationIds.includes(id)),
  );
  return kind === 'sectionClosed' && lines.length === 1 ? lines[0]?.id : undefined;
}

/** Applies `edits`, and updates the suggested line and titles unless an editor replaced them. */
export function editNotice(
  notice: NoticeDraft,
  edits: Partial<Notice>,
  bundle: Bundle,
): NoticeDraft {
  const suggestions: Partial<Notice> = {};
  if (notice.lineId === suggestLineId(notice, bundle)) {
    suggestions.lineId = suggestLineId({ ...notice, ...edits }, bundle);
  }
  const previousTitle = suggestNoticeTitle(notice, bundle);
  const title = suggestNoticeTitle({ ...notice, ...suggestions, ...edits }, bundle);
  if (notice.title === previousTitle?.en) suggestions.title = title?.en;
  if (notice.titleAr === previousTitle?.ar) suggestions.titleAr = title?.ar;
  return { ...notice, ...suggestions, ...edits };
}

/** A new notice with `fields`, and with suggestions for its line and titles. */
export function draftNotice(fields: Partial<Notice>, bundle: Bundle): NoticeDraft {
  return editNotice({ kind: 'info', stationIds: [] }, fields, bundle);
}
