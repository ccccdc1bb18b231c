import type { Bundle } from '../bundle';
import { getItemAt } from '../collections';
import { convertMinutesToMs, getTravelOffsetsMs } from '../service';
import type { Leg } from './trip';

export interface RideStop {
  stationId: string;
  role: 'origin' | 'intermediate' | 'change' | 'destination';
  /** The leg that departs from the stop, or that arrives at it for the destination. */
  leg: Leg;
  /** Offsets from the start of the trip. */
  arrivalMs: number;
  departureMs: number;
}

/** The last known position: the rider reached the stop at `stopIndex` at `atMs`. */
export interface RideAnchor {
  stopIndex: number;
  atMs: number;
}

export interface RideProgress {
  /** `approaching` means that the next stop is a change or the destination. */
  phase: 'riding' | 'approaching' | 'changing' | 'arrived';
  /** The last stop reached. */
  stopIndex: number;
  /** The next change or the destination. */
  exitStopIndex: number;
  remainingStopCount: number;
  remainingMs: number;
  /** Undefined after arrival. */
  msUntilNextPhase: number | undefined;
}

export function getRideStops(bundle: Bundle, legs: readonly Leg[]): RideStop[] {
  const stops: RideStop[] = [];
  let elapsedMs = 0;
  for (const [legIndex, leg] of legs.entries()) {
    const departureMs =
      legIndex === 0 ? 0 : elapsedMs + convertMinutesToMs(bundle.config.transferMinutes);
    const role = legIndex === 0 ? 'origin' : 'change';
    stops.push({
      stationId: getItemAt(leg.stationIds, 0),
      role,
      leg,
      arrivalMs: elapsedMs,
      departureMs,
    });

    const offsetsMs = getTravelOffsetsMs(bundle, leg.lineId, leg.stationIds);
    for (let index = 1; index < leg.stationIds.length - 1; index += 1) {
      const arrivalMs = departureMs + getItemAt(offsetsMs, index);
      const stationId = getItemAt(leg.stationIds, index);
      stops.push({ stationId, role: 'intermediate', leg, arrivalMs, departureMs: arrivalMs });
    }
    elapsedMs = departureMs + getItemAt(offsetsMs, -1);
  }
  const leg = getItemAt(legs, -1);
  const stationId = getItemAt(leg.stationIds, -1);
  return [
    ...stops,
    { stationId, role: 'destination', leg, arrivalMs: elapsedMs, departureMs: elapsedMs },
  ];
}

/** A pure function of the clock, so the estimate is right after the app was suspended or closed. */
export function getRideProgress(
  stops: readonly RideStop[],
  anchor: RideAnchor,
  nowMs: number,
): RideProgress {
  const elapsedMs = getItemAt(stops, anchor.stopIndex).arrivalMs + Math.max(0, nowMs - anchor.atMs);
  const stopIndex = stops.filter((stop) => stop.arrivalMs <= elapsedMs).length - 1;
  const remainingStopCount = stops.length - 1 - stopIndex;
  const remainingMs = Math.max(0, getItemAt(stops, -1).arrivalMs - elapsedMs);
  const position = { stopIndex, remainingStopCount, remainingMs };
  if (remainingStopCount === 0) {
    return { ...position, phase: 'arrived', exitStopIndex: stopIndex, msUntilNextPhase: undefined };
  }

  const exitStopIndex = stops.findIndex(
    (stop, index) => index > stopIndex && stop.role !== 'intermediate',
  );
  const { departureMs } = getItemAt(stops, stopIndex);
  if (elapsedMs < departureMs) {
    return {
      ...position,
      phase: 'changing',
      exitStopIndex,
      msUntilNextPhase: departureMs - elapsedMs,
    };
  }
  return {
    ...position,
    phase: exitStopIndex === stopIndex + 1 ? 'approaching' : 'riding',
    exitStopIndex,
    msUntilNextPhase: getItemAt(stops, stopIndex + 1).arrivalMs - elapsedMs,
  };
}
