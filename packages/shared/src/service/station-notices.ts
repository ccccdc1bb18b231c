import type { Bundle, Notice, Station } from '../bundle';
import { getClosedSections } from './service-state';

/** A notice that names no station applies to its whole line, or to the network if it names no line. */
export function isStationAffected(bundle: Bundle, station: Station, notice: Notice): boolean {
  if (notice.stationIds.length === 0) {
    return notice.lineId === undefined || station.lineIds.includes(notice.lineId);
  }
  return (
    notice.stationIds.includes(station.id) ||
    getClosedSections(bundle, notice).some((section) => section.includes(station.id))
  );
}
