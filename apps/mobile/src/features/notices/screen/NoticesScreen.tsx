import type { ReactElement } from 'react';
import { CheckNowRow } from '../../../components/content/CheckNowRow';
import { NoticeCard } from '../../../components/metro/NoticeCard';
import { RowGroup } from '../../../components/ui/Card';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { useServiceState } from '../../../stores/hooks';
import { ServiceStatusRow } from '../components/ServiceStatusRow';
import { useNoticeText } from '../messages';

export function NoticesScreen(): ReactElement {
  const t = useNoticeText();
  const { activeNotices, plannedNotices } = useServiceState();
  return (
    <Screen title={t('title')}>
      <RowGroup>
        <ServiceStatusRow isStatic />
        <CheckNowRow />
      </RowGroup>
      {activeNotices.length > 0 && (
        <Section title={t('current')}>
          {activeNotices.map((notice) => (
            <NoticeCard key={notice.id} notice={notice} />
          ))}
        </Section>
      )}
      {plannedNotices.length > 0 && (
        <Section title={t('planned')}>
          {plannedNotices.map((notice) => (
            <NoticeCard key={notice.id} notice={notice} isPlanned />
          ))}
        </Section>
      )}
    </Screen>
  );
}
