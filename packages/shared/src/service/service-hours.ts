import { getBundleIndex, getLineRuns, type Bundle, type ServiceHours } from '../bundle';
import { getItemAt, groupItems } from '../collections';
import {
  fromCairoDateTime,
  HOUR_MS,
  parseEndInstant,
  parseStartInstant,
  toCairoDateTime,
} from '../time';
import { getTravelOffsetsMs } from './travel-times';

/** The Cairo date on which a day's service starts. Its last trains may run after midnight. */
export interface ServiceDay {
  year: number;
  month: number;
  day: number;
}

/** The estimated first and last departure of one run and direction from a station. */
export interface TrainWindow {
  hours: ServiceHours;
  /** The stations that the trains serve from here on. */
  onwardStationIds: string[];
  firstTrainAt: Date;
  lastTrainAt: Date;
}

const SERVICE_DAY_START_MS = 4 * HOUR_MS;

export function getServiceDay(at: Date, dayOffset = 0): ServiceDay {
  const { year, month, day } = toCairoDateTime(new Date(at.getTime() - SERVICE_DAY_START_MS));
  return { year, month, day: day + dayOffset };
}

function getInstant(serviceDay: ServiceDay, clockTime: string, dayOffset = 0): Date {
  const [hour = 0, minute = 0] = clockTime.split(':').map(Number);
  return fromCairoDateTime({ ...serviceDay, day: serviceDay.day + dayOffset, hour, minute });
}

function getValidFromMs({ validFrom }: ServiceHours): number {
  return validFrom === undefined ? Number.MIN_SAFE_INTEGER : parseStartInstant(validFrom).getTime();
}

function isValidOn(hours: ServiceHours, serviceDay: ServiceDay): boolean {
  const hasBegun = getValidFromMs(hours) < getInstant(serviceDay, '00:00', 1).getTime();
  // Noon, so that hours ending at 02:00 do not also claim the service day that starts that morning.
  const hasEnded =
    hours.validUntil !== undefined &&
    parseEndInstant(hours.validUntil) <= getInstant(serviceDay, '12:00');
  return hasBegun && !hasEnded;
}

/** Hours with an end date come first, then the latest to have begun. */
function compareHoursPriority(left: ServiceHours, right: ServiceHours): number {
  return (
    Number(right.validUntil !== undefined) - Number(left.validUntil !== undefined) ||
    getValidFromMs(right) - getValidFromMs(left)
  );
}

function findDirectedRun(bundle: Bundle, { lineId, fromId, toId }: ServiceHours): string[] {
  const line = getBundleIndex(bundle).linesById.get(lineId);
  const directedRuns = line ? getLineRuns(line).flatMap((run) => [run, [...run].reverse()]) : [];
  return directedRuns.find((run) => run[0] === fromId && getItemAt(run, -1) === toId) ?? [];
}

function createTrainWindow(
  bundle: Bundle,
  hours: ServiceHours,
  stationId: string,
  serviceDay: ServiceDay,
): TrainWindow | undefined {
  const run = findDirectedRun(bundle, hours);
  const stationIndex = run.indexOf(stationId);
  if (stationIndex === -1 || stationId === hours.toId) return undefined;

  const offsetMs = getItemAt(getTravelOffsetsMs(bundle, hours.lineId, run), stationIndex);
  const lastDayOffset = hours.lastDeparture <= hours.firstDeparture ? 1 : 0;
  return {
    hours,
    onwardStationIds: run.slice(stationIndex),
    firstTrainAt: new Date(getInstant(serviceDay, hours.firstDeparture).getTime() + offsetMs),
    lastTrainAt: new Date(
      getInstant(serviceDay, hours.lastDeparture, lastDayOffset).getTime() + offsetMs,
    ),
  };
}

/** Estimates from terminus departures and segment times, one for each run and direction. */
export function getTrainWindows(
  bundle: Bundle,
  stationId: string,
  serviceDay: ServiceDay,
): TrainWindow[] {
  const lineIds = getBundleIndex(bundle).stationsById.get(stationId)?.lineIds ?? [];
  const validHours = bundle.serviceHours.filter(
    (hours) => lineIds.includes(hours.lineId) && isValidOn(hours, serviceDay),
  );
  return [
    ...groupItems(validHours, ({ lineId, fromId, toId }) => `${lineId}/${fromId}/${toId}`).values(),
  ]
    .map((candidates) => getItemAt(candidates.sort(compareHoursPriority), 0))
    .flatMap((hours) => createTrainWindow(bundle, hours, stationId, serviceDay) ?? []);
}

/** The earliest first train and the latest last train of `windows`, which must not be empty. */
export function mergeTrainWindows(windows: readonly TrainWindow[]): TrainWindow {
  return {
    ...getItemAt(windows, 0),
    firstTrainAt: new Date(Math.min(...windows.map((window) => window.firstTrainAt.getTime()))),
    lastTrainAt: new Date(Math.max(...windows.map((window) => window.lastTrainAt.getTime()))),
  };
}

/** The first and last trains from a station, one entry for each line and terminus. */
export function getStationTrainTimes(bundle: Bundle, stationId: string, at: Date): TrainWindow[] {
  const windows = getTrainWindows(bundle, stationId, getServiceDay(at));
  return [...groupItems(windows, ({ hours }) => `${hours.lineId}/${hours.toId}`).values()].map(
    mergeTrainWindows,
  );
}
