import { findContacts, type TenantKind } from '@raseef/shared';
import type { LucideIcon } from 'lucide-react-native';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { ChannelList } from '../../../components/content/ChannelList';
import { GuideList } from '../../../components/content/GuideList';
import { StationPlaceCard } from '../../../components/metro/StationPlaceCard';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { Deferred } from '../../../components/ui/Deferred';
import { ItemList } from '../../../components/ui/ItemList';
import { Column } from '../../../components/ui/Layout';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { Section } from '../../../components/ui/Section';
import { useFormatters } from '../../../i18n/format';
import { useSectionText } from '../../../i18n/section-messages';
import { useBundle } from '../../../stores/hooks';
import { useBusinessText } from '../messages';

function BusinessScreen({ kind, icon }: { kind: TenantKind; icon: LucideIcon }): ReactElement {
  const t = useBusinessText();
  const tSection = useSectionText();
  const bundle = useBundle();
  const { localize } = useFormatters();
  const contacts = findContacts(bundle, 'marketing');

  return (
    <ScreenFrame title={tSection(kind)}>
      <ItemList
        header={
          <Column gap="gutter">
            <GuideList topic={kind} icon={icon} />
            {contacts.length > 0 && (
              <Section title={t('contact')}>
                <Deferred>
                  <ChannelList channels={contacts} />
                </Deferred>
              </Section>
            )}
            <AppText variant="section" headingLevel={2}>
              {t(kind)}
            </AppText>
          </Column>
        }
        items={bundle.tenants.filter((tenant) => (tenant.kind ?? kind) === kind)}
        getKey={(tenant) => tenant.id}
        renderItem={(tenant) => (
          <StationPlaceCard
            title={localize(tenant, 'company')}
            subtitle={localize(tenant, 'activity')}
            stationId={tenant.stationId}
          />
        )}
        empty={<Callout tone="neutral" title={t('noTenants')} />}
      />
    </ScreenFrame>
  );
}

export function CommercialScreen(): ReactElement {
  return <BusinessScreen kind="commercial" icon={StoreIcon} />;
}

export function AdvertisingScreen(): ReactElement {
  return <BusinessScreen kind="advertising" icon={MegaphoneIcon} />;
}
