import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Deferred } from '../../../components/ui/Deferred';
import { Screen } from '../../../components/ui/Screen';
import { useChangeEffect } from '../../../components/ui/use-change-effect';
import { useSectionText } from '../../../i18n/section-messages';
import { ResumeRideRow } from '../../ride';
import { SavedTripList } from '../../saved-trips';
import { PlannerCard } from '../components/PlannerCard';
import { TripOptions } from '../components/TripOptions';
import { TripResult } from '../components/TripResult';
import { useTripPlanner } from '../hooks/use-trip-planner';

export function TripScreen(): ReactElement {
  const tSection = useSectionText();
  const { form, request, changeEnds, changeDeparture, planTrip } = useTripPlanner();
  const scrollRef = useRef<ScrollView>(null);
  const tripKey = request && `${request.originId}/${request.destId}`;

  // A trip opened from the saved list at the bottom must come into view.
  useChangeEffect(tripKey, () => scrollRef.current?.scrollTo({ y: 0, animated: false }));

  return (
    <Screen isTab title={tSection('trip')} scrollRef={scrollRef}>
      <ResumeRideRow />
      <PlannerCard ends={form} onChange={changeEnds} onPlan={request ? undefined : planTrip}>
        <TripOptions departureAt={form.departureAt} onDepartureChange={changeDeparture} />
      </PlannerCard>
      {request && <TripResult key={tripKey} request={request} onEndsChange={changeEnds} />}
      <Deferred>
        <SavedTripList />
      </Deferred>
    </Screen>
  );
}
