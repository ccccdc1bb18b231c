import { useCallback, useEffect, useRef, useState } from 'react';
import { locateRider, type LocateResult } from '../../../services/location';
import { useServices } from '../../../services/services';

export type PositionState = LocateResult | { status: 'asking' | 'locating' };

/** The position lives only in this hook's state, so it is gone when the screen closes. */
export function useRiderPosition(): { state: PositionState; locate: () => Promise<void> } {
  const { location, system } = useServices();
  const [state, setState] = useState<PositionState>({ status: 'locating' });
  const isLocatingRef = useRef(false);

  const locate = useCallback(async () => {
    if (isLocatingRef.current) return;
    isLocatingRef.current = true;
    setState(await locateRider(location, (status) => setState({ status })));
    isLocatingRef.current = false;
  }, [location]);

  useEffect(() => void locate(), [locate]);

  // The rider may be returning from the phone's settings.
  const hasExactPosition = state.status === 'located' && !state.isApproximate;
  useEffect(() => {
    if (hasExactPosition) return;
    return system.subscribeToForeground((isForeground) => {
      if (isForeground) void locate();
    });
  }, [hasExactPosition, locate, system]);

  return { state, locate };
}
