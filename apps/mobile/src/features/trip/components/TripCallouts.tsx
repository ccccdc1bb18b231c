import {
  formatCairoClockTime,
  getChangeStationIds,
  getItemAt,
  type StepFreeAdvice,
  type Trip,
  type TripTiming,
} from '@raseef/shared';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import MoonIcon from 'lucide-react-native/icons/moon';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useNetwork } from '../../../components/metro/use-network';
import { Callout } from '../../../components/ui/Callout';
import { useUnitText } from '../../../i18n/unit-messages';
import { useAdviceText } from '../advice-messages';

function useDurationComparison(): (trip: Trip, usualTrip: Trip) => string {
  const t = useAdviceText();
  const tUnit = useUnitText();
  return (trip, usualTrip) =>
    t('durationComparison', {
      duration: tUnit('minutes', { count: trip.minutes }),
      usualDuration: tUnit('minutes', { count: usualTrip.minutes }),
    });
}

export function RerouteCallout({ trip, usualTrip }: { trip: Trip; usualTrip: Trip }): ReactElement {
  const t = useAdviceText();
  const { formatStationList } = useNetwork();
  const compareDurations = useDurationComparison();
  const sentences = [compareDurations(trip, usualTrip)];
  const changeIds = getChangeStationIds(trip.legs);
  if (changeIds.some((id) => !getChangeStationIds(usualTrip.legs).includes(id))) {
    sentences.unshift(t('reroutedChange', { stations: formatStationList(changeIds) }));
  }
  return (
    <Callout
      isAnnounced
      tone="warning"
      icon={RouteIcon}
      title={t('rerouted')}
      body={sentences.join(' ')}
    />
  );
}

export function StepFreeCallout({
  advice,
  trip,
}: {
  advice: StepFreeAdvice;
  trip: Trip;
}): ReactElement {
  const t = useAdviceText();
  const { getStationName } = useNetwork();
  const compareDurations = useDurationComparison();
  const reasons = advice.obstacles.map(({ stationId, use, status }) => {
    const stepsKey = use === 'entry' ? 'hasStepsAtEntry' : 'hasStepsAtChange';
    return t(status === 'hasSteps' ? stepsKey : status, { station: getStationName(stationId) });
  });

  if (!advice.isConfirmed) {
    return (
      <Callout
        isAnnounced
        tone="danger"
        icon={AccessibilityIcon}
        title={t('noStepFreeRoute')}
        body={[...reasons, t('ordinaryRouteShown')].join(' ')}
      />
    );
  }
  if (reasons.length === 0)
    return (
      <Callout isAnnounced tone="primary" icon={AccessibilityIcon} title={t('stepFreeRoute')} />
    );
  return (
    <Callout
      isAnnounced
      tone="primary"
      icon={AccessibilityIcon}
      title={t('stepFreeDetour')}
      body={[...reasons, compareDurations(trip, advice.ordinaryTrip)].join(' ')}
    />
  );
}

export function TimingCallout({
  timing,
  originId,
}: {
  timing: TripTiming;
  originId: string;
}): ReactElement | null {
  const t = useAdviceText();
  const { getStationName, getLineName } = useNetwork();
  if (timing.kind === 'running') return null;
  const body =
    timing.kind === 'notRunning'
      ? t('notRunningHint', {
          station: getStationName(originId),
          time: formatCairoClockTime(timing.firstTrainAt),
        })
      : t('missedConnectionHint', {
          line: getLineName(timing.leg.lineId),
          station: getStationName(getItemAt(timing.leg.stationIds, 0)),
          time: formatCairoClockTime(timing.lastTrainAt),
        });
  return <Callout isAnnounced tone="warning" icon={MoonIcon} title={t(timing.kind)} body={body} />;
}
