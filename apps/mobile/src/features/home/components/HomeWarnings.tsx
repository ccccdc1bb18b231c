import { DAY_MS } from '@raseef/shared';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { useCommonText } from '../../../i18n/common-messages';
import { useFormatters } from '../../../i18n/format';
import { useContentAgeMs, useStores } from '../../../stores/hooks';
import { loadStores } from '../../../stores/stores';
import { useHomeText } from '../messages';

const STALE_AGE_MS = 7 * DAY_MS;

export function StaleContentWarning(): ReactElement | null {
  const t = useHomeText();
  const { formatAge } = useFormatters();
  const ageMs = useContentAgeMs();
  if (ageMs <= STALE_AGE_MS) return null;
  return (
    <Callout
      tone="warning"
      title={t('staleTitle')}
      body={t('staleHint', { age: formatAge(ageMs) })}
    />
  );
}

export function UnreadRecordsWarning(): ReactElement | null {
  const t = useHomeText();
  const tCommon = useCommonText();
  const stores = useStores();
  if (!useStore(stores.storageStatus, (state) => state.hasUnreadStores)) return null;
  return (
    <Callout isAnnounced tone="warning" title={t('unreadTitle')} body={t('unreadHint')}>
      <Button variant="secondary" label={tCommon('retry')} onPress={() => loadStores(stores)} />
    </Callout>
  );
}
