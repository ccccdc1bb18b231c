import type { TripRequest } from '@raseef/shared';
import { router } from 'expo-router';
import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRouteParam } from '../../../navigation/navigation';
import { useNow, usePreference, useRiderCategory, useStores } from '../../../stores/hooks';
import type { TripForm } from '../../../stores/stores';

interface TripPlanner {
  form: TripForm;
  /** Undefined means now. */
  departureAt: Date | undefined;
  /** Undefined until the rider has asked for the trip in the form. */
  request: TripRequest | undefined;
  updateForm(changes: TripForm): void;
}

/** The form lives in a store that Home shares. The URL mirrors the planned trip, so that it is a deep link. */
export function useTripPlanner(): TripPlanner {
  const { tripForm } = useStores();
  const form = useStore(tripForm);
  const now = useNow();
  const stepFree = usePreference('stepFree');
  const riderCategory = useRiderCategory();

  // A chosen departure that has passed becomes "now".
  const departureAt = form.departureAt && form.departureAt > now ? form.departureAt : undefined;
  const at = departureAt ?? now;
  const { originId, destId, isPlanned } = form;
  const request = useMemo(
    () =>
      isPlanned && originId && destId
        ? { originId, destId, at, stepFree, riderCategory }
        : undefined,
    [isPlanned, originId, destId, at, stepFree, riderCategory],
  );

  function updateForm(changes: TripForm): void {
    tripForm.setState(changes);
    const nextForm = tripForm.getState();
    if (nextForm.isPlanned) router.setParams({ from: nextForm.originId, to: nextForm.destId });
  }

  return { form, departureAt, request, updateForm };
}

/** Copies the trip of a deep link into the form. */
export function useTripLink(): void {
  const { tripForm } = useStores();
  const originId = useRouteParam('from');
  const destId = useRouteParam('to');

  useLayoutEffect(() => {
    const form = tripForm.getState();
    const isPlanned = originId !== undefined && destId !== undefined;
    const isCurrent =
      form.originId === originId && form.destId === destId && form.isPlanned === isPlanned;
    if ((originId ?? destId) && !isCurrent) tripForm.setState({ originId, destId, isPlanned });
  }, [tripForm, originId, destId]);
}
