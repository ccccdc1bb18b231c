import { getPathStationIds, getStation, type Bundle, type Trip } from '@raseef/shared';

export interface ZoneSpan {
  zone: number;
  firstStationId: string;
  lastStationId: string;
}

/** The consecutive stretches of a trip that lie in one zone each. */
export function getZoneSpans(bundle: Bundle, trip: Trip): ZoneSpan[] {
  const spans: ZoneSpan[] = [];
  for (const stationId of getPathStationIds(trip.legs)) {
    const { zone } = getStation(bundle, stationId);
    const currentSpan = spans[spans.length - 1];
    if (currentSpan?.zone === zone) currentSpan.lastStationId = stationId;
    else spans.push({ zone, firstStationId: stationId, lastStationId: stationId });
  }
  return spans;
}
