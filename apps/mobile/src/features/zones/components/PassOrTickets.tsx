import {
  comparePassWithTickets,
  PLAN_PERIODS,
  type PassComparison,
  type SubscriptionPlan,
} from '@raseef/shared';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { Section } from '../../../components/ui/Section';
import { useAnnouncement } from '../../../components/ui/use-announcement';
import { useFormatters } from '../../../i18n/format';
import { useZoneText } from '../messages';

/** There and back on five days. */
const DEFAULT_RIDES_PER_WEEK = 10;
const MAX_RIDES_PER_WEEK = 50;

/** `plans` is sorted cheapest first. */
export function PassOrTickets({
  plans,
  fareEGP,
}: {
  plans: SubscriptionPlan[];
  fareEGP: number;
}): ReactElement {
  const t = useZoneText();
  const [ridesPerWeek, setRidesPerWeek] = useState(DEFAULT_RIDES_PER_WEEK);
  const cheapestPlans = PLAN_PERIODS.flatMap(
    (period) => plans.find((plan) => plan.period === period) ?? [],
  );
  const ridesText = t('ridesPerWeek', { count: ridesPerWeek });
  useAnnouncement(ridesText);

  return (
    <Section title={t('comparison')}>
      <Card>
        <Row>
          <IconButton
            icon={MinusIcon}
            label={t('fewerRides')}
            disabled={ridesPerWeek === 1}
            onPress={() => setRidesPerWeek(ridesPerWeek - 1)}
          />
          <AppText variant="card" align="center" style={layoutStyles.fill}>
            {ridesText}
          </AppText>
          <IconButton
            icon={PlusIcon}
            label={t('moreRides')}
            disabled={ridesPerWeek === MAX_RIDES_PER_WEEK}
            onPress={() => setRidesPerWeek(ridesPerWeek + 1)}
          />
        </Row>
        <AppText variant="caption" colour="textMuted" align="center">
          {t('ridesHint')}
        </AppText>
      </Card>
      {cheapestPlans.map((plan) => (
        <ComparisonCallout
          key={plan.id}
          comparison={comparePassWithTickets(plan, fareEGP, ridesPerWeek)}
        />
      ))}
    </Section>
  );
}

function ComparisonCallout({ comparison }: { comparison: PassComparison }): ReactElement {
  const t = useZoneText();
  const { formatMoney } = useFormatters();
  const { plan, rideCount, ticketsCostEGP, savingEGP, breakEvenRidesPerWeek } = comparison;
  const isPassCheaper = savingEGP > 0;
  const title =
    savingEGP === 0
      ? t(`${plan.period}Equal`)
      : t(`${plan.period}${isPassCheaper ? 'Saves' : 'Costs'}`, {
          amount: formatMoney(Math.abs(savingEGP)),
        });
  const sentences = [
    t('costs', {
      count: rideCount,
      tickets: formatMoney(ticketsCostEGP),
      pass: formatMoney(plan.priceEGP),
    }),
  ];
  if (breakEvenRidesPerWeek !== undefined)
    sentences.push(t('breakEven', { count: breakEvenRidesPerWeek }));
  return (
    <Callout
      isAnnounced
      tone={isPassCheaper ? 'primary' : 'neutral'}
      icon={isPassCheaper ? CreditCardIcon : TicketIcon}
      title={title}
      body={sentences.join(' ')}
    />
  );
}
