import { getAdjacentPairs, getSegmentKey, memoizeByBundle, type Bundle } from '../bundle';
import type { LegPath } from './trip';

// Neither separator can occur in an id.
const LEG_SEPARATOR = '~';
const ID_SEPARATOR = '*';

const getSegmentKeys = memoizeByBundle((bundle) => new Set(bundle.segments.map(getSegmentKey)));

export function getLegSegmentKeys({ lineId, stationIds }: LegPath): string[] {
  return getAdjacentPairs(stationIds).map(([fromId, toId]) =>
    getSegmentKey({ lineId, fromId, toId }),
  );
}

/** Whether every leg still runs over segments of `bundle`. */
export function isRouteInBundle(bundle: Bundle, legs: readonly LegPath[]): boolean {
  const segmentKeys = getSegmentKeys(bundle);
  return (
    legs.length > 0 &&
    legs.every(
      (leg) =>
        leg.stationIds.length >= 2 && getLegSegmentKeys(leg).every((key) => segmentKeys.has(key)),
    )
  );
}

/** The path of `legs` as text for a URL parameter. Equal paths give equal text. */
export function encodeRoute(legs: readonly LegPath[]): string {
  return legs.map((leg) => [leg.lineId, ...leg.stationIds].join(ID_SEPARATOR)).join(LEG_SEPARATOR);
}

/** Undefined when `text` is not a route over the segments of `bundle`. */
export function decodeRoute(bundle: Bundle, text: string): LegPath[] | undefined {
  const legs = text.split(LEG_SEPARATOR).map((legText) => {
    const [lineId = '', ...stationIds] = legText.split(ID_SEPARATOR);
    return { lineId, stationIds };
  });
  return isRouteInBundle(bundle, legs) ? legs : undefined;
}
