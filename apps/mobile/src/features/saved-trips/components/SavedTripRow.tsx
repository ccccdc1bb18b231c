import { getTripAdvice } from '@raseef/shared';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { UnavailableRow } from '../../../components/metro/UnavailableRow';
import { useNetwork } from '../../../components/metro/use-network';
import { Badge } from '../../../components/ui/Badge';
import { DeleteButton } from '../../../components/ui/DeleteButton';
import { ListRow } from '../../../components/ui/ListRow';
import { useFormatters } from '../../../i18n/format';
import { useUnitText } from '../../../i18n/unit-messages';
import { useOpenTrip } from '../../../navigation/use-open-trip';
import {
  useBundle,
  useNow,
  usePreference,
  useRecords,
  useRiderCategory,
} from '../../../stores/hooks';
import type { UserTrip } from '../../../stores/records';
import { useTripName } from '../hooks/use-trip-name';
import { useSavedTripText } from '../messages';
import { getTripImpact } from '../model/saved-trips';

/** Opens the trip. One whose station has gone can only be deleted. */
export function SavedTripRow({
  trip,
  renameButton,
}: {
  trip: UserTrip;
  renameButton?: ReactNode;
}): ReactElement {
  const t = useSavedTripText();
  const tUnit = useUnitText();
  const { formatMoney } = useFormatters();
  const { hasStations, formatTripEnds } = useNetwork();
  const { remove } = useRecords('trips');
  const openTrip = useOpenTrip();
  const name = useTripName()(trip);
  const { originId, destId } = trip;
  const advice = getTripAdvice(useBundle(), {
    originId,
    destId,
    at: useNow(),
    stepFree: usePreference('stepFree'),
    riderCategory: useRiderCategory(),
  });
  if (!hasStations(originId, destId))
    return <UnavailableRow name={name} onDelete={() => remove(trip)} />;

  const route = advice.kind === 'trip' ? advice.trip : undefined;
  const impact = getTripImpact(advice);
  const totals = [
    route && tUnit('minutes', { count: route.minutes }),
    route?.fareEGP !== undefined && formatMoney(route.fareEGP),
  ];
  const details = [
    !trip.hasDefaultName && formatTripEnds(trip),
    totals.filter(Boolean).join(' · '),
  ];
  return (
    <ListRow
      icon={renameButton ? undefined : BookmarkIcon}
      title={name}
      subtitle={details.filter(Boolean).join('\n') || undefined}
      onPress={() => openTrip({ originId, destId })}
      actions={
        renameButton && (
          <>
            {renameButton}
            <DeleteButton name={name} onDelete={() => remove(trip)} />
          </>
        )
      }
    >
      {impact && (
        <Badge
          tone={impact === 'noRoute' ? 'danger' : 'warning'}
          icon={TriangleAlertIcon}
          label={t(impact)}
        />
      )}
    </ListRow>
  );
}
