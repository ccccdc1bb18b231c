import { Button } from '@mantine/core';
import { getLocalized, HOUR_MS, parseEndInstant, type Notice } from '@raseef/shared';
import {
  endNotice,
  formatReadableDate,
  getNoticePhase,
  type NoticePhase,
} from '@raseef/shared/publishing';
import type { ReactElement } from 'react';
import { getServerTime } from '../../api/server-clock';
import { EditLink, RemoveButton, Row } from '../../components/Row';
import { IconTile, Tag, type Tone } from '../../components/tone';
import { useLocale } from '../../i18n/i18n';
import { NOTICE_STYLES } from './notice-styles';

interface NoticeRowProps {
  notice: Notice;
  /** Null removes the notice. */
  onReplace: (notice: Notice | null) => void;
}

const PHASE_TONES: Record<NoticePhase, Tone> = {
  active: 'danger',
  planned: 'warning',
  ended: 'neutral',
};

function addHour(isoText: string): string {
  return new Date(parseEndInstant(isoText).getTime() + HOUR_MS).toISOString();
}

export function NoticeRow({ notice, onReplace }: NoticeRowProps): ReactElement {
  const { t, language } = useLocale();
  const { startsAt, endsAt } = notice;
  const phase = getNoticePhase(notice, getServerTime());
  const { icon, tone } = NOTICE_STYLES[notice.kind];
  const [start, end] = [startsAt, endsAt].map(
    (isoText) => isoText && formatReadableDate(isoText, language),
  );
  return (
    <Row
      leading={<IconTile icon={icon} tone={phase === 'ended' ? 'neutral' : tone} />}
      title={getLocalized(notice, 'title', language)}
      details={
        <>
          <Tag tone={PHASE_TONES[phase]}>{t(`notices.phase.${phase}`)}</Tag>
          {t(end ? 'notices.period' : 'notices.openPeriod', { start, end })}
        </>
      }
      actions={
        <>
          {phase === 'active' && endsAt && (
            <Button
              variant="subtle"
              px="xs"
              onClick={() => onReplace({ ...notice, endsAt: addHour(endsAt) })}
            >
              {t('notices.extend')}
            </Button>
          )}
          <EditLink recordId={notice.id} />
          {phase === 'active' ? (
            <Button onClick={() => onReplace(endNotice(notice, getServerTime()))}>
              {t('notices.end')}
            </Button>
          ) : (
            <RemoveButton onClick={() => onReplace(null)} />
          )}
        </>
      }
    />
  );
}
