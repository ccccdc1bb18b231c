import type { TripEnd } from '@raseef/shared';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkCheckIcon from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useNetwork } from '../../../components/metro/use-network';
import { Button } from '../../../components/ui/Button';
import { useSaveReporter } from '../../../components/ui/Toast';
import { useServices } from '../../../services/services';
import { useRecords } from '../../../stores/hooks';
import type { UserTrip } from '../../../stores/records';
import { useSavedTripText } from '../messages';
import { truncateTripName } from '../model/saved-trips';

export function SaveTripButton({ originId, destId }: Record<TripEnd, string>): ReactElement {
  const t = useSavedTripText();
  const { system } = useServices();
  const { items: trips, save } = useRecords('trips');
  const { formatTripEnds } = useNetwork();
  const reportSave = useSaveReporter();
  const isSaved = trips.some((trip) => trip.originId === originId && trip.destId === destId);

  function saveTrip(): Promise<boolean> {
    const trip: UserTrip = {
      id: system.createUuid(),
      name: truncateTripName(formatTripEnds({ originId, destId })),
      hasDefaultName: true,
      originId,
      destId,
      createdAt: new Date().toISOString(),
      sortIndex: Math.max(-1, ...trips.map(({ sortIndex }) => sortIndex)) + 1,
    };
    return reportSave(save(trip), t('tripSaved'));
  }

  return (
    <Button
      variant="secondary"
      icon={isSaved ? BookmarkCheckIcon : BookmarkIcon}
      label={t(isSaved ? 'saved' : 'saveTrip')}
      disabled={isSaved}
      onPress={saveTrip}
    />
  );
}
