import { getRideProgress, type RideProgress } from '@raseef/shared';
import { useEffect, useState } from 'react';
import { useNow } from '../../../stores/hooks';
import type { CurrentRide } from './use-current-ride';

/** The estimated position, recomputed at each stop, each minute and on return to the foreground. */
export function useRideProgress({ ride, stops }: CurrentRide): RideProgress {
  const minuteClockMs = useNow().getTime();
  const [phaseClockMs, setPhaseClockMs] = useState(Date.now);
  const nowMs = Math.max(minuteClockMs, phaseClockMs, ride.anchor.atMs);
  const progress = getRideProgress(stops, ride.anchor, nowMs);
  const nextPhaseAtMs =
    progress.msUntilNextPhase === undefined ? undefined : nowMs + progress.msUntilNextPhase;

  useEffect(() => {
    if (nextPhaseAtMs === undefined) return;
    const timer = setTimeout(
      () => setPhaseClockMs(Math.max(nextPhaseAtMs, Date.now())),
      nextPhaseAtMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [nextPhaseAtMs]);

  return progress;
}
