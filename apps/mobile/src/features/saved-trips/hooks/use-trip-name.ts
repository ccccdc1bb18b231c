import { useNetwork } from '../../../components/metro/use-network';
import type { UserTrip } from '../../../stores/records';
import { truncateTripName } from '../model/saved-trips';

/** Returns a function that names a saved trip. A name that the rider has not changed follows the language. */
export function useTripName(): (trip: UserTrip) => string {
  const { hasStations, formatTripEnds } = useNetwork();
  return (trip) =>
    trip.hasDefaultName && hasStations(trip.originId, trip.destId)
      ? truncateTripName(formatTripEnds(trip))
      : trip.name;
}
