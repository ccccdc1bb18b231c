import { getAdjacentPairs, getSegmentKey, memoizeByBundle, type Bundle } from '../bundle';
import { MINUTE_MS } from '../time';

/** Durations are summed as integer milliseconds, so a half minute never drifts below .5. */
export function convertMinutesToMs(minutes: number): number {
  return Math.round(minutes * MINUTE_MS);
}

/** Half a minute rounds up. */
export function roundToMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}

const getSegmentDurations = memoizeByBundle(
  (bundle) =>
    new Map(
      bundle.segments.map((segment) => [
        getSegmentKey(segment),
        convertMinutesToMs(segment.minutes),
      ]),
    ),
);

/** The travel time from the first of the consecutive `stationIds` to each of them. */
export function getTravelOffsetsMs(
  bundle: Bundle,
  lineId: string,
  stationIds: readonly string[],
): number[] {
  const durations = getSegmentDurations(bundle);
  const offsetsMs = [0];
  let elapsedMs = 0;
  for (const [fromId, toId] of getAdjacentPairs(stationIds)) {
    const durationMs = durations.get(getSegmentKey({ lineId, fromId, toId }));
    if (durationMs === undefined) {
      throw new Error(`No segment from "${fromId}" to "${toId}" on line "${lineId}"`);
    }
    elapsedMs += durationMs;
    offsetsMs.push(elapsedMs);
  }
  return offsetsMs;
}
