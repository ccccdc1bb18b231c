import { Button } from '@mantine/core';
import type { ReleaseEntry } from '@raseef/shared/publishing';
import { useInfiniteQuery } from '@tanstack/react-query';
import { History } from 'lucide-react';
import type { ReactElement } from 'react';
import { historyQuery } from '../../api/queries';
import { Page } from '../../components/Page';
import { EmptyState, QueryState } from '../../components/states';
import { useLocale } from '../../i18n/i18n';
import { ReviewDialog } from '../review/ReviewDialog';
import { useReview } from '../review/use-review';
import { ReleaseRow } from './ReleaseRow';

export function HistoryPage(): ReactElement {
  const { t } = useLocale();
  const query = useInfiniteQuery(historyQuery);
  const review = useReview('/history');

  function renderReleases(releases: ReleaseEntry[]): ReactElement {
    const baseVersion = releases[0]?.version;
    if (baseVersion === undefined) return <EmptyState icon={History} text={t('history.empty')} />;
    return (
      <ul className="card rows">
        {releases.map((release) => (
          <ReleaseRow
            key={release.version}
            release={release}
            isCurrent={release.version === baseVersion}
            onRestore={() =>
              review.openChange({ kind: 'restore', baseVersion, version: release.version })
            }
          />
        ))}
      </ul>
    );
  }

  return (
    <Page title={t('history.title')} intro={t('history.intro')}>
      <QueryState query={query}>
        {({ pages }) => renderReleases(pages.flatMap((page) => page.releases))}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="light"
          mx="auto"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {t('history.older')}
        </Button>
      )}
      <ReviewDialog review={review} />
    </Page>
  );
}
