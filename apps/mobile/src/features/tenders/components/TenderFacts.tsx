import {
  DAY_MS,
  getTenderRemainingMs,
  getTenderStatus,
  hasTimeOfDay,
  HOUR_MS,
  type Tender,
  type TenderStatus,
} from '@raseef/shared';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Divider } from '../../../components/ui/Card';
import { Column, layoutStyles, Row } from '../../../components/ui/Layout';
import { isolateText } from '../../../i18n/direction';
import { useFormatters } from '../../../i18n/format';
import { useNow } from '../../../stores/hooks';
import type { Tone } from '../../../theme/tokens';
import { useTenderText } from '../messages';

const STATUS_TONES: Record<TenderStatus, Tone> = {
  open: 'primary',
  closed: 'neutral',
  awarded: 'info',
};
const CLOSING_SOON_MS = 3 * DAY_MS;

/** The status, title, reference, deadline and price, shared by the list and the detail screen. */
export function TenderFacts({
  tender,
  isHeading = false,
}: {
  tender: Tender;
  isHeading?: boolean;
}): ReactElement {
  const t = useTenderText();
  const now = useNow();
  const { localize, formatIsoDate, formatMoney } = useFormatters();
  const status = getTenderStatus(tender, now);
  const remainingMs = getTenderRemainingMs(tender, now);
  const closingDate = formatIsoDate(tender.closingDate);

  function formatTimeLeft(): string {
    if (remainingMs >= DAY_MS) return t('daysLeft', { count: Math.floor(remainingMs / DAY_MS) });
    return remainingMs >= HOUR_MS
      ? t('hoursLeft', { count: Math.floor(remainingMs / HOUR_MS) })
      : t('underAnHourLeft');
  }

  return (
    <Column gap="sm">
      <Row wraps gap="xs">
        <Badge tone={STATUS_TONES[status]} label={t(status)} />
        {status === 'open' && (
          <Badge
            tone={remainingMs < CLOSING_SOON_MS ? 'warning' : 'neutral'}
            icon={ClockIcon}
            label={formatTimeLeft()}
          />
        )}
      </Row>
      <View>
        <AppText variant={isHeading ? 'section' : 'card'} headingLevel={isHeading ? 2 : undefined}>
          {localize(tender, 'title')}
        </AppText>
        <AppText variant="bodySmall" colour="textMuted" selectable={isHeading}>
          {isolateText(tender.reference)}
        </AppText>
      </View>
      <Divider />
      <Row wraps style={[layoutStyles.spread, layoutStyles.alignTop]}>
        <Fact
          label={t('closingDate')}
          value={
            hasTimeOfDay(tender.closingDate) ? closingDate : t('endOfDay', { date: closingDate })
          }
        />
        <Fact label={t('documentPrice')} value={formatMoney(tender.documentPriceEGP)} />
      </Row>
    </Column>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={layoutStyles.shrink}>
      <AppText variant="caption" colour="textMuted">
        {label}
      </AppText>
      <AppText variant="captionStrong">{value}</AppText>
    </View>
  );
}
