import type { TicketTier } from '../bundle';
import { findFareEGP } from '../fares';
import { roundToMinutes } from '../service';
import type { SectionStop } from './route-graph';
import type { Route } from './route-search';
import type { Leg, Trip } from './trip';

function followsPath({ section, index }: SectionStop, step: 1 | -1, stationIds: string[]): boolean {
  const lastIndex = index + (stationIds.length - 1) * step;
  if (lastIndex < 0 || lastIndex >= section.stops.length) return false;
  return stationIds.every(
    (id, offset) => section.stops[index + offset * step]?.node.station.id === id,
  );
}

function findTowardIds(boarding: SectionStop, stationIds: string[]): string[] {
  const towardIds: string[] = [];
  for (const stop of boarding.node.stops) {
    if (stop.section.lineId !== boarding.section.lineId) continue;
    let terminusId: string | undefined;
    if (followsPath(stop, 1, stationIds)) terminusId = stop.section.lastTerminusId;
    else if (followsPath(stop, -1, stationIds)) terminusId = stop.section.firstTerminusId;
    if (terminusId !== undefined && !towardIds.includes(terminusId)) towardIds.push(terminusId);
  }
  return towardIds;
}

export function createTrip(route: Route, tiers: readonly TicketTier[]): Trip {
  const legs: Leg[] = [];
  const zones: number[] = [];
  for (let ride: Route | undefined = route; ride; ride = ride.previous) {
    const { boarding, alighting } = ride;
    const step = alighting.index > boarding.index ? 1 : -1;
    const stationIds: string[] = [];
    for (let index = boarding.index; index !== alighting.index + step; index += step) {
      const { id, zone } = (boarding.section.stops[index] as SectionStop).node.station;
      stationIds.push(id);
      if (!zones.includes(zone)) zones.push(zone);
    }
    legs.push({
      lineId: boarding.section.lineId,
      stationIds,
      towardIds: findTowardIds(boarding, stationIds),
    });
  }
  return {
    legs: legs.reverse(),
    minutes: roundToMinutes(route.durationMs),
    stationCount: route.stopCount,
    zones: zones.length,
    fareEGP: findFareEGP(tiers, route.stopCount),
  };
}
