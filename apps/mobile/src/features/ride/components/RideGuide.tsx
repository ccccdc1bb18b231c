import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../../components/ui/use-announcement';
import { useServices } from '../../../services/services';
import { useRecords, useStores } from '../../../stores/hooks';
import { useCurrentRide, type CurrentRide } from '../hooks/use-current-ride';
import { useRideInstruction } from '../hooks/use-ride-instruction';
import { useRideProgress } from '../hooks/use-ride-progress';
import { useSaveRide } from '../hooks/use-start-ride';
import { RideSheet } from './RideSheet';

/** Mounted once, by the shell, so that alerts continue while the sheet is closed. */
export function RideGuide(): ReactElement | null {
  const currentRide = useCurrentRide();
  const { items, removeAll } = useRecords('rides');
  const isObsolete = items.length > 0 && !currentRide;

  useEffect(() => {
    if (isObsolete) void removeAll();
  }, [isObsolete, removeAll]);

  return currentRide ? <ActiveRide {...currentRide} /> : null;
}

function ActiveRide({ ride, stops }: CurrentRide): ReactElement | null {
  const { feedback } = useServices();
  const { overlays, records } = useStores();
  const isOpen = useStore(overlays, (state) => state.isRideGuideOpen);
  const saveRide = useSaveRide();
  const progress = useRideProgress({ ride, stops });
  const instruction = useRideInstruction(stops, progress);
  const hasArrived = progress.phase === 'arrived';
  const approachedStopIndex = progress.phase === 'approaching' ? progress.exitStopIndex : undefined;

  useAnnouncement(instruction);

  useEffect(() => {
    if (approachedStopIndex !== undefined) feedback.vibrate();
  }, [feedback, approachedStopIndex]);

  useEffect(() => {
    if (hasArrived) return;
    void feedback.setKeepAwake(true);
    return () => void feedback.setKeepAwake(false);
  }, [feedback, hasArrived]);

  function endRide(): void {
    // In memory first, so that the ride ends even if storage fails.
    records.rides.setState({ items: [] });
    void records.rides.getState().removeAll();
  }

  if (!isOpen) return null;
  return (
    <RideSheet
      stops={stops}
      progress={progress}
      instruction={instruction}
      onCorrect={(stopIndex) => saveRide(ride.legs, stopIndex)}
      onEnd={endRide}
      onClose={() => overlays.setState({ isRideGuideOpen: false })}
    />
  );
}
