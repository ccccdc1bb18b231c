import type { Bundle } from '../bundle';
import { getItemAt } from '../collections';
import {
  convertMinutesToMs,
  getServiceDay,
  getTrainWindows,
  getTravelOffsetsMs,
  mergeTrainWindows,
  roundToMinutes,
  type ServiceDay,
  type TrainWindow,
} from '../service';
import { MINUTE_MS } from '../time';
import type { LegPath } from './trip';

export type TripTiming =
  | { kind: 'running'; arrivalAt: Date }
  /** No train runs at the departure time. `arrivalAt` assumes the next first train. */
  | { kind: 'notRunning'; firstTrainAt: Date; arrivalAt: Date }
  | { kind: 'missedConnection'; leg: LegPath; lastTrainAt: Date };

export function getLegDurationMs(bundle: Bundle, leg: LegPath): number {
  return getItemAt(getTravelOffsetsMs(bundle, leg.lineId, leg.stationIds), -1);
}

/** Undefined when the bundle has no hours for any train that serves `leg`. */
function findLegWindow(
  bundle: Bundle,
  leg: LegPath,
  serviceDay: ServiceDay,
): TrainWindow | undefined {
  const windows = getTrainWindows(bundle, getItemAt(leg.stationIds, 0), serviceDay).filter(
    ({ hours, onwardStationIds }) =>
      hours.lineId === leg.lineId &&
      leg.stationIds.every((id, index) => onwardStationIds[index] === id),
  );
  return windows.length > 0 ? mergeTrainWindows(windows) : undefined;
}

/** The earliest service day whose last train on `leg` has not left by `departureAt`. */
function findServiceDay(bundle: Bundle, leg: LegPath, departureAt: Date): ServiceDay {
  const serviceDay = [-1, 0, 1]
    .map((dayOffset) => getServiceDay(departureAt, dayOffset))
    .find((day) => {
      const window = findLegWindow(bundle, leg, day);
      return window !== undefined && departureAt <= window.lastTrainAt;
    });
  return serviceDay ?? getServiceDay(departureAt);
}

/** Estimates the arrival time and checks each leg against its first and last train. */
export function getTripTiming(
  bundle: Bundle,
  legs: readonly LegPath[],
  departureAt: Date,
): TripTiming {
  const serviceDay = findServiceDay(bundle, getItemAt(legs, 0), departureAt);
  let clockMs = departureAt.getTime();
  let firstTrainAt: Date | undefined;

  for (const [legIndex, leg] of legs.entries()) {
    if (legIndex > 0) clockMs += convertMinutesToMs(bundle.config.transferMinutes);
    const window = findLegWindow(bundle, leg, serviceDay);
    if (window && clockMs > window.lastTrainAt.getTime()) {
      return { kind: 'missedConnection', leg, lastTrainAt: window.lastTrainAt };
    }
    if (window && clockMs < window.firstTrainAt.getTime()) {
      clockMs = window.firstTrainAt.getTime();
      if (legIndex === 0) firstTrainAt = window.firstTrainAt;
    }
    clockMs += getLegDurationMs(bundle, leg);
  }

  // Rounded like `Trip.minutes`, so the departure plus the duration equals the arrival.
  const elapsedMinutes = roundToMinutes(clockMs - departureAt.getTime());
  const arrivalAt = new Date(departureAt.getTime() + elapsedMinutes * MINUTE_MS);
  return firstTrainAt
    ? { kind: 'notRunning', firstTrainAt, arrivalAt }
    : { kind: 'running', arrivalAt };
}
