import {
  findFareEGP,
  findMatchingPlans,
  getSubscriptionPlans,
  getTicketTiers,
  type Trip,
} from '@raseef/shared';
import type { ReactElement } from 'react';
import { useMetroText } from '../../../components/metro/messages';
import { RiderCategoryRow, useCategoryName } from '../../../components/metro/RiderCategoryRow';
import { Callout } from '../../../components/ui/Callout';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useFormatters } from '../../../i18n/format';
import { useBundle, useNow, useRiderCategory } from '../../../stores/hooks';
import { useZoneText } from '../messages';
import { PassOrTickets } from './PassOrTickets';

export function MatchingPlans({ trip }: { trip: Trip }): ReactElement {
  const t = useZoneText();
  const tMetro = useMetroText();
  const bundle = useBundle();
  const now = useNow();
  const category = useRiderCategory();
  const getCategoryName = useCategoryName();
  const { formatMoney } = useFormatters();

  const allPlans = getSubscriptionPlans(bundle, now);
  const ownPlans = allPlans.filter((plan) => plan.category === category);
  const hasOwnPlans = ownPlans.length > 0;
  const plans = findMatchingPlans(hasOwnPlans ? ownPlans : allPlans, trip.zones);
  const fareEGP = findFareEGP(getTicketTiers(bundle, category, now), trip.stationCount);

  return (
    <>
      <Section title={t('plans')}>
        <RowGroup>
          <RiderCategoryRow />
          {plans.map((plan) => (
            <ListRow
              key={plan.id}
              title={
                hasOwnPlans
                  ? tMetro(plan.period)
                  : `${tMetro(plan.period)} · ${getCategoryName(plan.category)}`
              }
              subtitle={tMetro('upToZones', { count: plan.zones })}
              value={formatMoney(plan.priceEGP)}
            />
          ))}
        </RowGroup>
        {plans.length === 0 && <Callout isAnnounced tone="warning" title={t('noPlan')} />}
      </Section>
      {hasOwnPlans && plans.length > 0 && fareEGP !== undefined && (
        <PassOrTickets plans={plans} fareEGP={fareEGP} />
      )}
    </>
  );
}
