import { Group, Stack, Title } from '@mantine/core';
import type { Bundle, Notice, NoticeKind } from '@raseef/shared';
import { getNoticePhase, PART_LABELS, type NoticePhase } from '@raseef/shared/publishing';
import { useQuery } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { contentQuery } from '../../api/queries';
import { getServerTime } from '../../api/server-clock';
import { Page } from '../../components/Page';
import { EmptyState, QueryState } from '../../components/states';
import { IconTile } from '../../components/tone';
import { useLocale } from '../../i18n/i18n';
import { ReviewDialog } from '../review/ReviewDialog';
import { useReview } from '../review/use-review';
import { NOTICE_STYLES } from './notice-styles';
import { NoticeRow } from './NoticeRow';

const PHASE_ORDER: NoticePhase[] = ['active', 'planned', 'ended'];

function sortByPhase(notices: Notice[], now: Date): Notice[] {
  return PHASE_ORDER.flatMap((phase) =>
    notices.filter((notice) => getNoticePhase(notice, now) === phase),
  );
}

export function NoticesPage(): ReactElement {
  const { t, language } = useLocale();
  const query = useQuery(contentQuery);
  const review = useReview('/notices');

  function renderNotices({ notices, bundleVersion }: Bundle): ReactElement {
    if (notices.length === 0) return <EmptyState icon={CircleCheck} text={t('notices.empty')} />;
    const change = { kind: 'record', collection: 'notices', baseVersion: bundleVersion } as const;
    return (
      <ul className="card rows">
        {sortByPhase(notices, getServerTime()).map((notice) => (
          <NoticeRow
            key={notice.id}
            notice={notice}
            onReplace={(record) => review.openChange({ ...change, key: notice.id, record })}
          />
        ))}
      </ul>
    );
  }

  return (
    <Page title={PART_LABELS.notices[language]} intro={t('notices.intro')}>
      <Stack className="card">
        <Title order={2}>{t('notices.question')}</Title>
        <Group gap="sm" align="stretch">
          {(Object.keys(NOTICE_STYLES) as NoticeKind[]).map((kind) => (
            <Link key={kind} to={`new?kind=${kind}`} className="action-tile">
              <IconTile {...NOTICE_STYLES[kind]} />
              {t(`notices.post.${kind}`)}
            </Link>
          ))}
        </Group>
      </Stack>
      <Title order={2} mt="xs">
        {t('notices.listTitle')}
      </Title>
      <QueryState query={query}>{renderNotices}</QueryState>
      <ReviewDialog review={review} />
    </Page>
  );
}
