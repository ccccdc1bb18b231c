import {
  encodeRoute,
  findHotlines,
  findTripNotices,
  getPlanner,
  getServiceState,
  getTripTiming,
  type RouteAdvice,
} from '@raseef/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { ChannelList } from '../../../components/content/ChannelList';
import { NoticeCard } from '../../../components/metro/NoticeCard';
import { Deferred } from '../../../components/ui/Deferred';
import { Column } from '../../../components/ui/Layout';
import { useAnnouncement } from '../../../components/ui/use-announcement';
import { useBundle } from '../../../stores/hooks';
import { useDirections } from '../hooks/use-directions';
import { useTripText } from '../messages';
import { RouteChoices } from './RouteChoices';
import { SubstituteStations, type SubstituteStationsProps } from './SubstituteStations';
import { TripActions } from './TripActions';
import { RerouteCallout, StepFreeCallout, TimingCallout } from './TripCallouts';
import { TripSummary } from './TripSummary';
import { TripTimeline } from './TripTimeline';

interface RouteResultProps extends SubstituteStationsProps {
  advice: RouteAdvice;
}

export function RouteResult({ advice, request, onEndsChange }: RouteResultProps): ReactElement {
  const t = useTripText();
  const bundle = useBundle();
  const { activeNotices, closedStationIds } = getServiceState(bundle, request.at);
  const [selectedRoute, setSelectedRoute] = useState<string>();
  const isStepFree = advice.stepFree?.isConfirmed;

  const alternatives = useMemo(
    () =>
      getPlanner(bundle).findAlternatives(request.originId, request.destId, {
        ...request,
        stepFree: isStepFree,
      }),
    [bundle, request, isStepFree],
  );
  const trip = alternatives.find(({ legs }) => encodeRoute(legs) === selectedRoute) ?? advice.trip;
  const timing = useMemo(
    () => getTripTiming(bundle, trip.legs, request.at),
    [bundle, trip, request.at],
  );
  const directions = useDirections(closedStationIds).describeTrip(trip);
  const notices =
    trip === advice.trip ? advice.notices : findTripNotices(bundle, trip.legs, activeNotices);
  useAnnouncement(directions);

  return (
    <Column role="region" aria-label={t('result')}>
      {advice.stepFree && <StepFreeCallout advice={advice.stepFree} trip={trip} />}
      {isStepFree === false && (
        <>
          <SubstituteStations request={request} onEndsChange={onEndsChange} />
          <ChannelList channels={findHotlines(bundle, 'passengers')} />
        </>
      )}
      <TimingCallout timing={timing} originId={request.originId} />
      <TripSummary trip={trip} timing={timing} isUnconfirmedStepFree={isStepFree === false} />
      {advice.tripWithoutClosures && (
        <RerouteCallout trip={trip} usualTrip={advice.tripWithoutClosures} />
      )}
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      {alternatives.length > 0 && (
        <RouteChoices
          fastest={advice.trip}
          alternatives={alternatives}
          selected={trip}
          onSelect={({ legs }) => setSelectedRoute(encodeRoute(legs))}
        />
      )}
      <Deferred>
        <TripTimeline legs={trip.legs} closedStationIds={closedStationIds} />
        <TripActions
          trip={trip}
          originId={request.originId}
          destId={request.destId}
          directions={directions}
        />
      </Deferred>
    </Column>
  );
}
