import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useCommonText } from '../../i18n/common-messages';
import { useManualRefresh } from '../ui/ContentRefreshControl';
import { ListRow } from '../ui/ListRow';

export function CheckNowRow({ subtitle }: { subtitle?: string }): ReactElement {
  const t = useCommonText();
  const { isRefreshing, refresh } = useManualRefresh();
  return (
    <ListRow
      icon={RefreshCwIcon}
      title={t(isRefreshing ? 'checking' : 'checkNow')}
      subtitle={subtitle}
      indicator={null}
      onPress={refresh}
    />
  );
}
