import type { Office } from '@raseef/shared';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { GuideList } from '../../../components/content/GuideList';
import { StationPlaceCard } from '../../../components/metro/StationPlaceCard';
import { NothingPublished } from '../../../components/ui/EmptyState';
import { ItemList } from '../../../components/ui/ItemList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs';
import { useFormatters } from '../../../i18n/format';
import { useSectionText } from '../../../i18n/section-messages';
import { useBundle } from '../../../stores/hooks';
import { PricesTab } from '../components/PricesTab';
import { useSubscriptionText } from '../messages';

const TABS = ['prices', 'offices', 'smartCard', 'wallet'] as const;

export function SubscriptionsScreen(): ReactElement {
  const t = useSubscriptionText();
  const title = useSectionText()('subscriptions');
  const { offices } = useBundle();
  const [tab, setTab] = useState<(typeof TABS)[number]>('prices');

  // One list serves every tab, so the tabs keep their position and the screen reader's focus.
  const contentWithoutItems = {
    prices: <PricesTab />,
    offices: <NothingPublished icon={CreditCardIcon} />,
    smartCard: <GuideList topic="smartCard" icon={CreditCardIcon} />,
    wallet: <GuideList topic="wallet" icon={WalletIcon} />,
  };
  return (
    <ScreenFrame title={title}>
      <ItemList
        header={
          <SegmentedTabs
            label={title}
            choices={TABS.map((value) => ({ value, label: t(value) }))}
            value={tab}
            onChange={setTab}
          />
        }
        items={tab === 'offices' ? offices : []}
        getKey={(office) => office.id}
        renderItem={(office) => <OfficeRow office={office} />}
        empty={contentWithoutItems[tab]}
      />
    </ScreenFrame>
  );
}

function OfficeRow({ office }: { office: Office }): ReactElement {
  const { localize } = useFormatters();
  return (
    <StationPlaceCard
      title={localize(office, 'name')}
      subtitle={localize(office, 'hours')}
      stationId={office.stationId}
    />
  );
}
