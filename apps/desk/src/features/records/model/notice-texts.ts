import type { Bundle, Notice, NoticeKind } from '@raseef/shared';
import { editNotice } from '@raseef/shared/publishing';
import { splitLines, type FormValues } from './form-values';

export type NoticeScope = Partial<Pick<Notice, 'kind' | 'lineId' | 'stationIds'>>;

/** Applies `scope` to the inputs of a notice, with its suggested line and titles. */
export function applyNoticeScope(
  texts: FormValues['texts'],
  scope: NoticeScope,
  bundle: Bundle,
): FormValues['texts'] {
  const draft = {
    kind: texts.kind as NoticeKind,
    stationIds: splitLines(texts.stationIds),
    lineId: texts.lineId || undefined,
    title: texts.title || undefined,
    titleAr: texts.titleAr || undefined,
  };
  const {
    kind,
    stationIds,
    lineId = '',
    title = '',
    titleAr = '',
  } = editNotice(draft, scope, bundle);
  return { ...texts, kind, stationIds: stationIds.join('\n'), lineId, title, titleAr };
}
