import type { Leg } from '@raseef/shared';
import { useStores } from '../../../stores/hooks';

export function useStartRide(): (legs: Leg[]) => void {
  const { overlays } = useStores();
  const saveRide = useSaveRide();
  return (legs) => {
    overlays.setState({ isRideGuideOpen: true });
    saveRide(legs, 0);
  };
}

/** Returns a function that records the rider at `stopIndex` now. */
export function useSaveRide(): (legs: Leg[], stopIndex: number) => void {
  const { rides } = useStores().records;
  return (legs, stopIndex) => {
    const ride = { legs, anchor: { stopIndex, atMs: Date.now() } };
    // The guide must work on a full phone too. Storage only lets it survive a restart.
    rides.setState({ items: [ride] });
    void rides.getState().save(ride);
  };
}
