import { memo, useRef, type ReactElement } from 'react';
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
import { useTripLink, useTripPlanner } from '../hooks/use-trip-planner';

export function TripScreen(): ReactElement {
  useTripLink();
  return <TripView />;
}

/** Memoized, because the router renders every mounted tab again on each navigation. */
const TripView = memo(function TripView(): ReactElement {
  const tSection = useSectionText();
  const { form, departureAt, request, updateForm } = useTripPlanner();
  const scrollRef = useRef<ScrollView>(null);

  // A trip opened from the saved list at the bottom must come into view.
  useChangeEffect(form, () => scrollRef.current?.scrollTo({ y: 0, animated: false }));

  return (
    <Screen isTab title={tSection('trip')} scrollRef={scrollRef}>
      <ResumeRideRow />
      <PlannerCard
        ends={form}
        onChange={updateForm}
        onPlan={request ? undefined : () => updateForm({ isPlanned: true })}
      >
        <TripOptions
          departureAt={departureAt}
          onDepartureChange={(nextDepartureAt) => updateForm({ departureAt: nextDepartureAt })}
        />
      </PlannerCard>
      {request && <TripResult request={request} onEndsChange={updateForm} />}
      <Deferred>
        <SavedTripList />
      </Deferred>
    </Screen>
  );
});
