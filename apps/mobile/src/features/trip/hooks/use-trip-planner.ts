import type { TripRequest } from '@raseef/shared';
import { router } from 'expo-router';
import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { TripEnds } from '../../../components/metro/TripEndsFields';
import { useRouteParam } from '../../../navigation/navigation';
import { useNow, usePreference, useRiderCategory, useStores } from '../../../stores/hooks';
import type { TripForm } from '../../../stores/stores';

interface TripPlanner {
  form: TripForm;
  /** Undefined until the rider has asked for the trip in the form. */
  request: TripRequest | undefined;
  changeEnds(ends: TripEnds): void;
  changeDeparture(departureAt: Date | undefined): void;
  planTrip(): void;
}

/** The form lives in a store that Home shares, and the planned trip in the URL. */
export function useTripPlanner(): TripPlanner {
  const { tripForm } = useStores();
  const form = useStore(tripForm);
  const originId = useRouteParam('from');
  const destId = useRouteParam('to');
  const now = useNow();
  const stepFree = usePreference('stepFree');
  const riderCategory = useRiderCategory();

  useLayoutEffect(() => {
    if (originId ?? destId) tripForm.setState({ originId, destId });
  }, [tripForm, originId, destId]);

  // A chosen departure that has passed becomes "now".
  const departureAt = form.departureAt && form.departureAt > now ? form.departureAt : undefined;
  const at = departureAt ?? now;
  const isPlanned = originId === form.originId && destId === form.destId;
  const request = useMemo(
    () =>
      isPlanned && originId && destId
        ? { originId, destId, at, stepFree, riderCategory }
        : undefined,
    [isPlanned, originId, destId, at, stepFree, riderCategory],
  );

  return {
    form: { ...form, departureAt },
    request,
    changeEnds(ends) {
      tripForm.setState(ends);
      if (request) router.setParams({ from: ends.originId, to: ends.destId });
    },
    changeDeparture: (nextDepartureAt) => tripForm.setState({ departureAt: nextDepartureAt }),
    planTrip: () => router.setParams({ from: form.originId, to: form.destId }),
  };
}
