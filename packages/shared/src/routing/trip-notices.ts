import type { Bundle, Notice } from '../bundle';
import { getItemAt } from '../collections';
import { getClosedSegmentKeys } from '../service';
import { getLegSegmentKeys } from './route-encoding';
import type { LegPath } from './trip';

function isLegAffected(bundle: Bundle, leg: LegPath, notice: Notice): boolean {
  const isNamed = (stationId: string): boolean => notice.stationIds.includes(stationId);
  switch (notice.kind) {
    case 'stationClosed':
      return leg.stationIds.some(isNamed);
    case 'elevatorOut':
      return isNamed(getItemAt(leg.stationIds, 0)) || isNamed(getItemAt(leg.stationIds, -1));
    case 'sectionClosed': {
      const closedKeys = getClosedSegmentKeys(bundle, notice);
      return getLegSegmentKeys(leg).some((key) => closedKeys.includes(key));
    }
    case 'info':
    case 'delay': {
      const isOnLine = notice.lineId === undefined || notice.lineId === leg.lineId;
      return isOnLine && (notice.stationIds.length === 0 || leg.stationIds.some(isNamed));
    }
  }
}

export function findTripNotices(
  bundle: Bundle,
  legs: readonly LegPath[],
  notices: readonly Notice[],
): Notice[] {
  return notices.filter((notice) => legs.some((leg) => isLegAffected(bundle, leg, notice)));
}
