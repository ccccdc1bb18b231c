import {
  formatCairoClockTime,
  getLegDurationMs,
  getLine,
  STANDARD_RIDER_CATEGORY,
  type Trip,
  type TripTiming,
} from '@raseef/shared';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import TicketIcon from 'lucide-react-native/icons/ticket';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineBadge } from '../../../components/metro/LineBadge';
import { useCategoryName } from '../../../components/metro/RiderCategoryRow';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, layoutStyles, Row } from '../../../components/ui/Layout';
import { useFormatters } from '../../../i18n/format';
import { useUnitText } from '../../../i18n/unit-messages';
import { useBundle, useRiderCategory } from '../../../stores/hooks';
import { radii, spacing } from '../../../theme/tokens';
import { useStartRide } from '../../ride';
import { useAdviceText } from '../advice-messages';
import { useChangesLabel } from '../hooks/use-directions';
import { useTripText } from '../messages';

interface TripSummaryProps {
  trip: Trip;
  timing: TripTiming;
  isUnconfirmedStepFree: boolean;
}

export function TripSummary({
  trip,
  timing,
  isUnconfirmedStepFree,
}: TripSummaryProps): ReactElement {
  const t = useTripText();
  const tAdvice = useAdviceText();
  const tUnit = useUnitText();
  const bundle = useBundle();
  const { formatMoney } = useFormatters();
  const describeChanges = useChangesLabel();
  const category = useRiderCategory();
  const getCategoryName = useCategoryName();
  const startRide = useStartRide();

  return (
    <Card isRaised>
      {isUnconfirmedStepFree && (
        <Badge tone="warning" icon={TriangleAlertIcon} label={tAdvice('notStepFree')} />
      )}
      <Column accessible testID="trip-summary">
        <Row wraps style={[layoutStyles.spread, layoutStyles.alignTop]}>
          <View style={layoutStyles.shrink}>
            <AppText variant="hero">{tUnit('minutes', { count: trip.minutes })}</AppText>
            {timing.kind !== 'missedConnection' && (
              <AppText variant="bodySmall" colour="textMuted">
                {t('arrival', { time: formatCairoClockTime(timing.arrivalAt) })}
              </AppText>
            )}
          </View>
          {trip.fareEGP !== undefined && (
            <AppText variant="title" colour="primary" style={styles.fare}>
              {formatMoney(trip.fareEGP)}
            </AppText>
          )}
        </Row>
        <Row wraps gap="xs">
          <Badge tone="neutral" label={tUnit('stops', { count: trip.stationCount })} />
          <Badge tone="neutral" label={describeChanges(trip)} />
          <Badge tone="neutral" label={tUnit('zones', { count: trip.zones })} />
          {category !== STANDARD_RIDER_CATEGORY && (
            <Badge icon={TicketIcon} label={getCategoryName(category)} />
          )}
        </Row>
      </Column>
      <Row aria-hidden gap="xs">
        {trip.legs.map((leg, index) => (
          <View
            key={index}
            style={[
              styles.legBar,
              {
                flexGrow: getLegDurationMs(bundle, leg),
                backgroundColor: getLine(bundle, leg.lineId).colour,
              },
            ]}
          >
            <LineBadge lineId={leg.lineId} size={24} />
          </View>
        ))}
      </Row>
      <Button icon={NavigationIcon} label={t('startTrip')} onPress={() => startRide(trip.legs)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fare: { paddingTop: spacing.xs },
  legBar: { alignItems: 'center', borderRadius: radii.pill },
});
