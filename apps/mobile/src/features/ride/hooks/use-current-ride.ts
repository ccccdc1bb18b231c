import { getItemAt, getRideStops, isRouteInBundle, MINUTE_MS, type RideStop } from '@raseef/shared';
import { useMemo } from 'react';
import { useBundle, useNow, useRecords } from '../../../stores/hooks';
import type { Ride } from '../../../stores/records';

/** A finished ride is forgotten after this, so yesterday's guide does not greet the rider. */
const RIDE_EXPIRY_MS = 30 * MINUTE_MS;

export interface CurrentRide {
  ride: Ride;
  stops: RideStop[];
}

/** The stored ride, unless it has expired or no longer fits the network. */
export function useCurrentRide(): CurrentRide | undefined {
  const bundle = useBundle();
  const now = useNow();
  const [ride] = useRecords('rides').items;
  const stops = useMemo(
    () => (ride && isRouteInBundle(bundle, ride.legs) ? getRideStops(bundle, ride.legs) : []),
    [bundle, ride],
  );
  const anchorStop = ride && stops[ride.anchor.stopIndex];
  if (!ride || !anchorStop) return undefined;
  const arrivalAtMs = ride.anchor.atMs + getItemAt(stops, -1).arrivalMs - anchorStop.arrivalMs;
  return now.getTime() > arrivalAtMs + RIDE_EXPIRY_MS ? undefined : { ride, stops };
}
