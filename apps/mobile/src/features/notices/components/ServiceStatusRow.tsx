import { MINUTE_MS } from '@raseef/shared';
import { router } from 'expo-router';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/ui/ListRow';
import { useCommonText } from '../../../i18n/common-messages';
import { useFormatters } from '../../../i18n/format';
import { preventLineBreaks } from '../../../i18n/line-breaks';
import { useContentAgeMs, useServiceState } from '../../../stores/hooks';
import { useNoticeText } from '../messages';

/** Three missed checks. After that the app no longer claims that service is normal. */
const MAX_CURRENT_AGE_MS = 10 * MINUTE_MS;

/** The state of service and when it was last checked. Opens the notices unless `isStatic`. */
export const ServiceStatusRow = memo(function ServiceStatusRow({
  isStatic = false,
}: {
  isStatic?: boolean;
}): ReactElement {
  const t = useNoticeText();
  const tCommon = useCommonText();
  const { formatAge } = useFormatters();
  const { activeNotices, plannedNotices } = useServiceState();
  const ageMs = useContentAgeMs();

  function getStatus(): Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
    if (activeNotices.length > 0)
      return {
        title: t('activeCount', { count: activeNotices.length }),
        icon: BellRingIcon,
        tone: 'neutral',
      };
    if (ageMs > MAX_CURRENT_AGE_MS)
      return { title: t('unknown'), icon: CloudOffIcon, tone: 'neutral' };
    return { title: t('normal'), icon: CircleCheckIcon };
  }

  const details = [tCommon('lastChecked', { age: formatAge(ageMs) })];
  if (plannedNotices.length > 0)
    details.push(preventLineBreaks(t('plannedCount', { count: plannedNotices.length })));
  return (
    <ListRow
      {...getStatus()}
      subtitle={details.join(' · ')}
      onPress={isStatic ? undefined : () => router.push('/notices')}
    />
  );
});
