import {
  findTripNotices,
  getItemAt,
  roundToMinutes,
  type RideProgress,
  type RideStop,
} from '@raseef/shared';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import TrainFrontIcon from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineBadge } from '../../../components/metro/LineBadge';
import { NoticeCard } from '../../../components/metro/NoticeCard';
import { useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Sheet } from '../../../components/ui/Sheet';
import { useUnitText } from '../../../i18n/unit-messages';
import { useBundle, useServiceState } from '../../../stores/hooks';
import { useRideText } from '../messages';
import { RideStopList } from './RideStopList';

interface RideSheetProps {
  stops: RideStop[];
  progress: RideProgress;
  instruction: string;
  onCorrect: (stopIndex: number) => void;
  onEnd: () => unknown;
  onClose: () => void;
}

const PHASES = {
  riding: { labelKey: 'nextStation', stopOffset: 1, tone: 'neutral', icon: TrainFrontIcon },
  approaching: { labelKey: 'nextStation', stopOffset: 1, tone: 'warning', icon: BellRingIcon },
  changing: { labelKey: 'changeAt', stopOffset: 0, tone: 'warning', icon: FootprintsIcon },
  arrived: { labelKey: 'arrived', stopOffset: 0, tone: 'primary', icon: CircleCheckIcon },
} as const;

export function RideSheet({
  stops,
  progress,
  instruction,
  onCorrect,
  onEnd,
  onClose,
}: RideSheetProps): ReactElement {
  const t = useRideText();
  const tUnit = useUnitText();
  const { getStationName } = useNetwork();
  const { phase, stopIndex, remainingStopCount, remainingMs } = progress;
  const legs = [...new Set(stops.slice(stopIndex).map((stop) => stop.leg))];
  const notices = findTripNotices(useBundle(), legs, useServiceState().activeNotices);
  const { labelKey, stopOffset, tone, icon } = PHASES[phase];

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <Button
          variant={phase === 'arrived' ? 'primary' : 'neutral'}
          label={t('endTrip')}
          onPress={onEnd}
        />
      }
    >
      <Card isRaised>
        <Row accessible testID="ride-position" gap="md">
          <View style={layoutStyles.fill}>
            <AppText variant="bodySmall" colour="textMuted">
              {t(labelKey)}
            </AppText>
            <AppText variant="hero" maxScale={1.4}>
              {getStationName(getItemAt(stops, stopIndex + stopOffset).stationId)}
            </AppText>
          </View>
          <LineBadge lineId={getItemAt(stops, stopIndex).leg.lineId} size={40} />
        </Row>
        <ProgressBar
          label={t('inProgress')}
          percent={Math.round((100 * stopIndex) / (stops.length - 1))}
        />
        {phase !== 'arrived' && (
          <Row wraps style={layoutStyles.spread}>
            <AppText variant="label">{t('stopsLeft', { count: remainingStopCount })}</AppText>
            <AppText variant="label" colour="primary">
              {tUnit('minutes', { count: Math.max(1, roundToMinutes(remainingMs)) })}
            </AppText>
          </Row>
        )}
        <Callout tone={tone} icon={icon} title={instruction} />
      </Card>
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      <AppText variant="caption" colour="textMuted">
        {t('estimate')}
      </AppText>
      <RideStopList stops={stops} stopIndex={stopIndex} onCorrect={onCorrect} />
    </Sheet>
  );
}
