import {
  getItemAt,
  getPosterStationCount,
  getSubscriptionPlans,
  getTicketTiers,
  groupItems,
  PLAN_PERIODS,
  STANDARD_RIDER_CATEGORY,
  type SubscriptionPlan,
  type TicketTier,
} from '@raseef/shared';
import { router } from 'expo-router';
import LayersIcon from 'lucide-react-native/icons/layers';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useMetroText } from '../../../components/metro/messages';
import { RiderCategoryRow, useCategoryName } from '../../../components/metro/RiderCategoryRow';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Deferred } from '../../../components/ui/Deferred';
import { NothingPublished } from '../../../components/ui/EmptyState';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useBundle, useNow, useRiderCategory } from '../../../stores/hooks';
import { useSubscriptionText } from '../messages';
import { PriceTable } from './PriceTable';

export function PricesTab(): ReactElement {
  const t = useSubscriptionText();
  const bundle = useBundle();
  const now = useNow();
  const category = useRiderCategory();
  const tiers = getTicketTiers(bundle, category, now);
  const plansByCategory = groupItems(getSubscriptionPlans(bundle, now), (plan) => plan.category);
  if (bundle.ticketTiers.length === 0 && plansByCategory.size === 0)
    return <NothingPublished icon={TicketIcon} />;

  const ownPlans = plansByCategory.get(category);
  return (
    <Column gap="gutter">
      <Card isFlush>
        <RiderCategoryRow />
      </Card>
      {tiers.length > 0 && <TicketTable tiers={tiers} category={category} />}
      {plansByCategory.size > 0 && (
        <Deferred>
          <Section title={t('plans')}>
            {!ownPlans && category !== STANDARD_RIDER_CATEGORY && (
              <AppText variant="caption" colour="textMuted">
                {t('noOwnPlans')}
              </AppText>
            )}
            {(ownPlans ? [ownPlans] : [...plansByCategory.values()]).map((plans) => (
              <PlanTable key={getItemAt(plans, 0).id} plans={plans} />
            ))}
            <Card isFlush>
              <ListRow
                icon={LayersIcon}
                title={t('countZones')}
                subtitle={t('countZonesHint')}
                onPress={() => router.push('/zones')}
              />
            </Card>
          </Section>
        </Deferred>
      )}
    </Column>
  );
}

function TicketTable({ tiers, category }: { tiers: TicketTier[]; category: string }): ReactElement {
  const t = useSubscriptionText();
  const paysStandardFare = category !== (getItemAt(tiers, 0).category ?? STANDARD_RIDER_CATEGORY);
  const rows = tiers.map(({ maxStations, priceEGP }) => ({
    title: t('upToStops', { count: maxStations }),
    note: t('posterStations', { count: getPosterStationCount(maxStations) }),
    pricesEGP: [priceEGP],
  }));
  return (
    <Section title={t('tickets')}>
      {paysStandardFare && (
        <AppText variant="caption" colour="textMuted">
          {t('standardFareNote')}
        </AppText>
      )}
      <PriceTable
        label={t('tickets')}
        rowHeading={t('tripLength')}
        priceHeadings={[t('price')]}
        rows={rows}
      />
      <AppText variant="caption" colour="textMuted">
        {t('posterNote')}
      </AppText>
    </Section>
  );
}

/** `plans` all belong to one category. */
function PlanTable({ plans }: { plans: SubscriptionPlan[] }): ReactElement {
  const tMetro = useMetroText();
  const categoryName = useCategoryName()(getItemAt(plans, 0).category);
  const periods = PLAN_PERIODS.filter((period) => plans.some((plan) => plan.period === period));
  const rows = [...groupItems(plans, (plan) => plan.zones)]
    .sort(([leftZones], [rightZones]) => leftZones - rightZones)
    .map(([zones, zonePlans]) => ({
      title: tMetro('upToZones', { count: zones }),
      pricesEGP: periods.map(
        (period) => zonePlans.find((plan) => plan.period === period)?.priceEGP,
      ),
    }));
  return (
    <PriceTable
      label={categoryName}
      rowHeading={categoryName}
      priceHeadings={periods.map((period) => tMetro(period))}
      rows={rows}
    />
  );
}
