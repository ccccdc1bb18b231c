import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NOTICE_APPEARANCE, useNoticeEnd } from '../../../components/metro/NoticeCard';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useFormatters } from '../../../i18n/format';
import { useServiceState } from '../../../stores/hooks';
import { ServiceStatusRow } from './ServiceStatusRow';

export function HomeNotices(): ReactElement {
  const { localize } = useFormatters();
  const describeEnd = useNoticeEnd();
  return (
    <RowGroup>
      {useServiceState().activeNotices.map((notice) => (
        <ListRow
          key={notice.id}
          {...NOTICE_APPEARANCE[notice.kind]}
          title={localize(notice, 'title')}
          subtitle={describeEnd(notice)}
          onPress={() => router.push('/notices')}
        />
      ))}
      <ServiceStatusRow />
    </RowGroup>
  );
}
