import { useCallback } from 'react';
import { useStores } from '../stores/hooks';
import type { TripForm } from '../stores/stores';
import { openTab } from './navigation';

/**
 * Returns a function that sets the given ends of the trip and opens My trip, with the result when
 * both ends are known.
 */
export function useOpenTrip(): (ends: Pick<TripForm, 'originId' | 'destId'>) => void {
  const { tripForm } = useStores();
  return useCallback(
    (ends) => {
      const previous = tripForm.getState();
      // An end that is not given is kept, unless it would make both ends the same station.
      const originId =
        ends.originId ?? (previous.originId === ends.destId ? undefined : previous.originId);
      const destId =
        ends.destId ?? (previous.destId === ends.originId ? undefined : previous.destId);
      tripForm.setState({
        originId,
        destId,
        departureAt: undefined,
        isPlanned: originId !== undefined && destId !== undefined,
      });
      openTab({ pathname: '/trip', params: { from: originId, to: destId } });
    },
    [tripForm],
  );
}
